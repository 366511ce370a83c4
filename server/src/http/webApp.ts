import helmet from '@fastify/helmet';
import serveFiles from '@fastify/static';
import type {Api} from './api';

/** Serves the app's browser build at /app. */
export async function serveWebApp(api: Api, directory: string) {
  await api.register(async pages => {
    pages.addHook('onRoute', route => {
      route.config = {...route.config, access: 'open'};
    });
    await pages.register(helmet, {
      // TLS is the proxy's business, and the demo has none.
      strictTransportSecurity: false,
      contentSecurityPolicy: {directives: {upgradeInsecureRequests: null}},
    });
    await pages.register(serveFiles, {
      root: directory,
      prefix: '/app',
      redirect: true,
    });
    pages.get('/', {schema: {hide: true}}, (_request, reply) =>
      reply.redirect('/app/'),
    );
  });
}
