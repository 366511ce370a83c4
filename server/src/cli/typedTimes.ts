import {
  HOUR_MS,
  addDays,
  dateAt,
  dateSchema,
  dayNumberOf,
  instantAt,
  instantSchema,
  normalizeIdentifier,
  timeAt,
  timeOfMinutes,
} from '@doctor-companion/domain';

const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

const DAYS_FROM_TODAY = new Map([
  ['yesterday', -1],
  ['today', 0],
  ['tomorrow', 1],
]);

const DATE_SPELLINGS = [
  /^(?<year>\d{4})[-/.](?<month>\d\d?)[-/.](?<day>\d\d?)$/,
  /^(?<day>\d\d?)(?:st|nd|rd|th)?[ -]?(?<month>[a-z]{3,})(?:[ -](?<year>\d{4}))?$/,
  /^(?<month>[a-z]{3,}) (?<day>\d\d?)(?:st|nd|rd|th)?(?: (?<year>\d{4}))?$/,
];

const DATE_AND_TIME =
  /^(?:(?<date>.+?)(?: at | |(?<=\d)t))?(?<hour>\d\d?)(?:[:.](?<minute>\d\d)(?::00)?)? ?(?<half>am|pm)?$/;

/** Letter case, spacing, commas and the script of the digits make no difference. */
function tidy(typed: string): string {
  return normalizeIdentifier(typed).replace(/[\s,]+/g, ' ');
}

function monthNumber(month: string): number {
  return Number(month) || MONTHS.findIndex(name => name.startsWith(month)) + 1;
}

/** A date as a person types it. One without a year is the one nearest to today. */
export function typedDate(
  typed: string,
  timezone: string,
  now: number,
): string {
  const text = tidy(typed);
  const today = dateAt(now, timezone);
  const offset = DAYS_FROM_TODAY.get(text);
  if (offset !== undefined) {
    return addDays(today, offset);
  }

  const {
    year,
    month = '',
    day = '',
  } = DATE_SPELLINGS.map(spelling => spelling.exec(text)).find(Boolean)
    ?.groups ?? {};
  const thisYear = Number(today.slice(0, 4));
  const monthAndDay = [monthNumber(month), day]
    .map(part => String(part).padStart(2, '0'))
    .join('-');
  const distance = (date: string) =>
    Math.abs(dayNumberOf(date) - dayNumberOf(today));
  const [nearest] = (year ? [year] : [thisYear - 1, thisYear, thisYear + 1])
    .map(candidate => `${candidate}-${monthAndDay}`)
    .filter(date => dateSchema.safeParse(date).success)
    .sort((a, b) => distance(a) - distance(b));
  if (!nearest) {
    throw new Error(
      `"${typed}" is not a real date, or not a clear one. Write 2027-06-07, 7 Jun 2027, today or tomorrow.`,
    );
  }
  return nearest;
}

function minutesOfParts({
  hour,
  minute,
  half,
}: Record<string, string | undefined>) {
  const hours = Number(hour);
  const minutes = Number(minute ?? 0);
  const hourIsClear = half ? hours >= 1 && hours <= 12 : minute && hours <= 23;
  if (!hourIsClear || minutes > 59) {
    return undefined;
  }
  return (
    (half ? (hours % 12) + (half === 'pm' ? 12 : 0) : hours) * 60 + minutes
  );
}

/**
 * A time as a person types it, on the zone's wall clock unless it carries an
 * offset. A time with no date is on `defaultDate`.
 */
export function typedInstant(
  typed: string,
  timezone: string,
  now: number,
  defaultDate = dateAt(now, timezone),
): number {
  const text = tidy(typed);
  const withOffset = text
    .toUpperCase()
    .replace(/^(.{10})[T ](\d\d:\d\d)(?=[Z+-])/, '$1T$2:00')
    .replace(' ', 'T');
  if (instantSchema.safeParse(withOffset).success) {
    return Date.parse(withOffset);
  }

  const parts = DATE_AND_TIME.exec(text)?.groups ?? {};
  const minutes = minutesOfParts(parts);
  if (minutes === undefined) {
    throw new Error(
      `"${typed}" is not a clear time. Write "2027-06-07 09:00", "7 Jun 2:30pm" or "tomorrow 14:00".`,
    );
  }
  const date = parts.date ? typedDate(parts.date, timezone, now) : defaultDate;
  const time = timeOfMinutes(minutes);
  const instant = instantAt(date, time, timezone);
  const shows = (at: number) => timeAt(at, timezone) === time;
  if (!shows(instant) || shows(instant + HOUR_MS)) {
    throw new Error(
      `The clocks change in ${timezone} around ${date} ${time}. Add the offset, as in ${date}T${time}+01:00.`,
    );
  }
  return instant;
}
