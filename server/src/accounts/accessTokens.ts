import {precompiled} from '../db/precompiled';
import {accountDisabled, unauthorized} from '../http/errors';
import type {Services} from '../services';
import {retireOtherPairs} from './auth/rotation';
import {hashSecret, sessionIdOf} from './secrets';
import {authorizedFacilities, toStanding, type Viewer} from './standing';

export interface Session extends Viewer {
  id: string;
  fullName: string;
  temporary: boolean;
  revision: number;
  reloadBefore: number;
}

const sessionWithToken = precompiled<{sessionId: string; accessHash: string}>()(
  (db, arg) =>
    db
      .selectFrom('sessions')
      .innerJoin('providers', 'providers.id', 'sessions.providerId')
      .leftJoin('tokenPairs', join =>
        join.on('accessHash', '=', arg('accessHash')),
      )
      .select([
        'sessions.id',
        'providerId',
        'temporary',
        'expiresAt',
        'endedAt',
        'fullName',
        'disabledAt',
        'revision',
        'reloadBefore',
        'accessExpiresAt',
        'retiredAt',
        'parentHash',
        authorizedFacilities,
      ])
      .where('sessions.id', '=', arg('sessionId')),
);

/**
 * The live session that an access token belongs to. A disabled account is
 * refused as such whatever the token's state, so that its phone learns to wipe.
 */
export async function sessionOfToken(
  services: Services,
  token: string,
  {evenIfStale = false} = {},
): Promise<Session> {
  const {database, clock} = services;
  const sessionId = sessionIdOf(token);
  const accessHash = hashSecret(token);
  const [row] = sessionId
    ? await sessionWithToken(database.db, {
        sessionId,
        accessHash,
      })
    : [];
  if (!row) {
    throw unauthorized();
  }
  const {facilityIds, disabled} = toStanding(row);
  if (disabled) {
    throw accountDisabled(row.providerId);
  }
  const now = clock.now();
  const fresh = row.retiredAt === null && now < (row.accessExpiresAt ?? 0);
  if (row.endedAt !== null || now >= row.expiresAt || !(fresh || evenIfStale)) {
    throw unauthorized();
  }
  if (fresh && row.parentHash !== null) {
    await retireOtherPairs(services, row, accessHash);
  }
  return {
    id: row.id,
    providerId: row.providerId,
    facilityIds,
    fullName: row.fullName,
    temporary: row.temporary === 1,
    revision: row.revision,
    reloadBefore: row.reloadBefore,
  };
}
