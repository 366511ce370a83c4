import {z} from 'zod';
import {authorShape} from '../accounts';

export const bookingStatusSchema = z.enum([
  'booked',
  'confirmed',
  'arrived',
  'completed',
  'no_show',
  'cancelled',
]);
export type BookingStatus = z.infer<typeof bookingStatusSchema>;

/** The statuses that a doctor may set. */
export const providerStatusSchema = bookingStatusSchema.extract([
  'arrived',
  'completed',
  'no_show',
]);
export type ProviderStatus = z.infer<typeof providerStatusSchema>;

export const bookingEventSchema = z.object({
  at: z.string(),
  from: bookingStatusSchema.nullable(),
  to: bookingStatusSchema,
  ...authorShape,
  /** Lets a phone recognize a change that it made itself. */
  clientId: z.string().nullable(),
});
export type BookingEvent = z.infer<typeof bookingEventSchema>;

export const bookingSchema = z
  .object({
    id: z.string(),
    providerId: z.string(),
    facilityId: z.string(),
    patientName: z.string(),
    patientAge: z.int(),
    patientSex: z.enum(['f', 'm', 'other']),
    patientPhone: z.string(),
    visitType: z.enum(['in_person', 'follow_up', 'video', 'home']),
    startAt: z.string(),
    endAt: z.string(),
    status: bookingStatusSchema,
    patientNotes: z.string(),
    staffNotes: z.string(),
    providerNote: z.string(),
    affectedBy: z.string().nullable(),
    resolution: z.enum([
      'none',
      'reschedule_proposed',
      'cancel_requested',
      'resolved_rescheduled',
      'resolved_cancelled',
    ]),
    proposedStartAt: z.string().nullable(),
    history: z.array(bookingEventSchema),
    updatedAt: z.string(),
  })
  .meta({id: 'Booking'});
export type Booking = z.infer<typeof bookingSchema>;

/** What the platform sees: everything but the doctor's private note. */
export const platformBookingSchema = bookingSchema
  .omit({providerNote: true})
  .meta({id: 'PlatformBooking'});
export type PlatformBooking = z.infer<typeof platformBookingSchema>;

export const slotSchema = z
  .object({startAt: z.string(), endAt: z.string()})
  .meta({id: 'Slot'});
export type Slot = z.infer<typeof slotSchema>;
