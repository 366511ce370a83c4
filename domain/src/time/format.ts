import moment from 'moment-timezone';
import {dateAt, timeAt} from './zones';

const DATE_PATTERNS = {
  short: 'D MMM',
  withYear: 'D MMM YYYY',
  withWeekday: 'ddd D MMM',
  long: 'dddd D MMMM',
  month: 'MMMM YYYY',
};

export type DateStyle = keyof typeof DATE_PATTERNS;

export function formatDate(date: string, style: DateStyle): string {
  return moment.utc(date).format(DATE_PATTERNS[style]);
}

/** "1–30 Jun 2027", "7 Jun – 2 Jul 2027", or with both years. */
export function formatDateRange(firstDate: string, lastDate: string): string {
  const last = formatDate(lastDate, 'withYear');
  if (firstDate === lastDate) {
    return last;
  }
  if (firstDate.slice(0, 7) === lastDate.slice(0, 7)) {
    return `${Number(firstDate.slice(8))}–${last}`;
  }
  const sameYear = firstDate.slice(0, 4) === lastDate.slice(0, 4);
  return `${formatDate(firstDate, sameYear ? 'short' : 'withYear')} – ${last}`;
}

/** "Mon 7 Jun, 09:00". */
export function formatMoment(instant: number, timezone: string): string {
  const date = formatDate(dateAt(instant, timezone), 'withWeekday');
  return `${date}, ${timeAt(instant, timezone)}`;
}

export function formatWeekday(
  weekday: number,
  style: 'short' | 'long',
): string {
  const names = style === 'short' ? moment.weekdaysShort : moment.weekdays;
  return names(weekday % 7);
}
