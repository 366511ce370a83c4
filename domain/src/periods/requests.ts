import {z} from 'zod';
import {
  dateSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  requiredText,
} from '../wire';
import {periodFieldsSchema, periodSchema, periodStatusSchema} from './records';

export const draftChangeSchema = periodFieldsSchema.extend({
  /** The `updatedAt` of the draft as the doctor saw it. */
  expectedUpdatedAt: instantSchema.optional(),
});
export type DraftChange = z.infer<typeof draftChangeSchema>;

export const reviewQuerySchema = pageQuerySchema.extend({
  status: periodStatusSchema.optional(),
  facilityId: idSchema.optional(),
  providerId: idSchema.optional(),
});
export type ReviewQuery = z.infer<typeof reviewQuerySchema>;

export const rejectionSchema = z.object({reason: requiredText(1000)});

export const endingSchema = z.object({from: dateSchema});

/** A period with what its reviewer needs in order to decide. */
export const periodReviewSchema = periodSchema
  .extend({
    providerName: z.string(),
    facilityName: z.string(),
    timezone: z.string(),
    dayCount: z.int(),
    slotCount: z.int(),
    /** While it is a pending replacement: what approving it would change. */
    replacement: z
      .object({
        replaces: periodSchema,
        droppedDates: z.array(z.string()),
        bookingsOutside: z.array(
          z.object({id: z.string(), startAt: z.string(), endAt: z.string()}),
        ),
      })
      .nullable(),
  })
  .meta({id: 'PeriodReview'});
export type PeriodReview = z.infer<typeof periodReviewSchema>;
