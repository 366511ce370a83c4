import {
  formatDateRange,
  formatMoment,
  formatWeekday,
  timeAt,
  type Interval,
} from '../time';
import type {Clash} from './overlap';
import {lastDateOf, type Hours, type Schedule} from './slots';

/** "Mon", "Mon, Wed", or a run of three or more as "Mon–Fri". */
export function formatWeekdays(weekdays: readonly number[]): string {
  const name = (weekday: number) => formatWeekday(weekday, 'short');
  const has = (weekday: number) => weekdays.includes(weekday);
  const parts: string[] = [];
  for (let first = 1; first <= 7; first++) {
    if (has(first)) {
      let last = first;
      while (has(last + 1)) {
        last++;
      }
      const isRun = last - first >= 2;
      parts.push(isRun ? `${name(first)}–${name(last)}` : name(first));
      first = isRun ? last : first;
    }
  }
  return parts.join(', ');
}

export function formatWindow(hours: Pick<Hours, 'dailyStart' | 'dailyEnd'>) {
  return `${hours.dailyStart}–${hours.dailyEnd}`;
}

/** The dates in force, or the planned ones if it was ended before it began. */
export function formatDatesOf(hours: Hours): string {
  const lastDate = lastDateOf(hours);
  return formatDateRange(
    hours.startDate,
    lastDate < hours.startDate ? hours.endDate : lastDate,
  );
}

/** "Mon 09:00–12:00, 1–30 Jun 2027". */
export function formatHours(hours: Hours): string {
  const weekly = `${formatWeekdays(hours.weekdays)} ${formatWindow(hours)}`;
  return `${weekly}, ${formatDatesOf(hours)}`;
}

/** "Mon 15 Mar, 11:00–14:00 in Europe/London". */
function formatOnClock({start, end}: Interval, timezone: string): string {
  const until = timeAt(end, timezone).replace('00:00', '24:00');
  return `${formatMoment(start, timezone)}–${until} in ${timezone}`;
}

/** Names the other period and, when the zones differ, both clocks. */
export function formatClash(ours: Schedule, {other, meetings}: Clash): string {
  const named = `Overlaps your ${other.status} period at ${other.facilityName}: ${formatHours(other)}.`;
  const [first] = meetings;
  if (!first || other.timezone === ours.timezone) {
    return named;
  }
  const shared = {
    start: Math.max(first.ours.start, first.theirs.start),
    end: Math.min(first.ours.end, first.theirs.end),
  };
  return `${named} They first meet on ${formatOnClock(shared, ours.timezone)}, which is ${formatOnClock(shared, other.timezone)}.`;
}
