/**
 * Zone-free arithmetic on dates (`YYYY-MM-DD`) and times of day (`HH:mm`).
 * Both spellings sort as strings.
 */

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MINUTES_A_DAY = DAY_MS / MINUTE_MS;

/** Days since 1970-01-01. */
export function dayNumberOf(date: string): number {
  return Date.parse(date) / DAY_MS;
}

export function dateOfDayNumber(dayNumber: number): string {
  return toIso(dayNumber * DAY_MS).slice(0, 10);
}

export function addDays(date: string, days: number): string {
  return dateOfDayNumber(dayNumberOf(date) + days);
}

/** Counts both ends. */
export function countDays(firstDate: string, lastDate: string): number {
  return dayNumberOf(lastDate) - dayNumberOf(firstDate) + 1;
}

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** 1 is Monday, 7 is Sunday. */
export function weekdayOfDayNumber(dayNumber: number): number {
  return ((dayNumber + 3) % 7) + 1;
}

export function weekdayOf(date: string): number {
  return weekdayOfDayNumber(dayNumberOf(date));
}

/** Minutes since midnight; `24:00` is 1440. */
export function minutesOf(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function timeOfMinutes(minutes: number): string {
  const twoDigits = (value: number) => String(value).padStart(2, '0');
  return `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;
}

export function toIso(instant: number): string {
  return new Date(instant).toISOString();
}

export function toIsoOrNull(instant: number | null): string | null {
  return instant === null ? null : toIso(instant);
}

/** The first date of the month that lies `months` after this date's. */
export function firstOfMonth(date: string, months = 0): string {
  const month = Number(date.slice(5, 7)) - 1 + months;
  return toIso(Date.UTC(Number(date.slice(0, 4)), month)).slice(0, 10);
}
