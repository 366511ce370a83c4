import type {Facility} from '../accounts';
import {
  addDays,
  dateAt,
  dateOfDayNumber,
  dayNumberAt,
  spanOfDates,
  toIso,
} from '../time';
import type {Booking} from './records';

/** Days counted from today, both ends included. */
export interface DayRange {
  first: number;
  last: number;
}

export const TODAY: DayRange = {first: 0, last: 0};
export const UPCOMING: DayRange = {first: 1, last: 60};

type Placed = Pick<Booking, 'facilityId' | 'startAt'>;
type Zoned = Pick<Facility, 'id' | 'timezone'>;

/** Instants on the wire all have one spelling, so they sort as strings. */
function byStart(a: Placed, b: Placed): number {
  return a.startAt < b.startAt ? -1 : Number(a.startAt > b.startAt);
}

/** The bookings on those days, each judged in its own facility's zone, by start. */
export function bookingsOnDays<Item extends Placed>(
  bookings: readonly Item[],
  facilities: readonly Zoned[],
  {first, last}: DayRange,
  now: number,
): Item[] {
  return facilities
    .flatMap(({id, timezone}) => {
      const today = dateAt(now, timezone);
      const span = spanOfDates(
        addDays(today, first),
        addDays(today, last),
        timezone,
      );
      const [from, to] = [toIso(span.start), toIso(span.end)];
      return bookings.filter(
        ({facilityId, startAt}) =>
          facilityId === id && startAt >= from && startAt < to,
      );
    })
    .sort(byStart);
}

/** Groups bookings by their date at their facility, keeping their order within a date. */
export function groupByDate<Item extends Placed>(
  bookings: readonly Item[],
  facilities: readonly Zoned[],
): {date: string; bookings: Item[]}[] {
  const zones = new Map(facilities.map(({id, timezone}) => [id, timezone]));
  const days = new Map<number, Item[]>();
  for (const booking of bookings) {
    const zone = zones.get(booking.facilityId) ?? 'UTC';
    const day = dayNumberAt(Date.parse(booking.startAt), zone);
    const sameDay = days.get(day) ?? [];
    sameDay.push(booking);
    days.set(day, sameDay);
  }
  return [...days]
    .sort(([a], [b]) => a - b)
    .map(([day, sameDay]) => ({date: dateOfDayNumber(day), bookings: sameDay}));
}
