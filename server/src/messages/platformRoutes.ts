import {
  idParamsSchema,
  messageSchema,
  newMessageSchema,
  pageOf,
  pageQuerySchema,
  platformThreadSchema,
} from '@doctor-companion/domain';
import {keyOf} from '../http/access';
import type {Api} from '../http/api';
import {writeForProvider} from '../http/writes';
import {answerThread} from './conversation';
import {
  facilityThread,
  listFacilityThreads,
  listMessages,
  toPlatformThread,
} from './queries';

export function platformMessageRoutes(api: Api) {
  api.get(
    '/platform/threads',
    {
      schema: {
        summary: "Doctors' threads, the latest message first",
        querystring: pageQuerySchema,
        response: {200: pageOf(platformThreadSchema)},
      },
    },
    request => listFacilityThreads(api.db, keyOf(request), request.query),
  );

  api.get(
    '/platform/threads/:id',
    {
      schema: {
        summary: 'One thread',
        params: idParamsSchema,
        response: {200: platformThreadSchema},
      },
    },
    async request =>
      toPlatformThread(
        await facilityThread(api.db, keyOf(request), request.params.id),
      ),
  );

  api.get(
    '/platform/threads/:id/messages',
    {
      schema: {
        summary: "A thread's messages, newest first",
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: {200: pageOf(messageSchema)},
      },
    },
    async request => {
      const thread = await facilityThread(
        api.db,
        keyOf(request),
        request.params.id,
      );
      return listMessages(api.db, thread, request.query);
    },
  );

  api.post(
    '/platform/threads/:id/messages',
    {
      schema: {
        summary: 'Answer a thread',
        params: idParamsSchema,
        body: newMessageSchema,
        response: {200: messageSchema},
      },
    },
    async request => {
      const key = keyOf(request);
      const {id, providerId} = await facilityThread(
        api.db,
        key,
        request.params.id,
      );
      return writeForProvider(request, providerId, write =>
        answerThread(write, key, id, request.body.text),
      );
    },
  );
}
