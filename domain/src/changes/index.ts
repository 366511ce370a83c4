import {z} from 'zod';
import {profileSchema} from '../accounts';
import {bookingSchema} from '../bookings';
import {feedbackSchema} from '../feedback';
import {messageSchema, threadSchema} from '../messages';
import {notificationSchema} from '../notifications';
import {periodSchema} from '../periods';
import {unavailabilitySchema} from '../unavailability';

/** Every kind of record that a phone keeps a copy of. */
const recordsSchema = z.object({
  bookings: z.array(bookingSchema),
  periods: z.array(periodSchema),
  unavailability: z.array(unavailabilitySchema),
  notifications: z.array(notificationSchema),
  threads: z.array(threadSchema),
  messages: z.array(messageSchema),
  feedback: z.array(feedbackSchema),
});
export type Records = z.infer<typeof recordsSchema>;
export type RecordKind = keyof Records;
export type RecordOf<Kind extends RecordKind> = Records[Kind][number];

export const RECORD_KINDS = recordsSchema.keyof().options;

export const changesQuerySchema = z.object({
  after: z.coerce.number().int().min(0).optional(),
});

export const changesSchema = z.object({
  revision: z.int(),
  /** The copy cannot be caught up: load afresh, then go on from `revision`. */
  reload: z.boolean(),
  changed: recordsSchema.partial(),
  removed: z.array(z.object({kind: recordsSchema.keyof(), id: z.string()})),
  /** Present when it changed. */
  profile: profileSchema.optional(),
  /** Present when a notification changed. */
  unreadCount: z.int().optional(),
});
export type Changes = z.infer<typeof changesSchema>;

/** All that the live feed ever says. */
export const announcementSchema = z.object({revision: z.int()});

/** The live feed's close code for a token or session that is no longer good. */
export const LIVE_UNAUTHORIZED = 4401;
