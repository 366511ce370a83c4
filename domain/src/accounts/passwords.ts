import {countCharacters, refusal, text} from '../wire';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;

/** Keyboards differ in how they compose a letter, so every use starts here. */
export function normalizePassword(typed: string): string {
  return typed.normalize('NFKC');
}

/** The checklist that the app shows and the server enforces. */
export function passwordChecklist(typed: string) {
  const password = normalizePassword(typed);
  return {
    length: countCharacters(password) >= MIN_PASSWORD_LENGTH,
    letter: /\p{L}/u.test(password),
    digit: /\p{Nd}/u.test(password),
  };
}

export const newPasswordSchema = text(MAX_PASSWORD_LENGTH)
  .refine(
    password => passwordChecklist(password).length,
    refusal('too_short', `Use at least ${MIN_PASSWORD_LENGTH} characters.`),
  )
  .refine(
    password => passwordChecklist(password).letter,
    refusal('needs_letter', 'Include at least one letter.'),
  )
  .refine(
    password => passwordChecklist(password).digit,
    refusal('needs_digit', 'Include at least one digit.'),
  );
