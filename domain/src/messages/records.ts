import {z} from 'zod';

export const threadSchema = z
  .object({
    id: z.string(),
    providerId: z.string(),
    facilityId: z.string(),
    subject: z.string(),
    lastMessageAt: z.string(),
    unreadForProvider: z.int(),
  })
  .meta({id: 'Thread'});
export type Thread = z.infer<typeof threadSchema>;

export const messageSchema = z
  .object({
    id: z.string(),
    threadId: z.string(),
    facilityId: z.string(),
    senderRole: z.enum(['provider', 'admin']),
    text: z.string(),
    sentAt: z.string(),
    /** True only on the phone, while the message waits in the queue. */
    pending: z.boolean(),
    clientId: z.string().nullable(),
  })
  .meta({id: 'Message'});
export type Message = z.infer<typeof messageSchema>;

/** A thread as its facility sees it. */
export const platformThreadSchema = threadSchema.extend({
  providerName: z.string(),
  /** `provider` means that the doctor waits for an answer. */
  lastSenderRole: messageSchema.shape.senderRole,
});
export type PlatformThread = z.infer<typeof platformThreadSchema>;
