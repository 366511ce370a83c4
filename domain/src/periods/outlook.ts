import {
  addDays,
  dateAt,
  dayNumberAt,
  dayNumberOf,
  instantAt,
  weekdayOf,
} from '../time';
import {isBlocking} from './overlap';
import type {ZonedPeriod} from './records';
import {lastDateOf, lastDayOf, type Schedule} from './slots';

export const RUNNING_OUT_DAYS = 14;

/** No date of it is left: all have gone by, or it was ended before it began. */
export function isOver(schedule: Schedule, now: number): boolean {
  const first = Math.max(
    dayNumberOf(schedule.startDate),
    dayNumberAt(now, schedule.timezone),
  );
  return lastDayOf(schedule) < first;
}

export interface RunningOut {
  /** The facility's last approved period. */
  period: ZonedPeriod;
  /** Later hours there already await approval. */
  followedByPending: boolean;
}

/** The facilities whose approved hours end within the next 14 days. */
export function runningOut(
  periods: readonly ZonedPeriod[],
  now: number,
): RunningOut[] {
  const current = periods.filter(period => !isOver(period, now));
  const lastAt = new Map<string, ZonedPeriod>();
  for (const period of current.filter(({status}) => status === 'approved')) {
    const last = lastAt.get(period.facilityId);
    if (!last || lastDayOf(period) > lastDayOf(last)) {
      lastAt.set(period.facilityId, period);
    }
  }
  return [...lastAt.values()]
    .filter(
      period =>
        lastDateOf(period) <=
        addDays(dateAt(now, period.timezone), RUNNING_OUT_DAYS),
    )
    .map(period => ({
      period,
      followedByPending: current.some(
        next =>
          next.status === 'pending' &&
          next.facilityId === period.facilityId &&
          lastDayOf(next) > lastDayOf(period),
      ),
    }));
}

export function mondayOf(date: string): string {
  return addDays(date, 1 - weekdayOf(date));
}

export function worksOn(
  hours: Omit<Schedule, 'timezone'>,
  date: string,
): boolean {
  return (
    date >= hours.startDate &&
    date <= lastDateOf(hours) &&
    hours.weekdays.includes(weekdayOf(date))
  );
}

/** A week's pending and approved hours, each on its own facility's date. */
export function weekOf(monday: string, periods: readonly ZonedPeriod[]) {
  return [0, 1, 2, 3, 4, 5, 6].map(offset => {
    const date = addDays(monday, offset);
    const opening = (period: ZonedPeriod) =>
      instantAt(date, period.dailyStart, period.timezone);
    return {
      date,
      periods: periods
        .filter(period => isBlocking(period) && worksOn(period, date))
        .sort((a, b) => opening(a) - opening(b)),
    };
  });
}
