import {z} from 'zod';
import {canonicalZone} from '../time';
import {refusal, toAsciiDigits} from './text';

export const idSchema = z.string().regex(/^[\w-]{1,64}$/, 'This is not an id.');

export const idParamsSchema = z.object({id: idSchema});

const inSupportedYears = (value: string) => value >= '2000' && value < '2200';
const unsupportedYear = refusal(
  'out_of_range',
  'Use a year from 2000 to 2199.',
);

export const instantSchema = z.iso
  .datetime({
    offset: true,
    error: 'Use a time with its offset, such as 2027-06-07T09:00:00+03:00.',
  })
  .refine(inSupportedYears, unsupportedYear);

export const dateSchema = z.iso
  .date('Use a real date, written as YYYY-MM-DD.')
  .refine(inSupportedYears, unsupportedYear);

export const timeSchema = z
  .string()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Use a time from 00:00 to 23:59.');

export const endTimeSchema = z
  .string()
  .regex(
    /^(([01]\d|2[0-3]):[0-5]\d|24:00)$/,
    'Use a time from 00:00 to 24:00.',
  );

export const timezoneSchema = z
  .string()
  .overwrite(name => canonicalZone(name) ?? name)
  .refine(
    name => canonicalZone(name) !== undefined,
    refusal('unknown_zone', 'Use an IANA time zone, such as Asia/Riyadh.'),
  );

/** Stored as E.164, however the number was spaced or bracketed. */
export const phoneSchema = z
  .string()
  .overwrite(typed =>
    toAsciiDigits(typed)
      .replace(/\(0\)|[\s\p{Cf}\p{Pd}().]/gu, '')
      .replace(/^00/, '+'),
  )
  .regex(
    /^\+[1-9]\d{6,14}$/,
    'Use a phone number with its country code, such as +966 51 234 5678.',
  );

/** The reply of a write that has nothing to return. */
export const doneSchema = z.object({ok: z.literal(true)});
export type Done = z.infer<typeof doneSchema>;
export const DONE: Done = {ok: true};
