import {z} from 'zod';
import {refusal, text, toAsciiDigits} from '../wire';

/**
 * The form in which usernames and e-mail addresses are stored and compared:
 * letter case, surrounding space, invisible characters and the script of the
 * digits make no difference.
 */
export function normalizeIdentifier(typed: string): string {
  const visible = typed.replace(/\p{Cf}/gu, '').normalize('NFKC');
  // Some accents compose with a small letter only.
  return toAsciiDigits(visible).trim().toLowerCase().normalize('NFC');
}

/** Never an e-mail address or an id, so one string names at most one account. */
export const usernameSchema = text(64)
  .overwrite(normalizeIdentifier)
  .refine(
    name => /^[\p{L}\p{N}][\p{L}\p{M}\p{N}._-]{0,63}$/u.test(name),
    refusal(
      'bad_username',
      'Use letters, digits, dots, hyphens and underscores, starting with a letter or digit.',
    ),
  )
  .refine(
    name => !z.guid().safeParse(name).success,
    refusal('bad_username', 'A username cannot look like an id.'),
  );

export const emailSchema = text(254)
  .overwrite(normalizeIdentifier)
  .refine(
    address =>
      /^[\p{L}\p{M}\p{N}._%+'-]{1,64}@[\p{L}\p{M}\p{N}-]+(\.[\p{L}\p{M}\p{N}-]+)+$/u.test(
        address,
      ),
    refusal('bad_email', 'Use an e-mail address, such as name@example.org.'),
  );
