import {z} from 'zod';
import {DAY_MS, intervalOf} from '../time';
import {
  idSchema,
  instantSchema,
  pageQuerySchema,
  phoneSchema,
  refusal,
  requiredText,
  text,
} from '../wire';
import {bookingSchema, providerStatusSchema} from './records';

export const MAX_NOTE_LENGTH = 1000;
export const MAX_SLOT_RANGE_DAYS = 366;

export const bookingsQuerySchema = pageQuerySchema.extend({
  from: instantSchema.optional(),
  to: instantSchema.optional(),
  /** True: only those that an emergency has affected, resolved or not. */
  affected: z.stringbool().optional(),
});
export type BookingsQuery = z.infer<typeof bookingsQuerySchema>;

export const platformBookingsQuerySchema = bookingsQuerySchema.extend({
  providerId: idSchema.optional(),
  facilityId: idSchema.optional(),
  /** Only the affected bookings that stand at this resolution. */
  resolution: bookingSchema.shape.resolution.optional(),
});
export type PlatformBookingsQuery = z.infer<typeof platformBookingsQuerySchema>;

export const slotsQuerySchema = pageQuerySchema
  .extend({from: instantSchema, to: instantSchema})
  .refine(
    ({from, to}) => {
      const {start, end} = intervalOf({startAt: from, endAt: to});
      return end - start <= MAX_SLOT_RANGE_DAYS * DAY_MS;
    },
    {
      ...refusal('too_long', `Ask for at most ${MAX_SLOT_RANGE_DAYS} days.`),
      path: ['to'],
    },
  );
export type SlotsQuery = z.infer<typeof slotsQuerySchema>;

export const platformSlotsQuerySchema = slotsQuerySchema.safeExtend({
  facilityId: idSchema,
});

export const statusChangeSchema = z.object({
  status: providerStatusSchema,
  /** The `updatedAt` of the booking as the doctor saw it. */
  expectedUpdatedAt: instantSchema,
});
export type StatusChange = z.infer<typeof statusChangeSchema>;

export const privateNoteSchema = z.object({note: text(MAX_NOTE_LENGTH)});
export type PrivateNote = z.infer<typeof privateNoteSchema>;

export const resolutionRequestSchema = z.discriminatedUnion('action', [
  z.object({action: z.literal('propose'), startAt: instantSchema}),
  z.object({action: z.literal('cancel')}),
]);
export type ResolutionRequest = z.infer<typeof resolutionRequestSchema>;

export const resolutionDecisionSchema = z.object({
  decision: z.enum(['confirm', 'decline']),
});
export type ResolutionDecision = z.infer<typeof resolutionDecisionSchema>;

const changeableShape = {
  startAt: instantSchema,
  endAt: instantSchema,
  staffNotes: text(2000).optional(),
  /** Staff only: any time that meets no live booking or proposed time. */
  override: z.boolean().optional(),
};

export const newBookingSchema = z.object({
  providerId: idSchema,
  facilityId: idSchema,
  patientName: requiredText(200),
  patientAge: z.int().min(0).max(150),
  patientSex: bookingSchema.shape.patientSex,
  patientPhone: phoneSchema,
  visitType: bookingSchema.shape.visitType,
  patientNotes: text(2000).optional(),
  ...changeableShape,
});
export type NewBooking = z.infer<typeof newBookingSchema>;

/** A new `startAt` alone keeps the visit's length. */
export const bookingChangeSchema = z.object(changeableShape).partial();
export type BookingChange = z.infer<typeof bookingChangeSchema>;
