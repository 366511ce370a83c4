import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import {ApiError, internalError} from './errors';

const CODES: Record<number, string> = {
  413: 'too_large',
  415: 'unsupported_media_type',
};

function toApiError(error: FastifyError | ApiError): ApiError | undefined {
  if (error instanceof ApiError) {
    return error;
  }
  const status = error.statusCode ?? 500;
  return status < 500
    ? new ApiError(status, {
        code: CODES[status] ?? 'bad_request',
        message: error.message,
      })
    : undefined;
}

/** What may be logged of a fault. A driver's other fields can quote a row. */
export function loggable(error: unknown) {
  return {fault: error instanceof Error ? error.stack : String(error)};
}

/** Gives every failure the one error shape. */
export function replyWithError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
) {
  const refusal = toApiError(error);
  if (refusal) {
    return reply
      .code(refusal.status)
      .headers(refusal.headers)
      .send(refusal.body);
  }
  request.log.error(loggable(error), 'request failed');
  return reply.code(500).send(internalError().body);
}
