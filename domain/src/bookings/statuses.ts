import {MINUTE_MS} from '../time';
import type {Booking, BookingStatus, ProviderStatus} from './records';

export const NO_SHOW_AFTER_MINUTES = 15;

/** The patient is still to come. */
export const EXPECTED_STATUSES: readonly BookingStatus[] = [
  'booked',
  'confirmed',
];

/** A booking with one of these takes up the doctor's time. */
export const LIVE_STATUSES: readonly BookingStatus[] = [
  ...EXPECTED_STATUSES,
  'arrived',
  'completed',
];

const REACHED_FROM: Record<BookingStatus, readonly BookingStatus[]> = {
  booked: [],
  confirmed: ['booked'],
  arrived: EXPECTED_STATUSES,
  completed: ['arrived'],
  no_show: EXPECTED_STATUSES,
  cancelled: EXPECTED_STATUSES,
};

export function isExpected({status}: Pick<Booking, 'status'>): boolean {
  return EXPECTED_STATUSES.includes(status);
}

export function canChangeStatus(
  from: BookingStatus,
  to: BookingStatus,
): boolean {
  return REACHED_FROM[to].includes(from);
}

/** The first instant at which the patient may be marked a no-show. */
export function noShowFrom({startAt}: Pick<Booking, 'startAt'>): number {
  return Date.parse(startAt) + NO_SHOW_AFTER_MINUTES * MINUTE_MS;
}

/** Whether the doctor may set this status now. */
export function canMark(
  booking: Pick<Booking, 'status' | 'startAt'>,
  status: ProviderStatus,
  now: number,
): boolean {
  return (
    canChangeStatus(booking.status, status) &&
    (status !== 'no_show' || now >= noShowFrom(booking))
  );
}
