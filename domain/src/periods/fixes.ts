import {
  MINUTES_A_DAY,
  MINUTE_MS,
  dateOfDayNumber,
  dayNumberOf,
  minutesOf,
  timeOfMinutes,
  type Interval,
} from '../time';
import {clashingWeekdays, type Clash} from './overlap';
import type {PeriodFields} from './records';
import {lastDayOf, type Schedule} from './slots';
import {checkPeriod, type PeriodContext} from './validation';

/** One tap's way out of every clash. */
export interface Fix {
  kind:
    | 'startAt'
    | 'endAt'
    | 'moveHours'
    | 'dropWeekdays'
    | 'startOn'
    | 'endOn'
    | 'replace';
  /** The period as it would be afterwards. */
  fields: PeriodFields;
}

type Idea = [Fix['kind'], Partial<PeriodFields>];

/** The other period's hours as minutes of our day, on each date that it is met. */
function takenMinutes(ours: Schedule, {other, meetings}: Clash): Interval[] {
  if (other.timezone === ours.timezone) {
    return [
      {start: minutesOf(other.dailyStart), end: minutesOf(other.dailyEnd)},
    ];
  }
  const opens = minutesOf(ours.dailyStart);
  return meetings.map(({ours: day, theirs}) => ({
    start: opens + (theirs.start - day.start) / MINUTE_MS,
    end: opens + (theirs.end - day.start) / MINUTE_MS,
  }));
}

/** What is left of the window, longest part first. */
function gapsIn(window: Interval, taken: Interval[]): Interval[] {
  const gaps: Interval[] = [];
  let start = window.start;
  for (const busy of [...taken].sort((a, b) => a.start - b.start)) {
    gaps.push({start, end: busy.start});
    start = Math.max(start, busy.end);
  }
  return [...gaps, {start, end: window.end}]
    .filter(gap => gap.start < gap.end)
    .sort((a, b) => b.end - b.start - (a.end - a.start));
}

/** Keeps a free part of the hours or, when none holds a slot, moves them whole. */
function hourIdeas(ours: Schedule, clashes: Clash[]): Idea[] {
  const opens = minutesOf(ours.dailyStart);
  const closes = minutesOf(ours.dailyEnd);
  const taken = clashes.flatMap(clash => takenMinutes(ours, clash));
  const gaps = gapsIn({start: opens, end: closes}, taken).filter(
    gap => gap.end - gap.start >= ours.slotMinutes,
  );
  const afterAll = Math.max(...taken.map(busy => busy.end));
  const moved = {start: afterAll, end: afterAll + closes - opens};

  return (gaps.length > 0 ? gaps.slice(0, 2) : [moved])
    .filter(window => window.end <= MINUTES_A_DAY)
    .map(({start, end}) => [
      end === closes ? 'startAt' : start === opens ? 'endAt' : 'moveHours',
      {dailyStart: timeOfMinutes(start), dailyEnd: timeOfMinutes(end)},
    ]);
}

function dayIdeas(ours: Schedule, clashes: Clash[]): Idea[] {
  const dropped = clashes.flatMap(clash => clashingWeekdays(ours, clash));
  const days = clashes.flatMap(({other, meetings}) =>
    other.timezone === ours.timezone
      ? [dayNumberOf(other.startDate), lastDayOf(other)]
      : meetings.map(meeting => meeting.ours.dayNumber),
  );
  return [
    [
      'dropWeekdays',
      {weekdays: ours.weekdays.filter(weekday => !dropped.includes(weekday))},
    ],
    ['startOn', {startDate: dateOfDayNumber(Math.max(...days) + 1)}],
    ['endOn', {endDate: dateOfDayNumber(Math.min(...days) - 1)}],
  ];
}

/** The fixes after which the period passes every rule. */
export function fixesFor(
  fields: PeriodFields,
  clashes: Clash[],
  context: PeriodContext,
): Fix[] {
  const [first] = clashes;
  if (!first) {
    return [];
  }
  const ours = {...fields, timezone: context.timezone};
  const ideas = [...hourIdeas(ours, clashes), ...dayIdeas(ours, clashes)];
  if (!fields.replacesId) {
    ideas.push(['replace', {replacesId: first.other.id}]);
  }
  return ideas
    .map(([kind, change]) => ({kind, fields: {...fields, ...change}}))
    .filter(fix => checkPeriod(fix.fields, context).valid);
}
