import {DAY_MS, type Interval} from '../time';
import type {FieldErrors} from '../wire';
import type {Unavailability} from './records';

export const MAX_EMERGENCY_DAYS = 14;

/** The errors on `startAt` and `endAt`; empty when the window may be activated. */
export function emergencyWindowErrors(
  {start, end}: Interval,
  now: number,
): FieldErrors {
  const errors: FieldErrors = {};
  if (start < now - DAY_MS) {
    errors.startAt = {
      code: 'too_early',
      message: 'The start can be at most a day ago.',
    };
  }
  if (end <= start) {
    errors.endAt = {
      code: 'end_before_start',
      message: 'The end must be after the start.',
    };
  } else if (end <= now) {
    errors.endAt = {code: 'in_past', message: 'The end must be in the future.'};
  } else if (end - start > MAX_EMERGENCY_DAYS * DAY_MS) {
    errors.endAt = {
      code: 'too_long',
      message: `The end can be at most ${MAX_EMERGENCY_DAYS} days after the start.`,
    };
  }
  return errors;
}

/**
 * A record is active from its creation, even with a later start. Its end is
 * tested here, since a copy read earlier still says `active` once it expires.
 */
export function isActiveAt(
  record: Pick<Unavailability, 'status' | 'endAt'>,
  now: number,
): boolean {
  return record.status === 'active' && now < Date.parse(record.endAt);
}
