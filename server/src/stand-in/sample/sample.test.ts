import {
  DAY_MS,
  HOUR_MS,
  dateAt,
  periodStatusSchema,
  timeAt,
} from '@doctor-companion/domain';
import {serverForEachTest} from '../../../test/harness';
import {addSampleData, zoneAtWork} from '.';
import {SAMPLE_PASSWORD, SAMPLE_TEMPORARY_PASSWORD} from './people';

const server = serverForEachTest();
const signIn = (identifier, password = SAMPLE_PASSWORD) =>
  server.anonymous.post('/auth/sign-in', {identifier, password});
const listsOf = async username => {
  const doctor = server.as((await signIn(username)).body.accessToken);
  return async path => (await doctor.get(path)).body.items;
};

test('at every hour of a year, some facility is in the middle of its day', () => {
  const start = Date.parse('2027-01-01T00:30:00Z');
  const hours = new Set();
  for (let now = start; now < start + 365 * DAY_MS; now += 5 * HOUR_MS) {
    hours.add(Number(timeAt(now, zoneAtWork(now)).slice(0, 2)));
  }
  expect([Math.min(...hours), Math.max(...hours)]).toEqual([9, 15]);
});

test.each([
  ['a Monday morning', '2027-05-24T09:00:00Z'],
  ['a Friday night', '2027-12-31T23:59:00Z'],
  ['a Saturday', '2027-05-29T03:10:00Z'],
  ['a Sunday on which clocks change', '2027-03-14T17:00:00Z'],
])('the ready account has a working week on %s', async (_name, instant) => {
  server.clock.set(instant);
  const now = server.clock.now();
  const {timezone, pendingPeriodId} = await addSampleData(server.services);
  const list = await listsOf('lina');

  const bookings = await list('/bookings');
  const today = bookings.filter(
    one => dateAt(Date.parse(one.startAt), timezone) === dateAt(now, timezone),
  );
  expect(today.length).toBeGreaterThan(8);
  expect(bookings.length).toBeGreaterThan(50);
  expect(today[0].status).toBe('completed');
  expect(today.at(-1).status).toMatch(/booked|confirmed/);
  expect(bookings.filter(one => Date.parse(one.updatedAt) > now)).toEqual([]);

  const statuses = (await list('/periods')).map(period => period.status);
  expect(new Set(statuses)).toEqual(new Set(periodStatusSchema.options));
  const unread = (await list('/notifications')).filter(one => !one.read);
  expect(unread.map(one => one.kind)).toEqual([
    'new_booking',
    'booking_cancelled',
    'message',
    'period_decided',
  ]);
  const approved = await server.operator.post(
    `/platform/periods/${pendingPeriodId}/approve`,
  );
  expect(approved.body.status).toBe('approved');
});

test('the other accounts are as the demo says', async () => {
  await addSampleData(server.services);
  expect(
    (await signIn('omar', SAMPLE_TEMPORARY_PASSWORD)).body.mustChangePassword,
  ).toBe(true);
  expect((await signIn('peter')).body.code).toBe('account_disabled');
  const list = await listsOf('maya');
  for (const path of [
    '/bookings',
    '/periods',
    '/threads',
    '/feedback',
    '/notifications',
  ]) {
    expect(await list(path)).toEqual([]);
  }
});
