import {z} from 'zod';
import {authorShape} from '../accounts';
import {dateSchema, endTimeSchema, idSchema, timeSchema} from '../wire';

export const SLOT_LENGTHS = [10, 15, 20, 30, 45, 60] as const;

export const periodStatusSchema = z.enum([
  'draft',
  'pending',
  'approved',
  'rejected',
  'withdrawn',
]);
export type PeriodStatus = z.infer<typeof periodStatusSchema>;

/** What a draft needs: well-formed fields. The rules are checked at submit. */
export const periodFieldsSchema = z.object({
  facilityId: idSchema,
  startDate: dateSchema,
  endDate: dateSchema,
  weekdays: z
    .array(z.int().min(1).max(7))
    .overwrite(weekdays => [...new Set(weekdays)].sort()),
  dailyStart: timeSchema,
  dailyEnd: endTimeSchema,
  slotMinutes: z.literal(SLOT_LENGTHS),
  replacesId: idSchema.nullish(),
});
export type PeriodFields = z.infer<typeof periodFieldsSchema>;

export const periodEventSchema = z.object({
  at: z.string(),
  action: z.enum([
    'created',
    'submitted',
    'withdrawn',
    'approved',
    'rejected',
    'ended',
  ]),
  ...authorShape,
});
export type PeriodEvent = z.infer<typeof periodEventSchema>;

export const periodSchema = z
  .object({
    id: z.string(),
    providerId: z.string(),
    ...periodFieldsSchema.shape,
    replacesId: z.string().nullable(),
    status: periodStatusSchema,
    reviewerReason: z.string().nullable(),
    /** The first date on which an approved period no longer applies. */
    endedFrom: z.string().nullable(),
    submittedAt: z.string().nullable(),
    decidedAt: z.string().nullable(),
    updatedAt: z.string(),
    history: z.array(periodEventSchema),
  })
  .meta({id: 'AvailabilityPeriod'});
export type Period = z.infer<typeof periodSchema>;

/** A period with what it takes from its facility. */
export interface ZonedPeriod extends Period {
  timezone: string;
  facilityName: string;
}
