import compress from '@fastify/compress';
import rateLimit from '@fastify/rate-limit';
import websocket from '@fastify/websocket';
import fastify, {LogController, type FastifyServerOptions} from 'fastify';
import type {ZodTypeProvider} from 'fastify-type-provider-zod';
import {AREAS} from '../areas';
import type {Services} from '../services';
import {guardRoutes} from './access';
import type {Api} from './api';
import {replyWithError} from './errorReplies';
import {notFound} from './errors';
import {healthRoute} from './health';
import {MAX_LIVE_MESSAGE_BYTES, liveRoute} from './live';
import {describeRoutes} from './openapi';
import {serializeReplies, validateRequests} from './schemas';
import {serveWebApp} from './webApp';
import {markReplays} from './writes';

const MAX_BODY_BYTES = 64 * 1024;
/** How long a client may take to send its request. */
const REQUEST_TIMEOUT_MS = 30_000;

export interface AppOptions extends Pick<
  FastifyServerOptions,
  'logger' | 'trustProxy'
> {
  requestsPerMinute: number;
  /** Where the browser build is, if it is to be offered. */
  webAppDirectory?: string;
  /** Fails any reply that differs from its schema. */
  exactReplies?: boolean;
  /** Adds hooks that run before authentication, and routes of their own. */
  extend?(api: Api): void;
}

/** The whole service, not yet listening. */
export async function buildApp(
  services: Services,
  options: AppOptions,
): Promise<Api> {
  const api = fastify({
    logger: options.logger,
    trustProxy: options.trustProxy,
    bodyLimit: MAX_BODY_BYTES,
    // Node enforces the time-out only if it is given when the server is made.
    http: {
      requestTimeout: REQUEST_TIMEOUT_MS,
      connectionsCheckingInterval: 5000,
    },
    requestTimeout: REQUEST_TIMEOUT_MS,
    // A request that is already on its way at shutdown is served too.
    return503OnClosing: false,
    // The stock lines quote URLs. Ours names the route, and nothing a user sent.
    logController: new LogController({disableRequestLogging: true}),
    frameworkErrors: replyWithError,
  }).withTypeProvider<ZodTypeProvider>();

  api.decorate('services', services);
  api.decorate('db', {getter: () => services.database.db});
  api.setErrorHandler(replyWithError);
  api.setNotFoundHandler(() => {
    throw notFound('route');
  });
  validateRequests(api);
  serializeReplies(api, options.exactReplies ?? false);
  markReplays(api);

  api.addHook('onRequest', (_request, reply, done) => {
    reply.headers({
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
      date: new Date(services.clock.now()).toUTCString(),
    });
    done();
  });
  api.addHook('onResponse', (request, reply, done) => {
    const route = `${request.method} ${request.routeOptions.url}`;
    request.log.info({
      route,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
    });
    done();
  });

  await api.register(websocket, {
    options: {maxPayload: MAX_LIVE_MESSAGE_BYTES},
  });
  await api.register(compress, {
    encodings: ['gzip'],
    threshold: 4096,
    globalDecompression: false,
  });
  await api.register(rateLimit, {global: false});
  options.extend?.(api);
  guardRoutes(api, options.requestsPerMinute);
  await describeRoutes(api);

  for (const addRoutes of [healthRoute, liveRoute, ...AREAS]) {
    addRoutes(api);
  }
  if (options.webAppDirectory) {
    await serveWebApp(api, options.webAppDirectory);
  }
  return api;
}
