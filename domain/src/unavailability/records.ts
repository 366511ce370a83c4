import {z} from 'zod';

export const unavailabilitySchema = z
  .object({
    id: z.string(),
    providerId: z.string(),
    startAt: z.string(),
    endAt: z.string(),
    reasonCategory: z.enum([
      'illness',
      'family_emergency',
      'urgent_duty',
      'other',
    ]),
    note: z.string(),
    status: z.enum(['active', 'ended', 'expired']),
    affectedBookingIds: z.array(z.string()),
    createdAt: z.string(),
  })
  .meta({id: 'Unavailability'});
export type Unavailability = z.infer<typeof unavailabilitySchema>;
