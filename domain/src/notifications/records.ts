import {z} from 'zod';
import {pageOf} from '../wire';

export const notificationSchema = z
  .object({
    id: z.string(),
    providerId: z.string(),
    facilityId: z.string(),
    kind: z.enum([
      'new_booking',
      'booking_changed',
      'booking_cancelled',
      'period_decided',
      'message',
      'feedback_update',
      'resolution_decided',
    ]),
    refType: z.enum(['booking', 'period', 'thread', 'feedback']),
    refId: z.string(),
    title: z.string(),
    body: z.string(),
    read: z.boolean(),
    createdAt: z.string(),
  })
  .meta({id: 'Notification'});
export type Notification = z.infer<typeof notificationSchema>;

export const inboxPageSchema = pageOf(notificationSchema).extend({
  unreadCount: z.int(),
});
export type InboxPage = z.infer<typeof inboxPageSchema>;
