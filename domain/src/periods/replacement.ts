import {isExpected, type Booking} from '../bookings';
import {
  dateOfDayNumber,
  intersects,
  intervalOf,
  spanOfDates,
  type Interval,
} from '../time';
import type {PeriodFields, ZonedPeriod} from './records';
import {lastDateOf, lastDayOf, workingDaysOf, type Schedule} from './slots';

type Visit = Pick<Booking, 'facilityId' | 'status' | 'startAt' | 'endAt'>;

/** What approving a replacement would take away. */
export interface Impact<Kept extends Visit> {
  /** Working days of the old period that the new one does not work. */
  droppedDates: string[];
  /** Visits still to come that would lie outside approved hours. They stay booked. */
  bookingsOutside: Kept[];
}

export function spanOf(schedule: Schedule): Interval {
  return spanOfDates(
    schedule.startDate,
    lastDateOf(schedule),
    schedule.timezone,
  );
}

/** Back-to-back windows, of one period or of several, count as one. */
function covers(windowsInOrder: Interval[], visit: Interval): boolean {
  let reached = visit.start;
  for (const window of windowsInOrder) {
    if (window.start <= reached) {
      reached = Math.max(reached, window.end);
    }
  }
  return reached >= visit.end;
}

export function impactOf<Kept extends Visit>(
  replacement: PeriodFields,
  replaced: ZonedPeriod,
  around: {
    now: number;
    periods: readonly ZonedPeriod[];
    bookings: readonly Kept[];
  },
): Impact<Kept> {
  const {timezone, facilityId} = replaced;
  const span = spanOf(replaced);
  const cut = spanOf({...replacement, timezone}).start;
  const oldDays = workingDaysOf(replaced);
  const lostDays = oldDays.filter(day => day.start >= cut);
  const newDays = workingDaysOf({...replacement, timezone}, span);
  const otherDays = around.periods
    .filter(
      period =>
        period.status === 'approved' &&
        period.facilityId === facilityId &&
        period.id !== replaced.id,
    )
    .flatMap(period => workingDaysOf(period, span));
  const hoursAfter = [
    ...oldDays.filter(day => day.start < cut),
    ...newDays,
    ...otherDays,
  ].sort((a, b) => a.start - b.start);
  const stillWorked = new Set(newDays.map(day => day.dayNumber));

  return {
    droppedDates: lostDays
      .filter(day => !stillWorked.has(day.dayNumber))
      .map(day => dateOfDayNumber(day.dayNumber)),
    bookingsOutside: around.bookings.filter(booking => {
      const visit = intervalOf(booking);
      return (
        booking.facilityId === facilityId &&
        isExpected(booking) &&
        visit.end > around.now &&
        lostDays.some(day => intersects(day, visit)) &&
        !covers(hoursAfter, visit)
      );
    }),
  };
}

export type PeriodAspect = 'dates' | 'weekdays' | 'hours' | 'slotMinutes';

/** The aspects in which a replacement differs. A later start is not a change. */
export function changedAspects(
  replacement: PeriodFields,
  replaced: ZonedPeriod,
): PeriodAspect[] {
  const differs: Record<PeriodAspect, boolean> = {
    dates:
      replacement.startDate < replaced.startDate ||
      lastDayOf(replacement) !== lastDayOf(replaced),
    weekdays: replacement.weekdays.join() !== replaced.weekdays.join(),
    hours:
      replacement.dailyStart !== replaced.dailyStart ||
      replacement.dailyEnd !== replaced.dailyEnd,
    slotMinutes: replacement.slotMinutes !== replaced.slotMinutes,
  };
  const aspects = ['dates', 'weekdays', 'hours', 'slotMinutes'] as const;
  return aspects.filter(aspect => differs[aspect]);
}
