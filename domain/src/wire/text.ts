import {z} from 'zod';

/** Text limits count Unicode code points, in the app and on the server. */
export function countCharacters(value: string): number {
  return Array.from(value).length;
}

const DECIMAL_DIGIT = /\p{Nd}/u;

/** Rewrites the digits of any script as 0 to 9. */
export function toAsciiDigits(value: string): string {
  return value.replace(/\p{Nd}/gu, digit => {
    // Unicode lays each script's digits out in an unbroken run from zero.
    const codePoint = digit.codePointAt(0) ?? 0;
    let runStart = codePoint;
    while (DECIMAL_DIGIT.test(String.fromCodePoint(runStart - 1))) {
      runStart--;
    }
    return String((codePoint - runStart) % 10);
  });
}

/** A refinement's options, giving the field error a code of our own. */
export function refusal(code: string, message: string) {
  return {error: message, params: {code}};
}

/** NUL and half surrogate pairs cannot be stored as they were sent. */
function isStorable(value: string): boolean {
  return !value.includes('\0') && !/\p{Cs}/u.test(value);
}

/** Free text that may be empty. */
export function text(maxCharacters: number) {
  return z
    .string()
    .refine(
      value => countCharacters(value) <= maxCharacters,
      refusal('too_long', `Use at most ${maxCharacters} characters.`),
    )
    .refine(
      isStorable,
      refusal('bad_character', 'This has a character that cannot be saved.'),
    )
    .meta({maxLength: maxCharacters});
}

/** Text that must say something. Surrounding space is dropped. */
export function requiredText(maxCharacters: number) {
  return text(maxCharacters)
    .trim()
    .refine(value => value !== '', refusal('required', 'Fill this in.'));
}
