import {TODAY, UPCOMING, bookingsOnDays, groupByDate} from './agenda';

const facilities = [
  {id: 'riyadh', timezone: 'Asia/Riyadh'},
  {id: 'london', timezone: 'Europe/London'},
];
const visit = (facilityId, time) => ({
  facilityId,
  startAt: `2027-${time}:00.000Z`,
});
const on = (days, bookings, now) =>
  bookingsOnDays(bookings, facilities, days, Date.parse(`2027-${now}Z`));

test("today rolls over at each facility's own midnight", () => {
  const bookings = [
    visit('london', '06-07T20:00'),
    visit('riyadh', '06-07T20:59'),
    visit('riyadh', '06-07T21:00'),
  ];
  expect(on(TODAY, bookings, '06-07T20:59')).toEqual([
    bookings[0],
    bookings[1],
  ]);
  expect(on(TODAY, bookings, '06-07T21:00')).toEqual([
    bookings[0],
    bookings[2],
  ]);
});

test('upcoming runs from tomorrow to day 60, across a change of clocks', () => {
  const times = ['09-01T22:59', '09-01T23:00', '10-31T23:59', '11-01T00:00'];
  const bookings = times.map(time => visit('london', time));
  expect(on(UPCOMING, bookings, '09-01T12:00')).toEqual(bookings.slice(1, 3));
});

test('a later visit in a western zone is grouped under the earlier date', () => {
  const bookings = [
    visit('riyadh', '06-07T21:30'),
    visit('london', '06-07T22:00'),
  ];
  expect(groupByDate(bookings, facilities)).toEqual([
    {date: '2027-06-07', bookings: [bookings[1]]},
    {date: '2027-06-08', bookings: [bookings[0]]},
  ]);
});
