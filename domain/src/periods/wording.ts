import {formatDateRange, formatWeekday, dateOfDayNumber} from '../time';
import {lastDayOf, type Hours} from './slots';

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
  const lastDate = dateOfDayNumber(lastDayOf(hours));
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
