import {z} from 'zod';
import {refusal, text, toAsciiDigits} from '../wire';
import {newPasswordSchema} from './passwords';
import {typedIdentifierSchema} from './sessions';

export const RESET_CODE_LENGTH = 8;
export const RESET_CODE_MINUTES = 10;

/** Takes the digits of any script, however they were spaced. */
const resetCodeSchema = text(64)
  .overwrite(typed => toAsciiDigits(typed).replace(/[\s\p{Cf}\p{Pd}]/gu, ''))
  .refine(
    code => code.length === RESET_CODE_LENGTH && /^\d+$/.test(code),
    refusal(
      'bad_code',
      `Enter the ${RESET_CODE_LENGTH} digits from the e-mail.`,
    ),
  );

export const forgotPasswordSchema = z.object({
  identifier: typedIdentifierSchema,
});

export const resetPasswordSchema = forgotPasswordSchema.extend({
  code: resetCodeSchema,
  newPassword: newPasswordSchema,
});
export type ResetPassword = z.infer<typeof resetPasswordSchema>;
