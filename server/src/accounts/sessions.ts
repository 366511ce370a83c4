import {DAY_MS, MINUTE_MS, toIso, type Tokens} from '@doctor-companion/domain';
import {newId} from '../db/ids';
import type {ProviderWrite, Write} from '../db/writes';
import {hashSecret, newSecret} from './secrets';

export const ACCESS_MS = 15 * MINUTE_MS;
export const IDLE_MS = 7 * DAY_MS;

export async function mintTokens(
  write: Write,
  session: {id: string; expiresAt: number},
  parentHash: string | null,
): Promise<Tokens> {
  const accessToken = `${session.id}.${newSecret()}`;
  const refreshToken = `${session.id}.${newSecret()}`;
  await write.db
    .insertInto('tokenPairs')
    .values({
      accessHash: hashSecret(accessToken),
      refreshHash: hashSecret(refreshToken),
      sessionId: session.id,
      parentHash,
      accessExpiresAt: write.now + ACCESS_MS,
    })
    .execute();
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
  await write.db.insertInto('sessions').values(session).execute();
  return mintTokens(write, session, null);
}
