import {
  MINUTE_MS,
  dateOfDayNumber,
  dayNumberAt,
  dayNumberOf,
  minutesOf,
  wallClockOf,
  weekdayOfDayNumber,
  type Interval,
} from '../time';

/** When a period applies, on its facility's wall clock. */
export interface Hours {
  startDate: string;
  endDate: string;
  weekdays: readonly number[];
  dailyStart: string;
  dailyEnd: string;
  slotMinutes: number;
  endedFrom?: string | null;
}

/** A period's hours together with its facility's zone. */
export interface Schedule extends Hours {
  timezone: string;
}

export interface WorkingDay extends Interval {
  dayNumber: number;
}

/** The last day in force, which is before the first if it ended that early. */
export function lastDayOf(
  schedule: Pick<Hours, 'endDate' | 'endedFrom'>,
): number {
  const planned = dayNumberOf(schedule.endDate);
  return schedule.endedFrom
    ? Math.min(planned, dayNumberOf(schedule.endedFrom) - 1)
    : planned;
}

export function lastDateOf(
  schedule: Pick<Hours, 'endDate' | 'endedFrom'>,
): string {
  return dateOfDayNumber(lastDayOf(schedule));
}

/** Whether ending a period from this date would shorten it. */
export function endsEarlier(
  schedule: Pick<Hours, 'endDate' | 'endedFrom'>,
  endedFrom: string,
): boolean {
  return dayNumberOf(endedFrom) <= lastDayOf(schedule);
}

/** Each working day's window, in order; with `near`, only the dates that it touches. */
export function workingDaysOf(
  schedule: Schedule,
  near?: Interval,
): WorkingDay[] {
  const {timezone, weekdays} = schedule;
  const instantOn = wallClockOf(timezone);
  const opens = minutesOf(schedule.dailyStart);
  const closes = minutesOf(schedule.dailyEnd);
  const first = Math.max(
    dayNumberOf(schedule.startDate),
    near ? dayNumberAt(near.start, timezone) : -Infinity,
  );
  const last = Math.min(
    lastDayOf(schedule),
    near ? dayNumberAt(near.end, timezone) : Infinity,
  );

  const days: WorkingDay[] = [];
  for (let dayNumber = first; dayNumber <= last; dayNumber++) {
    if (weekdays.includes(weekdayOfDayNumber(dayNumber))) {
      days.push({
        dayNumber,
        start: instantOn(dayNumber, opens),
        end: instantOn(dayNumber, closes),
      });
    }
  }
  return days;
}

export function countSlotsIn(
  day: Interval,
  {slotMinutes}: Pick<Hours, 'slotMinutes'>,
): number {
  const minutes = (day.end - day.start) / MINUTE_MS;
  return Math.max(0, Math.floor(minutes / slotMinutes));
}

/** Slots step through each window in real minutes; a partial last one is dropped. */
export function slotsOf(schedule: Schedule, near?: Interval): Interval[] {
  const length = schedule.slotMinutes * MINUTE_MS;
  const slots: Interval[] = [];
  for (const day of workingDaysOf(schedule, near)) {
    for (let start = day.start; start + length <= day.end; start += length) {
      slots.push({start, end: start + length});
    }
  }
  return slots;
}
