import {hash} from 'node:crypto';
import {DAY_MS} from '@doctor-companion/domain';
import type {FastifyRequest} from 'fastify';
import {
  transact,
  withProvider,
  type Author,
  type ProviderWrite,
  type Write,
} from '../db/writes';
import {keyOf, sessionOf} from './access';
import type {Api} from './api';
import {accountDisabled, invalidField, notFound} from './errors';

export const REPLAY_MS = 30 * DAY_MS;

const replayed = new WeakSet<FastifyRequest>();

/** Tells a client that a reply is the stored one, and so may be out of date. */
export function markReplays(api: Api) {
  api.addHook('onSend', (request, reply, _payload, done) => {
    if (replayed.has(request)) {
      reply.header('idempotent-replay', 'true');
    }
    done();
  });
}

function callerOf(request: FastifyRequest): {id: string; author: Author} {
  if (request.session) {
    const {providerId, fullName} = request.session;
    return {id: providerId, author: {by: fullName, byRole: 'provider'}};
  }
  const {id, name} = keyOf(request);
  return {id, author: {by: name, byRole: 'platform'}};
}

function clientIdOf(request: FastifyRequest): string | null {
  const header = request.headers['idempotency-key'];
  if (header !== undefined && !/^[ -~]{1,200}$/.test(String(header))) {
    throw invalidField(
      'Idempotency-Key',
      'bad_key',
      'Use 1 to 200 ASCII characters.',
    );
  }
  return header === undefined ? null : String(header);
}

/** A stored reply is not given to a doctor who has since lost its facility. */
function checkStillVisible(
  {session}: FastifyRequest,
  reply: {facilityId?: string},
) {
  if (
    session &&
    reply.facilityId &&
    !session.facilityIds.includes(reply.facilityId)
  ) {
    throw notFound('record');
  }
}

/**
 * Runs a request's write once for each Idempotency-Key, and answers a repeat
 * with the first reply, less whatever `withoutSecrets` takes out of it.
 */
export function writeOnce<Reply extends object>(
  request: FastifyRequest,
  work: (write: Write) => Promise<Reply>,
  withoutSecrets: (reply: Reply) => Reply = reply => reply,
): Promise<Reply> {
  const {id: callerId, author} = callerOf(request);
  const clientId = clientIdOf(request);
  if (clientId === null) {
    return transact(request.server.services, author, work);
  }
  const requestHash = hash(
    'sha256',
    JSON.stringify([request.method, request.url, request.body ?? {}]),
  );

  async function replayOrRun(
    write: Write,
    id: {callerId: string; clientId: string},
  ) {
    await write.lock(`replay ${id.callerId} ${id.clientId}`);
    const first = await write.db
      .selectFrom('replays')
      .select(['requestHash', 'reply'])
      .where(eb => eb.and(id))
      .where('createdAt', '>=', write.now - REPLAY_MS)
      .executeTakeFirst();
    if (first) {
      if (first.requestHash !== requestHash) {
        throw invalidField(
          'Idempotency-Key',
          'key_reused',
          'This key was used for another request.',
        );
      }
      const reply: Reply = JSON.parse(first.reply);
      checkStillVisible(request, reply);
      replayed.add(request);
      return reply;
    }

    const reply = await work(write);
    const stored = {
      requestHash,
      reply: JSON.stringify(withoutSecrets(reply)),
      createdAt: write.now,
    };
    await write.db
      .insertInto('replays')
      .values({...id, ...stored})
      .onConflict(expired =>
        expired.columns(['callerId', 'clientId']).doUpdateSet(stored),
      )
      .execute();
    return reply;
  }

  return transact(
    request.server.services,
    author,
    write => replayOrRun(write, {callerId, clientId}),
    clientId,
  );
}

/** A platform write under one provider's lock. Check the key's reach first. */
export function writeForProvider<Reply extends object>(
  request: FastifyRequest,
  providerId: string,
  work: (write: ProviderWrite) => Promise<Reply>,
  withoutSecrets?: (reply: Reply) => Reply,
): Promise<Reply> {
  return writeOnce(
    request,
    write => withProvider(write, providerId, work),
    withoutSecrets,
  );
}

/** The signed-in doctor's write, under their lock. */
export function writeAsProvider<Reply extends object>(
  request: FastifyRequest,
  work: (write: ProviderWrite) => Promise<Reply>,
): Promise<Reply> {
  const {providerId} = sessionOf(request);
  return writeForProvider(request, providerId, write => {
    if (write.disabled) {
      throw accountDisabled(providerId);
    }
    return work(write);
  });
}
