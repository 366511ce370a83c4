import {z} from 'zod';

export const facilitySchema = z
  .object({
    id: z.string(),
    name: z.string(),
    type: z.enum(['clinic', 'hospital']),
    timezone: z.string(),
  })
  .meta({id: 'Facility'});
export type Facility = z.infer<typeof facilitySchema>;

export const VERIFIABLE_FIELDS = [
  'fullName',
  'specialty',
  'licenseNumber',
  'phone',
  'languages',
] as const;
export type VerifiableField = (typeof VERIFIABLE_FIELDS)[number];

export const providerSchema = z
  .object({
    id: z.string(),
    /** The subject that sign-in vouches for. One service does both, so it is `id`. */
    authSub: z.string(),
    username: z.string().nullable(),
    email: z.string().nullable(),
    fullName: z.string(),
    specialty: z.string(),
    licenseNumber: z.string(),
    phone: z.string(),
    /** The facilities that authorize the account now. */
    facilityIds: z.array(z.string()),
    languages: z.array(z.string()),
    verifiedFields: z.array(z.enum(VERIFIABLE_FIELDS)),
    accountStatus: z.enum(['active', 'disabled']),
  })
  .meta({id: 'Provider'});
export type Provider = z.infer<typeof providerSchema>;

export const profileSchema = z.object({
  provider: providerSchema,
  facilities: z.array(facilitySchema),
});
export type Profile = z.infer<typeof profileSchema>;

/** Who made an entry in a record's history. */
export const authorShape = {
  /** The doctor's name, or the name of the platform key. */
  by: z.string(),
  byRole: z.enum(['provider', 'platform']),
};
