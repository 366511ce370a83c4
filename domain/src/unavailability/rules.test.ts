import {DAY_MS, toIso} from '../time';
import {emergencyWindowErrors, isActiveAt} from './rules';

const NOW = Date.parse('2027-06-07T09:00:00Z');

test.each([
  [0, 14 * DAY_MS, []],
  [-DAY_MS, 1, []],
  [5 * DAY_MS, 19 * DAY_MS, []],
  [0, 14 * DAY_MS + 1, ['endAt too_long']],
  [-DAY_MS - 1, 0, ['startAt too_early', 'endAt in_past']],
  [DAY_MS, DAY_MS, ['endAt end_before_start']],
])('a window from %d to %d ms after now gives %j', (start, end, expected) => {
  const errors = emergencyWindowErrors(
    {start: NOW + start, end: NOW + end},
    NOW,
  );
  expect(
    Object.entries(errors).map(([field, {code}]) => `${field} ${code}`),
  ).toEqual(expected);
});

test('a record is active until it is ended or its end comes', () => {
  const record = {status: 'active', endAt: toIso(NOW)};
  expect(isActiveAt(record, NOW - 1)).toBe(true);
  expect(isActiveAt(record, NOW)).toBe(false);
  expect(isActiveAt({...record, status: 'ended'}, NOW - 1)).toBe(false);
});
