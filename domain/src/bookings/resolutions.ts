import {HOUR_MS} from '../time';
import type {Booking} from './records';
import {isExpected} from './statuses';

export const URGENT_BEFORE_HOURS = 2;

type Resolvable = Pick<Booking, 'status' | 'affectedBy' | 'resolution'>;

/** An emergency affects the visit, and nothing has been settled for it yet. */
export function isUnresolved(booking: Resolvable): boolean {
  return (
    booking.affectedBy !== null &&
    isExpected(booking) &&
    booking.resolution !== 'resolved_rescheduled' &&
    booking.resolution !== 'resolved_cancelled'
  );
}

/** The doctor has proposed a time or asked for a cancellation. */
export function awaitsDecision(booking: Resolvable): boolean {
  return isUnresolved(booking) && booking.resolution !== 'none';
}

export function urgentFrom({startAt}: Pick<Booking, 'startAt'>): number {
  return Date.parse(startAt) - URGENT_BEFORE_HOURS * HOUR_MS;
}

/** Flagged red: still unresolved, with the start close or past. */
export function isUrgent(
  booking: Resolvable & Pick<Booking, 'startAt'>,
  now: number,
): boolean {
  return isUnresolved(booking) && now >= urgentFrom(booking);
}
