import moment, {type MomentZone} from 'moment-timezone';
import {
  DAY_MS,
  MINUTE_MS,
  dateOfDayNumber,
  dayNumberOf,
  minutesOf,
  timeOfMinutes,
} from './calendar';
import type {Interval} from './intervals';

/** The IANA spelling of a zone typed in any letter case, if there is one. */
export function canonicalZone(name: string): string | undefined {
  const wanted = name.trim().toLowerCase();
  return moment.tz.names().find(known => known.toLowerCase() === wanted);
}

function zoneNamed(timezone: string): MomentZone {
  const zone = moment.tz.zone(timezone);
  if (!zone) {
    throw new RangeError(`Unknown time zone: ${timezone}`);
  }
  return zone;
}

function firstAbove(ascending: number[], value: number): number {
  let low = 0;
  let high = ascending.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((ascending[middle] ?? Infinity) > value) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
}

/**
 * Returns a reader of one zone's wall clock, for use in loops. A skipped time
 * is read with the offset before the change; a repeated time is its first
 * occurrence.
 */
export function wallClockOf(
  timezone: string,
): (dayNumber: number, minutes: number) => number {
  const zone = zoneNamed(timezone);
  // The stretch between two clock changes in which the last reading fell.
  let from = Infinity;
  let until = -Infinity;
  let offset = 0;
  return (dayNumber, minutes) => {
    const wall = dayNumber * DAY_MS + minutes * MINUTE_MS;
    if (wall < from || wall >= until) {
      const index = firstAbove(zone.untils, wall);
      from = zone.untils[index - 1] ?? -Infinity;
      until = zone.untils[index] ?? Infinity;
      offset = zone.utcOffset(wall);
    }
    // `parse` scans the zone's whole history, so it is kept for the days
    // around a clock change.
    const steady = wall - from > DAY_MS && until - wall > DAY_MS;
    return wall + (steady ? offset : zone.parse(wall)) * MINUTE_MS;
  };
}

export function instantAt(
  date: string,
  time: string,
  timezone: string,
): number {
  return wallClockOf(timezone)(dayNumberOf(date), minutesOf(time));
}

/** From the first date's midnight to the midnight that ends the last date. */
export function spanOfDates(
  firstDate: string,
  lastDate: string,
  timezone: string,
): Interval {
  return {
    start: instantAt(firstDate, '00:00', timezone),
    end: instantAt(lastDate, '24:00', timezone),
  };
}

function wallMsAt(instant: number, timezone: string): number {
  return instant - zoneNamed(timezone).utcOffset(instant) * MINUTE_MS;
}

export function dayNumberAt(instant: number, timezone: string): number {
  return Math.floor(wallMsAt(instant, timezone) / DAY_MS);
}

export function dateAt(instant: number, timezone: string): string {
  return dateOfDayNumber(dayNumberAt(instant, timezone));
}

export function timeAt(instant: number, timezone: string): string {
  const sinceMidnight = wallMsAt(instant, timezone) % DAY_MS;
  return timeOfMinutes(Math.floor(sinceMidnight / MINUTE_MS));
}
