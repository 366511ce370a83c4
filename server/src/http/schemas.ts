import {isDeepStrictEqual} from 'node:util';
import {fieldErrorsOf} from '@doctor-companion/domain';
import type {z} from 'zod';
import type {Api} from './api';
import {invalid, notFound} from './errors';

const sayRequired: z.core.$ZodErrorMap = issue =>
  issue.input === undefined ? 'This is required.' : undefined;

/** Checks each request against its route's zod schemas. */
export function validateRequests(api: Api) {
  api.setValidatorCompiler<z.ZodType>(({schema, httpPart}) => data => {
    const result = schema.safeParse(data ?? {}, {error: sayRequired});
    if (result.success) {
      return {value: result.data};
    }
    return {
      error:
        httpPart === 'params'
          ? notFound('record')
          : invalid(fieldErrorsOf(result.error)),
    };
  });

  // Many clients name JSON as the type of a POST that has no body.
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.removeAllContentTypeParsers();
  api.addContentTypeParser<string>(
    'application/json',
    {parseAs: 'string'},
    (request, body, done) =>
      body === '' ? done(null, {}) : parseJson(request, body, done),
  );
}

/**
 * Replies are built field by field, so they are sent as they are. Tests set
 * `exactly`, which fails a reply with a field that its schema does not have.
 */
export function serializeReplies(api: Api, exactly: boolean) {
  api.setSerializerCompiler<z.ZodType>(({schema, url}) => data => {
    const json = JSON.stringify(data);
    if (exactly) {
      const allowed = JSON.stringify(schema.parse(data));
      if (!isDeepStrictEqual(JSON.parse(json), JSON.parse(allowed))) {
        throw new Error(`The reply of ${url} differs from its schema.`);
      }
    }
    return json;
  });
}
