import {toAsciiDigits} from '../wire';

/**
 * The form in which usernames and e-mail addresses are stored and compared:
 * letter case, surrounding space, invisible characters and the script of the
 * digits make no difference.
 */
export function normalizeIdentifier(typed: string): string {
  const visible = typed.normalize('NFKC').replace(/\p{Cf}/gu, '');
  return toAsciiDigits(visible).trim().toLowerCase();
}
