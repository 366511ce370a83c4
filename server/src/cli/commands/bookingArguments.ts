import {
  MINUTE_MS,
  dateAt,
  instantAt,
  normalizeIdentifier,
  toIso,
} from '@doctor-companion/domain';
import {InvalidArgumentError} from 'commander';
import {typedDate, typedInstant} from '../typedTimes';

export function wholeNumber(typed: string): number {
  const digits = normalizeIdentifier(typed);
  if (!/^\d{1,6}$/.test(digits)) {
    throw new InvalidArgumentError('Use a whole number.');
  }
  return Number(digits);
}

/** Takes a choice in any letter case, with a space or hyphen for its underscore. */
export function oneOf(
  choices: readonly string[],
  aliases: Record<string, string> = {},
) {
  const spellings = new Map(Object.entries(aliases));
  return (typed: string): string => {
    const word = normalizeIdentifier(typed).replace(/[\s-]+/g, '_');
    const choice = spellings.get(word) ?? word;
    if (!choices.includes(choice)) {
      throw new InvalidArgumentError(`Use one of: ${choices.join(', ')}.`);
    }
    return choice;
  };
}

export interface DateOptions {
  from: string;
  to?: string;
}

/** Whole days in the zone, both ends included. */
export function rangeOfDates({from, to}: DateOptions, timezone: string) {
  const edge = (typed: string, time: string) =>
    toIso(instantAt(typedDate(typed, timezone, Date.now()), time, timezone));
  const range = {from: edge(from, '00:00'), to: to && edge(to, '24:00')};
  if (range.to && range.to <= range.from) {
    throw new Error(`--to (${to}) is before --from (${from}).`);
  }
  return range;
}

export interface VisitOptions {
  end?: string;
  minutes?: number;
}

/** With neither an end nor a length, `endAt` is left out. */
export function timesOfVisit(
  typedStart: string,
  {end, minutes}: VisitOptions,
  timezone: string,
): {startAt: string; endAt?: string} {
  const now = Date.now();
  const start = typedInstant(typedStart, timezone, now);
  const startAt = toIso(start);
  if (end !== undefined) {
    const sameDay = dateAt(start, timezone);
    return {startAt, endAt: toIso(typedInstant(end, timezone, now, sameDay))};
  }
  return minutes === undefined
    ? {startAt}
    : {startAt, endAt: toIso(start + minutes * MINUTE_MS)};
}
