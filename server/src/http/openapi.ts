import {errorBodySchema} from '@doctor-companion/domain';
import swagger from '@fastify/swagger';
import {
  jsonSchemaTransform,
  jsonSchemaTransformObject,
} from 'fastify-type-provider-zod';
import {version} from '../../../package.json';
import {accessOf} from './access';
import type {Api} from './api';
import {docsPage, type ApiDocument} from './docsPage';

/** Describes every route added after it, from the route's own schemas. */
export async function describeRoutes(api: Api) {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Doctor Companion', version},
      components: {securitySchemes: {bearer: {type: 'http', scheme: 'bearer'}}},
    },
    transform(route) {
      const access = accessOf(route.url, route.route.config);
      const schema = {
        ...route.schema,
        'x-access': access,
        security: access === 'open' ? [] : [{bearer: []}],
        response: {...Object(route.schema?.response), default: errorBodySchema},
      };
      return jsonSchemaTransform({...route, schema});
    },
    transformObject: jsonSchemaTransformObject,
  });

  api.get(
    '/openapi.json',
    {config: {access: 'open'}, schema: {hide: true}},
    async () => api.swagger(),
  );
  api.get(
    '/docs',
    {config: {access: 'open'}, schema: {hide: true}},
    (_request, reply) =>
      reply
        .type('text/html; charset=utf-8')
        .header(
          'content-security-policy',
          "default-src 'none'; style-src 'unsafe-inline'",
        )
        .send(docsPage(api.swagger() as unknown as ApiDocument)),
  );
}
