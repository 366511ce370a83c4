import {
  DONE,
  deviceSessionSchema,
  doneSchema,
  idParamsSchema,
  pageOf,
  pageQuerySchema,
  toIso,
} from '@doctor-companion/domain';
import {audit} from '../../audit/record';
import {readPage} from '../../db/pages';
import {transact, withProvider} from '../../db/writes';
import {sessionOf} from '../../http/access';
import type {Api} from '../../http/api';
import {notFound} from '../../http/errors';
import type {Session} from '../accessTokens';
import {asAuthor} from '../credentials';
import {endSessions, selectLiveSessions} from '../sessions';

export function sessionRoutes(api: Api) {
  const end = (caller: Session, id: string) =>
    transact(api.services, asAuthor(caller), outer =>
      withProvider(outer, caller.providerId, async write => {
        if ((await endSessions(write, {only: id})) === 0) {
          throw notFound('session');
        }
        await audit(write, {
          action: id === caller.id ? 'signed_out' : 'session_ended',
          providerId: caller.providerId,
        });
        return DONE;
      }),
    );

  api.post(
    '/auth/sign-out',
    {
      config: {access: 'anySession'},
      schema: {summary: 'End this session', response: {200: doneSchema}},
    },
    request => end(sessionOf(request), sessionOf(request).id),
  );

  api.get(
    '/auth/sessions',
    {
      schema: {
        summary: 'The signed-in devices, last used first',
        querystring: pageQuerySchema,
        response: {200: pageOf(deviceSessionSchema)},
      },
    },
    request => {
      const {id, providerId} = sessionOf(request);
      return readPage(
        selectLiveSessions(api.db, providerId, api.services.clock.now()),
        {column: 'lastUsedAt', type: 'number', direction: 'desc'},
        request.query,
        row => ({
          id: row.id,
          deviceName: row.deviceName,
          createdAt: toIso(row.createdAt),
          lastUsedAt: toIso(row.lastUsedAt),
          current: row.id === id,
        }),
      );
    },
  );

  api.delete(
    '/auth/sessions/:id',
    {
      schema: {
        summary: 'Sign one device out',
        params: idParamsSchema,
        response: {200: doneSchema},
      },
    },
    request => end(sessionOf(request), request.params.id),
  );
}
