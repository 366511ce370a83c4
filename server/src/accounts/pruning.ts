import {DAY_MS, HOUR_MS} from '@doctor-companion/domain';
import type {Db} from '../db/tables';
import {FAILURE_MEMORY_MS} from './auth/waits';
import {LONGEST_SESSION_MS} from './sessions';

const KNOWN_ADDRESS_MS = 180 * DAY_MS;

/**
 * Deletes what no rule reads any more. A session's own row stays for good: it
 * is how a phone that comes back after months learns that it must wipe itself.
 */
export async function pruneAccounts(db: Db, now: number): Promise<void> {
  await db
    .deleteFrom('tokenPairs')
    .where('accessExpiresAt', '<', now - LONGEST_SESSION_MS)
    .execute();
  await db
    .deleteFrom('resetCodes')
    .where('createdAt', '<', now - HOUR_MS)
    .execute();
  await db
    .deleteFrom('signInFailures')
    .where('at', '<', now - HOUR_MS)
    .execute();
  await db
    .deleteFrom('signInWaits')
    .where('lastFailedAt', '<', now - FAILURE_MEMORY_MS)
    .execute();
  await db
    .deleteFrom('knownAddresses')
    .where('signedInAt', '<', now - KNOWN_ADDRESS_MS)
    .execute();
}
