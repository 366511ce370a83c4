import {DAY_MS, MINUTE_MS, toIso, type Tokens} from '@doctor-companion/domain';
import {newId} from '../db/ids';
import {precompiled} from '../db/precompiled';
import type {Db} from '../db/tables';
import type {ProviderWrite, Write} from '../db/writes';
import {hashSecret, newSecret} from './secrets';

export const ACCESS_MS = 15 * MINUTE_MS;
export const IDLE_MS = 7 * DAY_MS;
export const LONGEST_SESSION_MS = 30 * DAY_MS;

const insertPair = precompiled<{
  accessHash: string;
  refreshHash: string;
  sessionId: string;
  parentHash: string | null;
  accessExpiresAt: number;
}>()((db, arg) =>
  db.insertInto('tokenPairs').values({
    accessHash: arg('accessHash'),
    refreshHash: arg('refreshHash'),
    sessionId: arg('sessionId'),
    parentHash: arg('parentHash'),
    accessExpiresAt: arg('accessExpiresAt'),
  }),
);

const insertSession = precompiled<{
  id: string;
  providerId: string;
  deviceName: string;
  temporary: number;
  createdAt: number;
  lastUsedAt: number;
  expiresAt: number;
}>()((db, arg) =>
  db.insertInto('sessions').values({
    id: arg('id'),
    providerId: arg('providerId'),
    deviceName: arg('deviceName'),
    temporary: arg('temporary'),
    createdAt: arg('createdAt'),
    lastUsedAt: arg('lastUsedAt'),
    expiresAt: arg('expiresAt'),
  }),
);

export async function mintTokens(
  write: Write,
  session: {id: string; expiresAt: number},
  parentHash: string | null,
): Promise<Tokens> {
  const accessToken = `${session.id}.${newSecret()}`;
  const refreshToken = `${session.id}.${newSecret()}`;
  await insertPair(write.db, {
    accessHash: hashSecret(accessToken),
    refreshHash: hashSecret(refreshToken),
    sessionId: session.id,
    parentHash,
    accessExpiresAt: write.now + ACCESS_MS,
  });
  return {
    accessToken,
    refreshToken,
    sessionExpiresAt: toIso(session.expiresAt),
  };
}

export async function openSession(
  write: ProviderWrite,
  {deviceName, temporary}: {deviceName: string; temporary: boolean},
): Promise<Tokens> {
  const session = {
    id: newId(),
    providerId: write.providerId,
    deviceName,
    temporary: Number(temporary),
    createdAt: write.now,
    lastUsedAt: write.now,
    expiresAt: write.now + IDLE_MS,
  };
  await insertSession(write.db, session);
  return mintTokens(write, session, null);
}

export function selectLiveSessions(db: Db, providerId: string, now: number) {
  return db
    .selectFrom('sessions')
    .selectAll()
    .where('providerId', '=', providerId)
    .where('expiresAt', '>', now)
    .where('endedAt', 'is', null);
}

/** Ends the provider's live sessions, and returns how many there were. */
export async function endSessions(
  write: ProviderWrite,
  {only, except}: {only?: string; except?: string} = {},
): Promise<number> {
  let query = write.db
    .updateTable('sessions')
    .set({endedAt: write.now})
    .where('providerId', '=', write.providerId)
    .where('expiresAt', '>', write.now)
    .where('endedAt', 'is', null);
  if (only) {
    query = query.where('id', '=', only);
  }
  if (except) {
    query = query.where('id', '!=', except);
  }
  return Number((await query.executeTakeFirst()).numUpdatedRows);
}
