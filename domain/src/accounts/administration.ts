import {z} from 'zod';
import {
  idSchema,
  phoneSchema,
  refusal,
  requiredText,
  timezoneSchema,
} from '../wire';
import {emailSchema, usernameSchema} from './identifiers';
import {VERIFIABLE_FIELDS, facilitySchema, providerSchema} from './records';

export const newFacilitySchema = z.object({
  name: requiredText(120),
  type: facilitySchema.shape.type,
  timezone: timezoneSchema,
});

const keyRoleSchema = z.enum(['staff', 'booking']);

export const newKeySchema = z.object({
  facilityId: idSchema,
  name: requiredText(120),
  role: keyRoleSchema.default('staff'),
});

export const facilityKeySchema = z.object({
  id: z.string(),
  facilityId: z.string(),
  name: z.string(),
  role: keyRoleSchema,
});
export type FacilityKey = z.infer<typeof facilityKeySchema>;

/** A secret is shown once. A repeat under one Idempotency-Key has null instead. */
const shownOnce = z.string().nullable();

export const issuedKeySchema = facilityKeySchema.extend({key: shownOnce});
export type IssuedKey = z.infer<typeof issuedKeySchema>;

export const NEEDS_IDENTIFIER = {
  code: 'required',
  message: 'An account needs a username, an e-mail address, or both.',
};

const accountFieldsSchema = z.object({
  username: usernameSchema.nullish(),
  email: emailSchema.nullish(),
  fullName: requiredText(120),
  specialty: requiredText(120),
  licenseNumber: requiredText(60),
  phone: phoneSchema,
  languages: z.array(requiredText(60)).max(20),
});

export const newProviderSchema = accountFieldsSchema
  .extend({facilityId: idSchema})
  .refine(({username, email}) => Boolean(username ?? email), {
    ...refusal(NEEDS_IDENTIFIER.code, NEEDS_IDENTIFIER.message),
    path: ['username'],
  });
export type NewProvider = z.infer<typeof newProviderSchema>;

export const providerEditSchema = accountFieldsSchema
  .extend({
    /** Replaces the whole list. */
    verifiedFields: z.array(z.enum(VERIFIABLE_FIELDS)).max(20),
  })
  .partial();
export type ProviderEdit = z.infer<typeof providerEditSchema>;

export const authorizationSchema = z.object({
  /** For a further facility: the account's address from now on, or null. */
  email: emailSchema.nullish(),
});

export const temporaryPasswordSchema = z.object({temporaryPassword: shownOnce});

export const issuedAccountSchema = temporaryPasswordSchema.extend({
  provider: providerSchema,
});
export type IssuedAccount = z.infer<typeof issuedAccountSchema>;

export const auditEntrySchema = z
  .object({
    id: z.string(),
    at: z.string(),
    action: z.string(),
    by: z.string(),
    providerId: z.string().nullable(),
    facilityId: z.string().nullable(),
    detail: z.string(),
  })
  .meta({id: 'AuditEntry'});
export type AuditEntry = z.infer<typeof auditEntrySchema>;
