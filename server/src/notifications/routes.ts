import {
  deviceRegistrationSchema,
  deviceTokenSchema,
  idParamsSchema,
  inboxPageSchema,
  notificationSchema,
  pageQuerySchema,
} from '@doctor-companion/domain';
import {sessionOf} from '../http/access';
import type {Api} from '../http/api';
import {writeAsProvider} from '../http/writes';
import {registerDeviceToken} from './deviceTokens';
import {listNotifications, markNotificationRead} from './inbox';

export function notificationRoutes(api: Api) {
  api.get(
    '/notifications',
    {
      schema: {
        summary: 'The inbox, newest first',
        querystring: pageQuerySchema,
        response: {200: inboxPageSchema},
      },
    },
    request => listNotifications(api.db, sessionOf(request), request.query),
  );

  api.post(
    '/notifications/:id/read',
    {
      schema: {
        summary: 'Mark a notification read',
        params: idParamsSchema,
        response: {200: notificationSchema},
      },
    },
    request =>
      writeAsProvider(request, write =>
        markNotificationRead(write, request.params.id),
      ),
  );

  api.put(
    '/device-token',
    {
      schema: {
        summary: "Register this session's push token",
        body: deviceRegistrationSchema,
        response: {200: deviceTokenSchema},
      },
    },
    request =>
      writeAsProvider(request, write =>
        registerDeviceToken(write, sessionOf(request).id, request.body),
      ),
  );
}
