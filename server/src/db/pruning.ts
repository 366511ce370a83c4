import {pruneAccounts} from '../accounts/pruning';
import {REPLAY_MS} from '../http/writes';
import {pruneDeviceTokens} from '../notifications/deviceTokens';
import type {Services} from '../services';

/** Deletes what has expired. No rule relies on it, and any process may run it. */
export async function prune({database: {db}, clock}: Services) {
  const now = clock.now();
  await pruneDeviceTokens(db, now);
  await pruneAccounts(db, now);
  await db
    .deleteFrom('replays')
    .where('createdAt', '<', now - REPLAY_MS)
    .execute();
}
