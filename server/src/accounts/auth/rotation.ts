import {MINUTE_MS, type Tokens} from '@doctor-companion/domain';
import {audit} from '../../audit/record';
import {transact, withProvider, type Write} from '../../db/writes';
import {accountDisabled, unauthorized} from '../../http/errors';
import type {Services} from '../../services';
import {VISITOR} from '../credentials';
import {hashSecret, sessionIdOf} from '../secrets';
import {
  IDLE_MS,
  LONGEST_SESSION_MS,
  endSessions,
  mintTokens,
} from '../sessions';
import {authorizedFacilities, toStanding} from '../standing';

/** A request may be this late without being taken for a stolen token. */
const LATE_REQUEST_MS = MINUTE_MS;

const lockTokens = (write: Write, sessionId: string) =>
  write.lock(`tokens ${sessionId}`);

function livePairs(write: Write, sessionId: string) {
  return write.db
    .updateTable('tokenPairs')
    .where('sessionId', '=', sessionId)
    .where('retiredAt', 'is', null);
}

/** The phone has shown which pair it holds, so its parent and siblings go. */
async function keepOnly(write: Write, sessionId: string, accessHash: string) {
  const pairs = livePairs(write, sessionId);
  await pairs
    .where('accessHash', '!=', accessHash)
    .set({retiredAt: write.now})
    .execute();
  await pairs.set({parentHash: null}).execute();
}

/** For the first use of an access token. Of two siblings that race, one wins. */
export function retireOtherPairs(
  services: Services,
  session: {id: string},
  accessHash: string,
): Promise<void> {
  return transact(services, VISITOR, async write => {
    await lockTokens(write, session.id);
    const pair = await write.db
      .selectFrom('tokenPairs')
      .select(['parentHash', 'retiredAt'])
      .where('accessHash', '=', accessHash)
      .executeTakeFirst();
    if (pair?.retiredAt !== null) {
      throw unauthorized();
    }
    if (pair.parentHash !== null) {
      await keepOnly(write, session.id, accessHash);
    }
  });
}

/** Starts a session afresh once its holder has proved the password. */
export async function restartSession(
  write: Write,
  id: string,
): Promise<Tokens> {
  await lockTokens(write, id);
  await livePairs(write, id).set({retiredAt: write.now}).execute();
  const session = await write.db
    .selectFrom('sessions')
    .select('createdAt')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  await write.db
    .updateTable('sessions')
    .set({temporary: 0})
    .where('id', '=', id)
    .execute();
  return extendSession(write, {id, ...session}, null);
}

async function extendSession(
  write: Write,
  {id, createdAt}: {id: string; createdAt: number},
  parentHash: string | null,
): Promise<Tokens> {
  const expiresAt = Math.min(
    write.now + IDLE_MS,
    createdAt + LONGEST_SESSION_MS,
  );
  await write.db
    .updateTable('sessions')
    .set({lastUsedAt: write.now, expiresAt})
    .where('id', '=', id)
    .execute();
  return mintTokens(write, {id, expiresAt}, parentHash);
}

/** The live session and the pair, retired or not, that a refresh token names. */
async function readRefreshToken(
  write: Write,
  sessionId: string,
  refreshHash: string,
) {
  const row = await write.db
    .selectFrom('sessions')
    .innerJoin('providers', 'providers.id', 'providerId')
    .leftJoin('tokenPairs', join => join.on('refreshHash', '=', refreshHash))
    .selectAll('sessions')
    .select([
      'accessHash',
      'parentHash',
      'retiredAt',
      'disabledAt',
      'temporaryUntil',
      authorizedFacilities,
    ])
    .where('sessions.id', '=', sessionId)
    .executeTakeFirst();
  if (row && toStanding(row).disabled) {
    throw accountDisabled(row.providerId);
  }
  if (
    !row?.accessHash ||
    row.endedAt !== null ||
    write.now >= Math.min(row.expiresAt, row.temporaryUntil ?? Infinity)
  ) {
    throw unauthorized();
  }
  return {...row, accessHash: row.accessHash};
}

function endStolenSession(
  services: Services,
  {id, providerId}: {id: string; providerId: string},
) {
  return transact(services, VISITOR, write =>
    withProvider(write, providerId, async locked => {
      await endSessions(locked, {only: id});
      await audit(locked, {action: 'refresh_token_reused', providerId});
    }),
  );
}

/** A token stays good until a pair that it minted is used, as replies get lost. */
export async function refresh(
  services: Services,
  refreshToken: string,
): Promise<Tokens> {
  const sessionId = sessionIdOf(refreshToken);
  if (!sessionId) {
    throw unauthorized();
  }
  const refreshHash = hashSecret(refreshToken);
  const outcome = await transact(services, VISITOR, async write => {
    await lockTokens(write, sessionId);
    const held = await readRefreshToken(write, sessionId, refreshHash);
    if (held.retiredAt !== null) {
      if (write.now - held.retiredAt > LATE_REQUEST_MS) {
        return {stolen: held};
      }
      throw unauthorized();
    }
    if (held.parentHash !== null) {
      await keepOnly(write, sessionId, held.accessHash);
    }
    return {tokens: await extendSession(write, held, refreshHash)};
  });
  if (outcome.stolen) {
    await endStolenSession(services, outcome.stolen);
    throw unauthorized();
  }
  return outcome.tokens;
}
