import {once} from 'node:events';
import {WebSocket} from 'ws';
import {OPERATOR_KEY} from '../../test/processes';
import {MONDAY, remoteOf} from '../../test/remote';
import {startStandIn} from './start';

let server, remote, doctor, booking;
beforeEach(async () => {
  server = await startStandIn({port: 0, operatorKey: OPERATOR_KEY});
  remote = remoteOf(server.url);
  await remote.switches({now: MONDAY});
  doctor = await remote.doctor(await remote.facility());
  booking = await remote.booking(doctor, MONDAY);
});
afterEach(() => server.close());

const markArrived = () =>
  doctor.api('POST', `/bookings/${booking.id}/status`, {
    status: 'arrived',
    expectedUpdatedAt: booking.updatedAt,
  });
const storedStatus = async () =>
  (await remote.platform('GET', `/bookings/${booking.id}`)).status;

test.each([
  [401, () => '"code":"unauthorized"'],
  [403, () => `"providerId":"${doctor.id}"`],
  [409, () => `"current":{"id":"${booking.id}"`],
  [422, () => '"fields":{"status"'],
  [500, () => '"code":"internal_error"'],
])(
  'failWith %i refuses as the service does, and writes nothing',
  async (failWith, part) => {
    await remote.switches({failWith});
    const {message} = await markArrived().catch(error => error);
    expect(message).toContain(`${failWith} {`);
    expect(message).toContain(part());
    expect(await storedStatus()).toBe('booked');
  },
);

test('a portal answers 200 with a page, whoever asks', async () => {
  await remote.switches({failWith: 'portal'});
  const reply = await fetch(`${server.url}/me`);
  expect([reply.status, reply.headers.get('content-type')]).toEqual([
    200,
    'text/html',
  ]);
});

test('a lost reply leaves the write made', async () => {
  await remote.switches({failWith: 'lost-reply'});
  await expect(markArrived()).rejects.toThrow('terminated');
  expect(await storedStatus()).toBe('arrived');
});

test('route and times narrow one fault, and not the next', async () => {
  await remote.switches({
    failWith: 500,
    route: 'post /bookings/:id/status',
    times: 2,
  });
  await doctor.api('GET', '/me');
  await expect(markArrived()).rejects.toThrow('500');
  await expect(markArrived()).rejects.toThrow('500');
  expect((await markArrived()).status).toBe('arrived');

  await remote.switches({failWith: 500, route: '/periods'});
  await remote.switches({failWith: 401});
  await expect(doctor.api('GET', '/me')).rejects.toThrow('401');
});

test('offline drops doctors, the health probe and the live feed, but not the platform', async () => {
  const socket = new WebSocket(`${server.url}/live`);
  await once(socket, 'open');
  await Promise.all([once(socket, 'close'), remote.switches({offline: true})]);
  await expect(markArrived()).rejects.toThrow('fetch failed');
  await expect(fetch(`${server.url}/health`)).rejects.toThrow('fetch failed');
  await expect(
    once(new WebSocket(`${server.url}/live`), 'open'),
  ).rejects.toThrow();
  expect(await storedStatus()).toBe('booked');

  await remote.switches({offline: false});
  expect((await markArrived()).status).toBe('arrived');
});

test('latency holds up doctors only', async () => {
  await remote.switches({latencyMs: 60_000});
  const held = markArrived().catch(() => 'dropped');
  expect(await Promise.race([held, storedStatus()])).toBe('booked');
});

test('the clock can be set forwards and back, and the rules read it', async () => {
  await remote.switches({now: '2027-05-24T09:00:00+03:00'});
  await expect(doctor.api('GET', '/me')).rejects.toThrow('401');
  await remote.switches({now: MONDAY});
  expect((await doctor.api('GET', '/me')).provider.id).toBe(doctor.id);
});

test('a misspelt switch is refused', async () => {
  await expect(remote.switches({ofline: true})).rejects.toThrow('ofline');
});
