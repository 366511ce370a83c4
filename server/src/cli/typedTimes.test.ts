import {toIso} from '@doctor-companion/domain';
import {typedDate, typedInstant} from './typedTimes';

// Already 25 May in Riyadh.
const NOW = Date.parse('2027-05-24T22:00:00Z');

test.each([
  '2027-05-26 14:30',
  ' 2027-05-26T14:30:00 ',
  '2027/5/26 14.30',
  '٢٠٢٧-٠٥-٢٦ ١٤:٣٠',
  'Tomorrow at 2:30 PM',
  '26 May 2027, 2.30pm',
  'may 26th 14:30',
  '2027-05-26T11:30Z',
  '2027-05-26 13:30:00+02:00',
])('%s is 14:30 in Riyadh', typed => {
  expect(toIso(typedInstant(typed, 'Asia/Riyadh', NOW))).toBe(
    '2027-05-26T11:30:00.000Z',
  );
});

test('a time alone is on the given date, and 12am is midnight', () => {
  expect(toIso(typedInstant('12am', 'UTC', NOW, '2027-06-07'))).toBe(
    '2027-06-07T00:00:00.000Z',
  );
});

test('a date without a year is the nearest one', () => {
  expect(typedDate('3 Jan', 'UTC', Date.parse('2027-12-20'))).toBe(
    '2028-01-03',
  );
});

test.each([
  ['06/07/2027 09:00', /not a clear one/],
  ['31 Jun 2027 09:00', /not a real date/],
  ['tomorrow 9', /not a clear time/],
  ['2027-06-07', /not a clear time/],
  ['today 13pm', /not a clear time/],
  ['2027-03-28 02:30', /clocks change/],
  ['2027-10-31 02:30', /clocks change/],
])('%s is refused with the reason', (typed, reason) => {
  expect(() => typedInstant(typed, 'Europe/Berlin', NOW)).toThrow(reason);
});
