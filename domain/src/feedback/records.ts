import {z} from 'zod';

export const feedbackSchema = z
  .object({
    id: z.string(),
    providerId: z.string(),
    facilityId: z.string(),
    type: z.enum(['complaint', 'suggestion']),
    subject: z.string(),
    body: z.string(),
    status: z.enum(['submitted', 'in_review', 'closed']),
    adminReply: z.string().nullable(),
    createdAt: z.string(),
  })
  .meta({id: 'Feedback'});
export type Feedback = z.infer<typeof feedbackSchema>;

/** A feedback item as its facility sees it. */
export const platformFeedbackSchema = feedbackSchema.extend({
  providerName: z.string(),
});
export type PlatformFeedback = z.infer<typeof platformFeedbackSchema>;
