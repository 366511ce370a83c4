import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  normalizeIdentifier,
} from '@doctor-companion/domain';
import {precompiled} from '../../db/precompiled';
import type {Db} from '../../db/tables';
import type {Write} from '../../db/writes';
import {tooManyRequests} from '../../http/errors';
import {hashSecret} from '../secrets';

const FREE_FAILURES = 5;
const FIRST_WAIT_MS = 30 * SECOND_MS;
const LONGEST_WAIT_MS = 15 * MINUTE_MS;
const FAILURES_AN_HOUR = 50;
/** An address that has not failed for this long starts its count afresh. */
export const FAILURE_MEMORY_MS = DAY_MS;

/** One try at a password. Unknown identifiers are counted like any other. */
export interface Guess {
  identifierHash: string;
  address: string;
  providerId: string | undefined;
}

const hashIdentifier = (typed: string) =>
  hashSecret(normalizeIdentifier(typed));

export function guessAt(
  identifier: string,
  address: string,
  providerId: string | undefined,
): Guess {
  return {identifierHash: hashIdentifier(identifier), address, providerId};
}

export function waitAfter(failures: number): number {
  return failures < FREE_FAILURES
    ? 0
    : Math.min(
        FIRST_WAIT_MS * 2 ** (failures - FREE_FAILURES),
        LONGEST_WAIT_MS,
      );
}

type Source = {identifierHash: string; address: string};

const failuresFromAddress = precompiled<Source & {since: number}>()((db, arg) =>
  db
    .selectFrom('signInWaits')
    .select(['failures', 'lastFailedAt'])
    .where('identifierHash', '=', arg('identifierHash'))
    .where('address', '=', arg('address'))
    .where('lastFailedAt', '>', arg('since')),
);

/** The failure that must be an hour old before strangers may try again. */
const limitingFailure = precompiled<{identifierHash: string; since: number}>()(
  (db, arg) =>
    db
      .selectFrom('signInFailures')
      .select('at')
      .where('identifierHash', '=', arg('identifierHash'))
      .where('at', '>', arg('since'))
      .orderBy('at', 'desc')
      .limit(1)
      .offset(FAILURES_AN_HOUR - 1),
);

async function isKnownAddress(db: Db, {providerId = '', address}: Guess) {
  const known = await db
    .selectFrom('knownAddresses')
    .select('address')
    .where(eb => eb.and({providerId, address}))
    .executeTakeFirst();
  return known !== undefined;
}

/** Refuses a guess that comes too soon. Returns its address's failures so far. */
export async function checkWait(
  db: Db,
  guess: Guess,
  now: number,
): Promise<number> {
  const {identifierHash, address} = guess;
  const [own] = await failuresFromAddress(db, {
    identifierHash,
    address,
    since: now - FAILURE_MEMORY_MS,
  });
  const wait = waitAfter(own?.failures ?? 0);
  let until = own && wait > 0 ? own.lastFailedAt + wait : now;

  const [limiting] = await limitingFailure(db, {
    identifierHash,
    since: now - HOUR_MS,
  });
  if (limiting && !(await isKnownAddress(db, guess))) {
    until = Math.max(until, limiting.at + HOUR_MS);
  }
  if (until > now) {
    throw tooManyRequests(Math.ceil((until - now) / SECOND_MS));
  }
  return own?.failures ?? 0;
}

/**
 * Counts a guess whose hash has been checked. Guesses pass here one at a time,
 * so those sent in parallel get no more verdicts than those sent in turn.
 */
export async function settleGuess(
  write: Write,
  guess: Guess,
  right: boolean,
): Promise<void> {
  const {db, now} = write;
  const source = {identifierHash: guess.identifierHash, address: guess.address};
  await write.lock(`guess ${guess.identifierHash}`);
  const failures = await checkWait(db, guess, now);
  if (!right) {
    const count = {failures: failures + 1, lastFailedAt: now};
    await db
      .insertInto('signInWaits')
      .values({...source, ...count})
      .onConflict(same =>
        same.columns(['identifierHash', 'address']).doUpdateSet(count),
      )
      .execute();
    await db
      .insertInto('signInFailures')
      .values({identifierHash: guess.identifierHash, at: now})
      .execute();
  } else if (failures > 0) {
    await db
      .deleteFrom('signInWaits')
      .where(eb => eb.and(source))
      .execute();
  }
}

const upsertAddress = precompiled<{
  providerId: string;
  address: string;
  signedInAt: number;
}>()((db, arg) =>
  db
    .insertInto('knownAddresses')
    .values({
      providerId: arg('providerId'),
      address: arg('address'),
      signedInAt: arg('signedInAt'),
    })
    .onConflict(same =>
      same
        .columns(['providerId', 'address'])
        .doUpdateSet({signedInAt: arg('signedInAt')}),
    ),
);

export async function rememberAddress(
  write: Write,
  providerId: string,
  address: string,
): Promise<void> {
  await upsertAddress(write.db, {providerId, address, signedInAt: write.now});
}

export async function clearWaits(
  write: Write,
  identifiers: (string | null)[],
): Promise<void> {
  const hashes = identifiers.filter(name => name !== null).map(hashIdentifier);
  for (const table of ['signInWaits', 'signInFailures'] as const) {
    await write.db
      .deleteFrom(table)
      .where('identifierHash', 'in', hashes)
      .execute();
  }
}
