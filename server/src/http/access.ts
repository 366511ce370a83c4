import type {FastifyRequest} from 'fastify';
import {sessionOfToken, type Session} from '../accounts/accessTokens';
import {findKey, type PlatformKey} from '../accounts/keys';
import type {Api} from './api';
import {ApiError, forbidden, tooManyRequests, unauthorized} from './errors';

/**
 * Who may call a route. One that does not say is for `staff` under /platform,
 * and for a `provider` anywhere else.
 */
export type Access =
  | 'open'
  /** A doctor's session, even one opened with a temporary password. */
  | 'anySession'
  | 'provider'
  /** Any platform key, the patient app's included. */
  | 'booking'
  | 'staff'
  | 'operator';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    session: Session | null;
    key: PlatformKey | null;
  }
}

const ROLES_ALLOWED: Partial<Record<Access, PlatformKey['role'][]>> = {
  booking: ['booking', 'staff', 'operator'],
  staff: ['staff', 'operator'],
  operator: ['operator'],
};

export function accessOf(url: string, config?: {access?: Access}): Access {
  return (
    config?.access ?? (url.startsWith('/platform/') ? 'staff' : 'provider')
  );
}

export function bearerOf(request: FastifyRequest): string {
  return (
    /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? ''
  );
}

/** Closes every route that is not marked open. */
export function guardRoutes(api: Api, requestsPerMinute: number) {
  api.decorateRequest('session', null);
  api.decorateRequest('key', null);
  const countRequest = api.createRateLimit({
    max: requestsPerMinute,
    timeWindow: '1 minute',
    keyGenerator: request => sessionOf(request).id,
  });

  async function admitKey(
    request: FastifyRequest,
    roles: PlatformKey['role'][],
  ) {
    const key = await findKey(api.services, bearerOf(request));
    if (!key) {
      throw unauthorized('Send a valid platform key as the bearer token.');
    }
    if (!roles.includes(key.role)) {
      throw forbidden(`This needs a key with the role ${roles.join(' or ')}.`);
    }
    request.key = key;
  }

  async function admitSession(request: FastifyRequest, access: Access) {
    request.session = await sessionOfToken(api.services, bearerOf(request));
    if (request.session.temporary && access !== 'anySession') {
      throw new ApiError(403, {
        code: 'password_change_required',
        message: 'Set a new password first.',
      });
    }
    const count = await countRequest(request);
    if (!count.isAllowed && count.isExceeded) {
      throw tooManyRequests(count.ttlInSeconds);
    }
  }

  api.addHook('onRequest', async request => {
    const {url, config} = request.routeOptions;
    const access = url === undefined ? 'open' : accessOf(url, config);
    const roles = ROLES_ALLOWED[access];
    if (roles) {
      await admitKey(request, roles);
    } else if (access !== 'open') {
      await admitSession(request, access);
    }
  });
}

export function sessionOf(request: FastifyRequest): Session {
  if (!request.session) {
    throw unauthorized();
  }
  return request.session;
}

export function keyOf(request: FastifyRequest): PlatformKey {
  if (!request.key) {
    throw unauthorized();
  }
  return request.key;
}
