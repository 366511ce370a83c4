import fc from 'fast-check';
import moment from 'moment-timezone';
import {addDays, intersects, timeOfMinutes} from '../time';
import {fixesFor} from './fixes';
import {clashesOf} from './overlap';
import {SLOT_LENGTHS} from './records';
import {slotsOf} from './slots';
import {summaryOf} from './summary';
import {checkPeriod} from './validation';

const RUNS = {seed: 2027, numRuns: 250};
/** Changes at midnight, changes of half an hour, odd offsets and both ends of the date line. */
const ZONES = [
  'America/New_York',
  'America/Los_Angeles',
  'America/Havana',
  'America/Santiago',
  'America/St_Johns',
  'America/Nuuk',
  'Europe/London',
  'Africa/Cairo',
  'Asia/Riyadh',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Chatham',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

const scheduleFrom = season =>
  fc
    .record({
      timezone: fc.constantFrom(...ZONES),
      offset: fc.nat(30),
      days: fc.nat(40),
      weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], {minLength: 1}),
      quarters: fc.uniqueArray(fc.nat(96), {minLength: 2, maxLength: 2}),
      slotMinutes: fc.constantFrom(...SLOT_LENGTHS),
      endedAfter: fc.option(fc.integer({min: -3, max: 40}), {freq: 2}),
    })
    .map(({offset, days, quarters, endedAfter, ...rest}) => ({
      ...rest,
      facilityId: rest.timezone,
      startDate: addDays(season, offset),
      endDate: addDays(season, offset + days),
      dailyStart: timeOfMinutes(15 * Math.min(...quarters)),
      dailyEnd: timeOfMinutes(15 * Math.max(...quarters)),
      endedFrom:
        endedAfter === null ? null : addDays(season, offset + endedAfter),
    }));

const pairs = fc
  .constantFrom('2027-03-01', '2027-04-01', '2027-08-25', '2027-10-01')
  .chain(season => fc.tuple(scheduleFrom(season), scheduleFrom(season)));

const approved = schedule => ({...schedule, id: 'other', status: 'approved'});

function datesOf({startDate, endDate, endedFrom}) {
  const dates = [];
  for (
    const day = moment.utc(startDate);
    !day.isAfter(moment.utc(endDate));
    day.add(1, 'day')
  ) {
    dates.push(day.format('YYYY-MM-DD'));
  }
  return dates.filter(date => !endedFrom || date < endedFrom);
}

/** The slow, plain way: moment reads both ends of every day. */
function windowsOf(schedule) {
  const read = (date, time) => +moment.tz(`${date}T${time}`, schedule.timezone);
  return datesOf(schedule)
    .filter(date => schedule.weekdays.includes(moment.utc(date).isoWeekday()))
    .map(date => ({
      start: read(date, schedule.dailyStart),
      end: read(date, schedule.dailyEnd),
    }))
    .filter(({start, end}) => start < end);
}

function bruteOverlap(a, b) {
  if (a.timezone !== b.timezone) {
    const theirs = windowsOf(b);
    return windowsOf(a).some(ours =>
      theirs.some(window => intersects(ours, window)),
    );
  }
  return (
    datesOf(a).some(date => datesOf(b).includes(date)) &&
    a.weekdays.some(weekday => b.weekdays.includes(weekday)) &&
    a.dailyStart < b.dailyEnd &&
    b.dailyStart < a.dailyEnd
  );
}

test('slots and their count equal a day-by-day expansion', () => {
  fc.assert(
    fc.property(pairs, ([schedule]) => {
      const length = schedule.slotMinutes * 60_000;
      const expected = windowsOf(schedule).flatMap(({start, end}) =>
        Array.from(
          {length: Math.floor((end - start) / length)},
          (_, index) => start + index * length,
        ),
      );
      expect(slotsOf(schedule).map(slot => slot.start)).toEqual(expected);
      expect([expected.length, undefined]).toContain(
        summaryOf(schedule)?.slots,
      );
    }),
    RUNS,
  );
});

test.each([
  ['in any zones', ([a, b]) => [a, b]],
  ['in one zone', ([a, b]) => [a, {...b, timezone: a.timezone}]],
])('overlap %s equals brute force, both ways round', (_name, shape) => {
  fc.assert(
    fc.property(pairs.map(shape), ([a, b]) => {
      const expected = bruteOverlap(a, b) ? 1 : 0;
      expect(clashesOf(a, [approved(b)])).toHaveLength(expected);
      expect(clashesOf(b, [approved(a)])).toHaveLength(expected);
    }),
    RUNS,
  );
});

test('every fix that is offered leaves slots and no overlap', () => {
  let offered = 0;
  fc.assert(
    fc.property(pairs, ([a, b]) => {
      const ours = {...a, endedFrom: null};
      const context = {
        now: Date.parse('2027-01-01'),
        timezone: a.timezone,
        others: [approved(b)],
      };
      const fixes = fixesFor(ours, checkPeriod(ours, context).clashes, context);
      for (const {fields} of fixes.filter(fix => fix.kind !== 'replace')) {
        offered++;
        expect(bruteOverlap(fields, b)).toBe(false);
        expect(windowsOf(fields)).not.toEqual([]);
      }
    }),
    RUNS,
  );
  expect(offered).toBeGreaterThan(50);
});
