import {
  idParamsSchema,
  messageSchema,
  newMessageSchema,
  newThreadSchema,
  pageOf,
  pageQuerySchema,
  threadSchema,
} from '@doctor-companion/domain';
import {sessionOf} from '../http/access';
import type {Api} from '../http/api';
import {writeAsProvider} from '../http/writes';
import {markThreadRead, sendMessage, startThread} from './conversation';
import {listMessages, listThreads, ownThread} from './queries';

export function messageRoutes(api: Api) {
  api.get(
    '/threads',
    {
      schema: {
        summary: 'Threads, the latest message first',
        querystring: pageQuerySchema,
        response: {200: pageOf(threadSchema)},
      },
    },
    request => listThreads(api.db, sessionOf(request), request.query),
  );

  api.post(
    '/threads',
    {
      schema: {
        summary: "Start a thread with a facility's administration",
        body: newThreadSchema,
        response: {200: threadSchema},
      },
    },
    request =>
      writeAsProvider(request, write => startThread(write, request.body)),
  );

  api.get(
    '/threads/:id/messages',
    {
      schema: {
        summary: "A thread's messages, newest first",
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: {200: pageOf(messageSchema)},
      },
    },
    async request => {
      const thread = await ownThread(
        api.db,
        sessionOf(request),
        request.params.id,
      );
      return listMessages(api.db, thread, request.query);
    },
  );

  api.post(
    '/threads/:id/messages',
    {
      schema: {
        summary: 'Send a message',
        params: idParamsSchema,
        body: newMessageSchema,
        response: {200: messageSchema},
      },
    },
    request =>
      writeAsProvider(request, write =>
        sendMessage(write, request.params.id, request.body.text),
      ),
  );

  api.post(
    '/threads/:id/read',
    {
      schema: {
        summary: 'Mark a thread and its notifications read',
        params: idParamsSchema,
        response: {200: threadSchema},
      },
    },
    request =>
      writeAsProvider(request, write =>
        markThreadRead(write, request.params.id),
      ),
  );
}
