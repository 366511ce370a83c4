import {z} from 'zod';
import {refusal, requiredText, text} from '../wire';
import {MAX_PASSWORD_LENGTH, newPasswordSchema} from './passwords';
import {providerSchema} from './records';

export const typedIdentifierSchema = requiredText(320);

const typedPasswordSchema = text(MAX_PASSWORD_LENGTH).refine(
  password => password !== '',
  refusal('required', 'Fill this in.'),
);

export const signInSchema = z.object({
  identifier: typedIdentifierSchema,
  password: typedPasswordSchema,
  deviceName: text(100).optional(),
});
export type SignIn = z.infer<typeof signInSchema>;

export const changePasswordSchema = z.object({
  newPassword: newPasswordSchema,
  /** Not needed for the change that a temporary password forces. */
  currentPassword: typedPasswordSchema.optional(),
});
export type ChangePassword = z.infer<typeof changePasswordSchema>;

export const refreshSchema = z.object({refreshToken: z.string().max(200)});

export const tokensSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  sessionExpiresAt: z.string(),
});
export type Tokens = z.infer<typeof tokensSchema>;

export const signedInSchema = tokensSchema.extend({
  provider: providerSchema,
  mustChangePassword: z.boolean(),
});
export type SignedIn = z.infer<typeof signedInSchema>;

export const deviceSessionSchema = z
  .object({
    id: z.string(),
    deviceName: z.string(),
    createdAt: z.string(),
    lastUsedAt: z.string(),
    /** The session that asked. */
    current: z.boolean(),
  })
  .meta({id: 'Session'});
export type DeviceSession = z.infer<typeof deviceSessionSchema>;
