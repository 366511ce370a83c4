import fc from 'fast-check';
import {emailSchema, normalizeIdentifier, usernameSchema} from './identifiers';
import {newPasswordSchema, passwordChecklist} from './passwords';

const SEEDED = {seed: 1, numRuns: 500};
const anyText = fc.string({unit: 'grapheme', maxLength: 16});
const INVISIBLE = ['\u200b', '\u200e', '\u200f', '\u00ad', '\ufeff'];

test('case, space and invisible characters do not change an identifier', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^[a-z][a-z0-9.]{0,20}$/),
      fc.constantFrom(...INVISIBLE),
      fc.nat(20),
      (name, mark, at) => {
        const typed = ` ${name.slice(0, at).toUpperCase()}${mark}${name.slice(at)}\n`;
        expect(usernameSchema.parse(typed)).toBe(name);
      },
    ),
    SEEDED,
  );
});

test('a stored identifier is found by typing it', () => {
  const pieces = fc.constantFrom(
    'e',
    'E',
    'J',
    'İ',
    'Σ',
    'ß',
    'Ａ',
    '٣',
    '\u0301',
    '\u030c',
    ' ',
    ...INVISIBLE,
  );
  fc.assert(
    fc.property(fc.oneof(anyText, fc.string({unit: pieces})), typed => {
      const stored = normalizeIdentifier(typed);
      expect(normalizeIdentifier(stored)).toBe(stored);
    }),
    SEEDED,
  );
});

test.each([
  'name@example.org',
  '018f3c1e-7b1a-7c2d-9e3f-0123456789ab',
  'two words',
  '',
])('%j is no username', typed =>
  expect(usernameSchema.safeParse(typed).success).toBe(false),
);

test.each([
  'a@example.org, b@example.org',
  'a@example.org\r\nBcc: b@example.org',
  'A <a@example.org>',
  'a@example',
])('%j is not one address', typed =>
  expect(emailSchema.safeParse(typed).success).toBe(false),
);

test('a password passes exactly when its checklist is complete', () => {
  fc.assert(
    fc.property(fc.oneof(anyText, fc.string({maxLength: 16})), password => {
      fc.pre(!password.includes('\0'));
      expect(newPasswordSchema.safeParse(password).data).toBe(
        Object.values(passwordChecklist(password)).every(Boolean)
          ? password
          : undefined,
      );
    }),
    SEEDED,
  );
});
