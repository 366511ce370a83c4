import {
  DAY_MS,
  MINUTE_MS,
  SECOND_MS,
  dateOfDayNumber,
  timeOfMinutes,
} from '@doctor-companion/domain';

const table = (length: number, spell: (value: number) => string) =>
  Array.from({length}, (_, value) => spell(value));

const MINUTES = table(DAY_MS / MINUTE_MS, value => `T${timeOfMinutes(value)}`);
const SECONDS = table(60, value => `:${String(value).padStart(2, '0')}`);
const MILLISECONDS = table(
  1000,
  value => `.${String(value).padStart(3, '0')}Z`,
);
const dates = new Map<number, string>();

/** `toIso` for stored instants. `Date` spends a fifth of a list's time on them. */
export function quickIso(instant: number): string {
  const day = Math.floor(instant / DAY_MS);
  let date = dates.get(day);
  if (!date) {
    date = dateOfDayNumber(day);
    dates.set(day, date);
  }
  const ms = instant - day * DAY_MS;
  const minute = MINUTES[Math.floor(ms / MINUTE_MS)];
  const second = SECONDS[Math.floor(ms / SECOND_MS) % 60];
  return `${date}${minute}${second}${MILLISECONDS[ms % SECOND_MS]}`;
}
