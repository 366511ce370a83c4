import {
  DONE,
  changePasswordSchema,
  doneSchema,
  forgotPasswordSchema,
  refreshSchema,
  resetPasswordSchema,
  signInSchema,
  signedInSchema,
  tokensSchema,
} from '@doctor-companion/domain';
import {normalizeIP} from '@fastify/rate-limit';
import {sessionOf} from '../../http/access';
import type {Api} from '../../http/api';
import {loggable} from '../../http/errorReplies';
import {changePassword} from './changePassword';
import type {Post} from './mails';
import {mailResetCode, resetPassword} from './recovery';
import {refresh} from './rotation';
import {signIn} from './signIn';

export function authRoutes(api: Api) {
  const {services} = api;
  const post: Post = mail => {
    services.mailer
      .send(mail)
      .catch(error => api.log.error(loggable(error), 'mail was not sent'));
  };

  api.post(
    '/auth/sign-in',
    {
      config: {access: 'open'},
      schema: {
        summary: 'Open a session',
        body: signInSchema,
        response: {200: signedInSchema},
      },
    },
    // One IPv6 subscriber has a whole /64, which counts as one address.
    request => signIn(services, request.body, normalizeIP(request.ip)),
  );

  api.post(
    '/auth/refresh',
    {
      config: {access: 'open'},
      schema: {
        summary: 'Trade a refresh token for a new pair',
        body: refreshSchema,
        response: {200: tokensSchema},
      },
    },
    request => refresh(services, request.body.refreshToken),
  );

  api.post(
    '/auth/change-password',
    {
      config: {access: 'anySession'},
      schema: {
        summary: 'Set a new password, ending every other session',
        body: changePasswordSchema,
        response: {200: signedInSchema},
      },
    },
    request => changePassword(services, sessionOf(request), request.body, post),
  );

  api.post(
    '/auth/forgot-password',
    {
      config: {access: 'open'},
      schema: {
        summary: 'Mail a reset code. The reply is the same for any identifier',
        body: forgotPasswordSchema,
        response: {202: doneSchema},
      },
    },
    async (request, reply) => {
      await mailResetCode(services, request.body.identifier, post);
      return reply.code(202).send(DONE);
    },
  );

  api.post(
    '/auth/reset-password',
    {
      config: {access: 'open'},
      schema: {
        summary: 'Set a new password with a mailed code, ending every session',
        body: resetPasswordSchema,
        response: {200: doneSchema},
      },
    },
    async request => {
      await resetPassword(services, request.body, post);
      return DONE;
    },
  );
}
