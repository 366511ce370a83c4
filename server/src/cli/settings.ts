import {isIP} from 'node:net';
import {fieldErrorsOf, toAsciiDigits} from '@doctor-companion/domain';
import {z} from 'zod';

function wholeNumber(min: number, max: number) {
  return z
    .string()
    .overwrite(toAsciiDigits)
    .refine(
      typed => /^\d+$/.test(typed) && +typed >= min && +typed <= max,
      `Use a whole number from ${min} to ${max}.`,
    )
    .transform(Number);
}

function address(protocol: RegExp, example: string) {
  return z
    .string()
    .refine(
      typed => protocol.test(typed) && URL.canParse(typed),
      `Use an address such as ${example}.`,
    );
}

function isAddressRange(range: string): boolean {
  const [, ip = '', bits = 1] = /^([^/]+)(?:\/(\d+))?$/.exec(range) ?? [];
  const width = {4: 32, 6: 128}[isIP(ip)] ?? 0;
  return range === 'loopback' || (+bits >= 1 && +bits <= width);
}

const LOG_LEVELS = ['info', 'warn', 'error', 'silent'] as const;

const settingsSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(0, 65_535).default(4000),
  DATA_DIR: z.string().default('./data'),
  DATABASE_URL: address(
    /^postgres(ql)?:\/\//i,
    'postgres://user:password@host/database, or leave it unset for SQLite',
  ).optional(),
  OPERATOR_KEY: z
    .string()
    .regex(/^[!-~]{32,}$/, 'Use at least 32 ASCII characters, with no spaces.')
    .optional(),
  SMTP_URL: address(/^smtps?:\/\//i, 'smtps://user:password@host').optional(),
  MAIL_FROM: z.string().includes('@', 'Use an e-mail address.').optional(),
  TRUST_PROXY: z
    .string()
    .toLowerCase()
    .transform(typed => (typed === 'false' ? [] : typed.split(/[\s,]+/)))
    // Trusting every hop would let a client choose its own address.
    .transform(ranges => ranges.map(r => (r === 'true' ? 'loopback' : r)))
    .refine(
      ranges => ranges.every(isAddressRange),
      "List the proxies' addresses or ranges, such as 127.0.0.1,10.0.0.0/8.",
    )
    .default([]),
  REQUESTS_PER_MINUTE: wholeNumber(1, 1e12).default(1200),
  WEB_APP: z.stringbool('Use true or false.').default(false),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(LOG_LEVELS, `Use one of ${LOG_LEVELS.join(', ')}.`))
    .default('info'),
});

export type Settings = z.infer<typeof settingsSchema>;

/** An empty variable counts as unset. A refusal never quotes the value. */
export function readSettings(environment = process.env): Settings {
  const given = Object.keys(settingsSchema.shape).map(name => [
    name,
    environment[name]?.trim() || undefined,
  ]);
  const {data, error} = settingsSchema
    .refine(({SMTP_URL, MAIL_FROM}) => !SMTP_URL || MAIL_FROM, {
      path: ['MAIL_FROM'],
      error: "Set the sender's address, which SMTP_URL needs.",
    })
    .safeParse(Object.fromEntries(given));
  if (error) {
    const problems = Object.entries(fieldErrorsOf(error));
    throw new Error(
      problems.map(([name, {message}]) => `${name}: ${message}`).join(' '),
    );
  }
  return data;
}
