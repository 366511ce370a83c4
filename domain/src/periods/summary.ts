import {LIVE_STATUSES, type Booking} from '../bookings';
import {
  MINUTE_MS,
  dateOfDayNumber,
  intervalOf,
  minutesOf,
  timeAt,
  timeOfMinutes,
  withoutBusy,
} from '../time';
import {countSlotsIn, slotsOf, workingDaysOf, type Schedule} from './slots';
import {hasUsableRange} from './validation';

/** What a period's hours produce. */
export interface Summary {
  days: number;
  slots: number;
  /** These three describe a day on which the clocks do not change. */
  slotsPerDay: number;
  lastSlotAt: string;
  leftoverMinutes: number;
  /** The working days whose hours a clock change alters. */
  clockChanges: {date: string; slots: number}[];
}

/** Undefined when the range or the hours are not usable, as a draft's may be. */
export function summaryOf(schedule: Schedule): Summary | undefined {
  const {dailyStart, slotMinutes, timezone} = schedule;
  const opens = minutesOf(dailyStart);
  const minutes = minutesOf(schedule.dailyEnd) - opens;
  if (!hasUsableRange(schedule) || minutes < slotMinutes) {
    return undefined;
  }
  const days = workingDaysOf(schedule);
  const slotsPerDay = Math.floor(minutes / slotMinutes);
  return {
    days: days.length,
    slots: days.reduce((sum, day) => sum + countSlotsIn(day, schedule), 0),
    slotsPerDay,
    lastSlotAt: timeOfMinutes(opens + (slotsPerDay - 1) * slotMinutes),
    leftoverMinutes: minutes % slotMinutes,
    clockChanges: days
      .filter(
        day =>
          day.end - day.start !== minutes * MINUTE_MS ||
          timeAt(day.start, timezone) !== dailyStart,
      )
      .map(day => ({
        date: dateOfDayNumber(day.dayNumber),
        slots: countSlotsIn(day, schedule),
      })),
  };
}

/** How many of an approved period's slots a live booking at its facility takes. */
export function countBookedSlots(
  period: Schedule & {facilityId: string},
  bookings: readonly Booking[],
): number {
  const busy = bookings
    .filter(
      ({facilityId, status}) =>
        facilityId === period.facilityId && LIVE_STATUSES.includes(status),
    )
    .map(intervalOf);
  const slots = slotsOf(period);
  return slots.length - withoutBusy(slots, busy).length;
}
