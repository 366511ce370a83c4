import type {ErrorBody, FieldErrors} from '@doctor-companion/domain';

/** A refusal. Thrown inside a write, it also rolls the write back. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly body: ErrorBody,
    readonly headers: Record<string, string> = {},
  ) {
    super(body.message);
  }
}

export function unauthorized(message = 'Sign in again.') {
  return new ApiError(401, {code: 'unauthorized', message});
}

export function forbidden(message: string) {
  return new ApiError(403, {code: 'forbidden', message});
}

export function accountDisabled(providerId: string) {
  return new ApiError(403, {
    code: 'account_disabled',
    message: 'Your facility has not authorized this account.',
    providerId,
  });
}

/** Also the reply for a record that is someone else's. */
export function notFound(what: string) {
  return new ApiError(404, {
    code: 'not_found',
    message: `There is no such ${what}.`,
  });
}

export function found<Row>(row: Row | undefined, what: string): Row {
  if (row === undefined) {
    throw notFound(what);
  }
  return row;
}

export function conflict(message: string, current: unknown) {
  return new ApiError(409, {code: 'conflict', message, current});
}

export function invalid(fields: FieldErrors) {
  return new ApiError(422, {
    code: 'validation_failed',
    message: Object.entries(fields)
      .map(([name, error]) => `${name}: ${error.message}`)
      .join(' '),
    fields,
  });
}

export function invalidField(name: string, code: string, message: string) {
  return invalid({[name]: {code, message}});
}

export function tooManyRequests(waitSeconds: number) {
  return new ApiError(
    429,
    {code: 'too_many_requests', message: `Try again in ${waitSeconds} s.`},
    {'retry-after': String(waitSeconds)},
  );
}

export function internalError() {
  return new ApiError(500, {
    code: 'internal_error',
    message: 'The server failed. Try again.',
  });
}
