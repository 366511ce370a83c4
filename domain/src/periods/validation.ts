import {
  addDays,
  countDays,
  dateAt,
  dayNumberOf,
  formatDate,
  minutesOf,
} from '../time';
import type {FieldError} from '../wire';
import {clashesOf, type Clash} from './overlap';
import type {PeriodFields, ZonedPeriod} from './records';
import {countSlotsIn, lastDayOf, workingDaysOf, type Schedule} from './slots';
import {formatClash} from './wording';

export const MAX_PERIOD_DAYS = 90;

/** What a period is judged against. */
export interface PeriodContext {
  now: number;
  /** The zone of the period's facility. */
  timezone: string;
  /** The provider's other periods, at every facility. */
  others: readonly ZonedPeriod[];
}

export type PeriodErrorField =
  'replacesId' | 'startDate' | 'endDate' | 'weekdays' | 'dailyEnd' | 'overlap';
export type PeriodErrors = Partial<Record<PeriodErrorField, FieldError>>;

export interface Verdict {
  valid: boolean;
  errors: PeriodErrors;
  clashes: Clash[];
}

const problem = (code: string, message: string) => ({code, message});

/** The latest end date that a period with this start may have. */
export function latestEndDate(startDate: string): string {
  return addDays(startDate, MAX_PERIOD_DAYS - 1);
}

/** The range is in order and within the limit, so it is safe to expand. */
export function hasUsableRange({
  startDate,
  endDate,
}: Pick<Schedule, 'startDate' | 'endDate'>): boolean {
  const days = countDays(startDate, endDate);
  return days >= 1 && days <= MAX_PERIOD_DAYS;
}

function startDateError({startDate, timezone}: Schedule, now: number) {
  const today = dateAt(now, timezone);
  return startDate < today
    ? problem(
        'in_the_past',
        `The start date has passed. Today is ${formatDate(today, 'withYear')} at this facility.`,
      )
    : undefined;
}

function endDateError({startDate, endDate}: Schedule) {
  const days = countDays(startDate, endDate);
  if (days < 1) {
    return problem('before_start', 'The end date is before the start date.');
  }
  if (days > MAX_PERIOD_DAYS) {
    const latest = formatDate(latestEndDate(startDate), 'withYear');
    return problem(
      'too_long',
      `A period covers at most ${MAX_PERIOD_DAYS} days, and this one has ${days}. End it by ${latest}.`,
    );
  }
  return undefined;
}

function windowError({dailyStart, dailyEnd, slotMinutes}: Schedule) {
  const minutes = minutesOf(dailyEnd) - minutesOf(dailyStart);
  if (minutes < 0) {
    return problem(
      'past_midnight',
      'The end is before the start. For hours that run past midnight, make two periods: one until 24:00 and one from 00:00.',
    );
  }
  return minutes < slotMinutes
    ? problem(
        'too_short',
        `The hours must hold at least one ${slotMinutes}-minute slot.`,
      )
    : undefined;
}

/** The rules on weekdays and hours, which together promise at least one slot. */
function slotErrors(schedule: Schedule): PeriodErrors {
  const dailyEnd = windowError(schedule);
  if (schedule.weekdays.length === 0) {
    return {
      dailyEnd,
      weekdays: problem('required', 'Choose at least one weekday.'),
    };
  }
  if (!hasUsableRange(schedule)) {
    return {dailyEnd};
  }
  const days = workingDaysOf(schedule);
  if (days.length === 0) {
    const message = 'None of these weekdays falls within the dates.';
    return {dailyEnd, weekdays: problem('no_working_day', message)};
  }
  if (!dailyEnd && !days.some(day => countSlotsIn(day, schedule) > 0)) {
    const message = 'A clock change leaves no room for a slot in these hours.';
    return {dailyEnd: problem('no_slot', message)};
  }
  return {dailyEnd};
}

export function pendingReplacementOf(
  periodId: string,
  periods: readonly ZonedPeriod[],
): ZonedPeriod | undefined {
  return periods.find(
    period => period.status === 'pending' && period.replacesId === periodId,
  );
}

function replacementError(
  fields: PeriodFields,
  others: PeriodContext['others'],
) {
  if (!fields.replacesId) {
    return undefined;
  }
  const replaced = others.find(other => other.id === fields.replacesId);
  if (
    replaced?.status !== 'approved' ||
    replaced.facilityId !== fields.facilityId
  ) {
    return problem(
      'not_replaceable',
      'Only one of your approved periods at the same facility can be replaced.',
    );
  }
  const firstShared = Math.max(
    dayNumberOf(fields.startDate),
    dayNumberOf(replaced.startDate),
  );
  if (firstShared > Math.min(lastDayOf(fields), lastDayOf(replaced))) {
    return problem(
      'not_in_force',
      'The period to replace is not in force on any of these dates.',
    );
  }
  return pendingReplacementOf(replaced.id, others)
    ? problem(
        'already_replaced',
        'Another change to that period awaits approval. Withdraw it first.',
      )
    : undefined;
}

function overlapError(schedule: Schedule, clashes: Clash[]) {
  return clashes.length > 0
    ? {
        code: 'overlap',
        message: clashes.map(clash => formatClash(schedule, clash)).join(' '),
        periodIds: clashes.map(clash => clash.other.id),
      }
    : undefined;
}

/** Every rule for submitting, at once. The editor and the server both ask this. */
export function checkPeriod(
  fields: PeriodFields,
  {now, timezone, others}: PeriodContext,
): Verdict {
  const schedule = {...fields, timezone};
  const clashes = clashesOf(
    schedule,
    others.filter(other => other.id !== fields.replacesId),
  );
  const found = Object.entries({
    replacesId: replacementError(fields, others),
    startDate: startDateError(schedule, now),
    endDate: endDateError(schedule),
    ...slotErrors(schedule),
    overlap: overlapError(schedule, clashes),
  }).filter(([, error]) => error !== undefined);
  return {
    valid: found.length === 0,
    errors: Object.fromEntries(found),
    clashes,
  };
}
