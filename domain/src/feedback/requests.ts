import {z} from 'zod';
import {idSchema, pageQuerySchema, requiredText, text} from '../wire';
import {feedbackSchema} from './records';

export const MAX_FEEDBACK_SUBJECT_LENGTH = 120;
export const MAX_FEEDBACK_BODY_LENGTH = 2000;

export const FEEDBACK_TYPES = feedbackSchema.shape.type.options;
export const FEEDBACK_STATUSES = feedbackSchema.shape.status.options;

export const newFeedbackSchema = z.object({
  type: feedbackSchema.shape.type,
  facilityId: idSchema,
  subject: requiredText(MAX_FEEDBACK_SUBJECT_LENGTH),
  body: requiredText(MAX_FEEDBACK_BODY_LENGTH),
});
export type NewFeedback = z.infer<typeof newFeedbackSchema>;

export const feedbackUpdateSchema = z.object({
  status: feedbackSchema.shape.status,
  /** Left out, the reply stays. Null or empty takes it back. */
  adminReply: text(MAX_FEEDBACK_BODY_LENGTH).trim().nullish(),
});
export type FeedbackUpdate = z.infer<typeof feedbackUpdateSchema>;

export const feedbackQuerySchema = pageQuerySchema.extend({
  status: feedbackSchema.shape.status.optional(),
});
