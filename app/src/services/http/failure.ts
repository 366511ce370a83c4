import type {ErrorBody} from '@doctor-companion/domain';

/**
 * - `refused`: our server said no, and `body` says why.
 * - `fault`: a 5xx. The request may or may not have been applied.
 * - `offline`: no reply, or one that is not ours, such as a Wi-Fi portal's.
 */
export type FailureKind = 'refused' | 'fault' | 'offline';

export class RequestFailure extends Error {
  constructor(
    readonly kind: FailureKind,
    readonly status = 0,
    readonly body?: ErrorBody,
    readonly retryAfterSeconds = 0,
  ) {
    super(body?.message ?? kind);
  }
}

/** Our server's refusal, if that is what was thrown. */
export function refusalOf(error: unknown): RequestFailure | undefined {
  return error instanceof RequestFailure && error.kind === 'refused'
    ? error
    : undefined;
}
