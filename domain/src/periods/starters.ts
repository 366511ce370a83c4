/** The fields with which the editor opens. `today` is the facility's date. */
import {addDays, countDays} from '../time';
import {isBlocking} from './overlap';
import type {Period, PeriodFields} from './records';
import {lastDateOf} from './slots';

const FIRST_PERIOD_DAYS = 28;

const later = (a: string, b: string) => (a > b ? a : b);

export function fieldsOf(period: PeriodFields): PeriodFields {
  return {
    facilityId: period.facilityId,
    startDate: period.startDate,
    endDate: period.endDate,
    weekdays: period.weekdays,
    dailyStart: period.dailyStart,
    dailyEnd: period.dailyEnd,
    slotMinutes: period.slotMinutes,
    replacesId: period.replacesId ?? null,
  };
}

export function sameFields(a: PeriodFields, b: PeriodFields): boolean {
  return JSON.stringify(fieldsOf(a)) === JSON.stringify(fieldsOf(b));
}

function startingOn(period: PeriodFields, startDate: string): PeriodFields {
  const days = countDays(period.startDate, period.endDate);
  return {
    ...fieldsOf(period),
    startDate,
    endDate: addDays(startDate, days - 1),
  };
}

/** The same period again. Dates that have passed move forward, keeping its length. */
export function copyOf(period: Period, today: string): PeriodFields {
  if (period.startDate >= today) {
    return fieldsOf(period);
  }
  // A change to an approved period keeps its end date for as long as it can.
  return period.replacesId && period.endDate >= today
    ? {...fieldsOf(period), startDate: today}
    : {...startingOn(period, today), replacesId: null};
}

/** The same hours for as long again, from the day after its end. */
export function repeatOf(period: Period, today: string): PeriodFields {
  const startDate = later(addDays(lastDateOf(period), 1), today);
  return {...startingOn(period, startDate), replacesId: null};
}

/** A replacement that changes nothing yet: from tomorrow, to the old end date. */
export function changeOf(period: Period, today: string): PeriodFields {
  const endDate = lastDateOf(period);
  const soonest = endDate > today ? addDays(today, 1) : today;
  return {
    ...fieldsOf(period),
    startDate: later(period.startDate, soonest),
    endDate,
    replacesId: period.id,
  };
}

/** Carries on from the facility's latest hours, or offers four office weeks. */
export function newPeriodAt(
  facilityId: string,
  periods: readonly Period[],
  today: string,
): PeriodFields {
  const [latest] = periods
    .filter(period => period.facilityId === facilityId && isBlocking(period))
    .sort((a, b) => (lastDateOf(a) < lastDateOf(b) ? 1 : -1));
  return latest
    ? repeatOf(latest, today)
    : {
        facilityId,
        startDate: addDays(today, 1),
        endDate: addDays(today, FIRST_PERIOD_DAYS),
        weekdays: [1, 2, 3, 4, 5],
        dailyStart: '09:00',
        dailyEnd: '17:00',
        slotMinutes: 30,
        replacesId: null,
      };
}
