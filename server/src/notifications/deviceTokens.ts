import {
  toIso,
  type DeviceRegistration,
  type DeviceToken,
} from '@doctor-companion/domain';
import type {Db} from '../db/tables';
import type {ProviderWrite} from '../db/writes';

/** A session has one token, and a token belongs to whoever registered it last. */
export async function registerDeviceToken(
  write: ProviderWrite,
  sessionId: string,
  {token, platform}: DeviceRegistration,
): Promise<DeviceToken> {
  // Two doctors who each take the other's token would otherwise deadlock.
  await write.lock('device tokens');
  const holder = {sessionId, platform, updatedAt: write.now};
  await write.db
    .deleteFrom('deviceTokens')
    .where('sessionId', '=', sessionId)
    .execute();
  await write.db
    .insertInto('deviceTokens')
    .values({token, ...holder})
    .onConflict(taken => taken.column('token').doUpdateSet(holder))
    .execute();
  const {providerId} = write;
  return {providerId, token, platform, updatedAt: toIso(write.now)};
}

function liveSessions(db: Db, now: number) {
  return db
    .selectFrom('sessions')
    .where('endedAt', 'is', null)
    .where('expiresAt', '>', now);
}

/** Where a push for this doctor may go: a token counts while its session lives. */
export function liveDeviceTokens(
  db: Db,
  providerId: string,
  now: number,
): Promise<DeviceRegistration[]> {
  return liveSessions(db, now)
    .innerJoin('deviceTokens', 'sessionId', 'sessions.id')
    .select(['token', 'platform'])
    .where('providerId', '=', providerId)
    .execute();
}

export async function pruneDeviceTokens(db: Db, now: number): Promise<void> {
  await db
    .deleteFrom('deviceTokens')
    .where(({not, exists, ref}) =>
      not(
        exists(
          liveSessions(db, now)
            .select('id')
            .where('id', '=', ref('deviceTokens.sessionId')),
        ),
      ),
    )
    .execute();
}
