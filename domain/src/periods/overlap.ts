import {
  DAY_MS,
  dayNumberOf,
  intersects,
  weekdayOfDayNumber,
  type Interval,
} from '../time';
import type {Period, ZonedPeriod} from './records';
import {
  lastDayOf,
  workingDaysOf,
  type Schedule,
  type WorkingDay,
} from './slots';

/** Clocks are at most 26 hours apart, so dates this far apart never meet. */
const ZONE_SPREAD_DAYS = 2;

/** One of our working days, and the other period's window that meets it. */
export interface Meeting {
  ours: WorkingDay;
  theirs: Interval;
}

export interface Clash {
  other: ZonedPeriod;
  /** In order. In one zone it may be empty, as the test there is by weekday. */
  meetings: Meeting[];
}

export function isBlocking({status}: Pick<Period, 'status'>): boolean {
  return status === 'pending' || status === 'approved';
}

/** The days that both periods cover, after widening the other by `margin` days. */
function sharedDays(ours: Schedule, theirs: Schedule, margin: number) {
  const theirFirst = dayNumberOf(theirs.startDate);
  const theirLast = lastDayOf(theirs);
  const first = Math.max(dayNumberOf(ours.startDate), theirFirst - margin);
  const last = Math.min(lastDayOf(ours), theirLast + margin);
  return theirFirst <= theirLast && first <= last ? {first, last} : undefined;
}

/** Only the dates around those shared are expanded, however long either is. */
function meetingsOf(ours: Schedule, theirs: Schedule): Meeting[] {
  const shared = sharedDays(ours, theirs, ZONE_SPREAD_DAYS);
  if (!shared) {
    return [];
  }
  const near = {
    start: (shared.first - ZONE_SPREAD_DAYS - 1) * DAY_MS,
    end: (shared.last + ZONE_SPREAD_DAYS + 2) * DAY_MS,
  };
  const windows = workingDaysOf(theirs, near).filter(isOpen);
  const meetings: Meeting[] = [];
  let next = 0;
  for (const day of workingDaysOf(ours, near).filter(isOpen)) {
    while ((windows[next]?.end ?? Infinity) <= day.start) {
      next++;
    }
    for (let index = next; ; index++) {
      const window = windows[index];
      if (!window || !intersects(day, window)) {
        break;
      }
      meetings.push({ours: day, theirs: window});
    }
  }
  return meetings;
}

/** A skipped hour can swallow a whole window. */
function isOpen(window: Interval): boolean {
  return window.start < window.end;
}

/** The dates intersect, they share a weekday, and the windows intersect. */
function overlapsOnOneClock(ours: Schedule, theirs: Schedule): boolean {
  return (
    ours.dailyStart < theirs.dailyEnd &&
    theirs.dailyStart < ours.dailyEnd &&
    ours.weekdays.some(weekday => theirs.weekdays.includes(weekday)) &&
    sharedDays(ours, theirs, 0) !== undefined
  );
}

/** The periods that `ours` overlaps. Across zones, real instants are compared. */
export function clashesOf(
  ours: Schedule,
  others: readonly ZonedPeriod[],
): Clash[] {
  if (ours.dailyStart >= ours.dailyEnd) {
    return [];
  }
  return others.filter(isBlocking).flatMap(other => {
    if (other.timezone === ours.timezone) {
      return overlapsOnOneClock(ours, other)
        ? [{other, meetings: meetingsOf(ours, other)}]
        : [];
    }
    const meetings = meetingsOf(ours, other);
    return meetings.length > 0 ? [{other, meetings}] : [];
  });
}

/** The weekdays of ours on which the clash falls. */
export function clashingWeekdays(ours: Schedule, clash: Clash): number[] {
  return ours.weekdays.filter(weekday =>
    clash.other.timezone === ours.timezone
      ? clash.other.weekdays.includes(weekday)
      : clash.meetings.some(
          meeting => weekdayOfDayNumber(meeting.ours.dayNumber) === weekday,
        ),
  );
}
