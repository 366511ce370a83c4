import fc from 'fast-check';
import {mark, note, until, worldForEachTest} from '../../../../test/phone';
import {RequestFailure} from '../../../services/http/failure';
import {isOwnClientId, selectSetAside, selectWaiting} from './selectors';
import {retried} from './slice';

const world = worldForEachTest();
let server, doctor, booking, phone;
beforeEach(async () => {
  ({server, doctor, booking, phone} = world);
  await phone.signIn(doctor);
});

const onServer = ({id} = booking) => doctor.api('GET', `/bookings/${id}`);
const causes = () =>
  phone.data.queue.actions.map(action => action.setAside?.cause);

async function tapOffline(...changes) {
  phone.goOffline();
  for (const change of changes) {
    await phone.tap(change);
  }
  await phone.provider.sendQueue();
  phone.goOnline();
}

test('the queue never conflicts with itself, and knows its own changes', async () => {
  await tapOffline(
    mark(booking, 'arrived'),
    note(booking, 'Seen'),
    mark(booking, 'completed'),
  );
  await server.switches({failWith: 'lost-reply', times: 1});
  await phone.provider.sendQueue();
  await phone.provider.sendQueue();

  const saved = await onServer();
  expect(saved).toMatchObject({status: 'completed', providerNote: 'Seen'});
  expect(phone.data.cache.bookings.entities[booking.id]).toEqual(saved);
  expect(
    saved.history
      .slice(-2)
      .map(event => isOwnClientId(phone.data, event.clientId)),
  ).toEqual([true, true]);
});

test("a conflict sets aside that booking's status changes, and the rest go on", async () => {
  const other = await server.booking(doctor, '2027-05-24T10:00+03:00');
  await tapOffline(
    note(booking, 'Kept'),
    mark(booking, 'arrived'),
    mark(booking, 'completed'),
    mark(other, 'arrived'),
  );
  await server.platform('POST', `/bookings/${booking.id}/cancel`);
  await phone.provider.sendQueue();

  expect(causes()).toEqual(['conflict', 'afterRefused']);
  expect(phone.data.cache.bookings.entities[booking.id]).toMatchObject({
    status: 'cancelled',
    providerNote: 'Kept',
  });
  expect((await onServer(other)).status).toBe('arrived');
});

test("a portal's page is neither a success nor a refusal", async () => {
  await tapOffline(note(booking, 'Seen'));
  await server.switches({failWith: 'portal', times: 1});
  await phone.provider.sendQueue();
  expect([causes(), phone.data.status.online]).toEqual([[undefined], false]);
});

test('an action that keeps failing on a healthy server stops blocking the rest', async () => {
  await tapOffline(note(booking, 'Typed text'), mark(booking, 'arrived'));
  await server.switches({failWith: 500, route: `/bookings/${booking.id}/note`});
  for (let tries = 0; tries < 5; tries++) {
    expect((await onServer()).status).toBe('booked');
    await phone.provider.sendQueue();
  }
  expect(phone.data.queue.actions).toMatchObject([
    {note: 'Typed text', setAside: {cause: 'fault'}},
  ]);
  expect((await onServer()).status).toBe('arrived');
});

test('a server that is down sets nothing aside', async () => {
  await tapOffline(note(booking, 'Seen'));
  phone.network = () => Promise.reject(new RequestFailure('fault', 502));
  for (let tries = 0; tries < 12; tries++) {
    await phone.provider.sendQueue();
  }
  expect(causes()).toEqual([undefined]);
});

test('an action older than 30 days waits to be confirmed', async () => {
  await tapOffline(note(booking, 'From last month'));
  await server.switches({now: '2027-06-24T05:00:00Z'});
  await phone.provider.catchUp();
  await until(() => phone.state.phase === 'signedOut');
  await phone.signIn(doctor);
  await phone.provider.sendQueue();
  expect(causes()).toEqual(['tooOld']);

  phone.provider.store.dispatch(retried(phone.data.queue.actions[0].id));
  await phone.provider.sendQueue();
  expect(phone.data.cache.bookings.entities[booking.id].providerNote).toBe(
    'From last month',
  );
});

test('1,000 actions through every fault are each applied once and in order, or shown as refused', async () => {
  const dice = fc
    .sample(fc.noBias(fc.nat(999)), {seed: 2027, numRuns: 50_000})
    .values();
  const chance = percent => dice.next().value < percent * 10;
  const thread = await doctor.api('POST', '/threads', {
    facilityId: world.clinic.id,
    subject: 'Rota',
    text: 'Hello',
  });

  const applied = [];
  phone.network = async (request, send) => {
    if (chance(4)) {
      throw new RequestFailure('offline');
    }
    if (chance(3)) {
      throw new RequestFailure('fault', 503);
    }
    const answer = await send();
    if (request.clientId && !answer.replayed) {
      applied.push(request.clientId);
    }
    if (chance(6)) {
      throw new RequestFailure('offline');
    }
    return answer;
  };
  async function beSignedIn() {
    while (phone.state.phase !== 'signedIn') {
      await until(() => phone.state.phase !== 'starting');
      await phone.signIn(doctor).catch(() => {});
    }
    await phone.provider.restored;
  }

  const drainTo = most =>
    until(async () => {
      await beSignedIn();
      await phone.provider?.sendQueue();
      return phone.provider && selectWaiting(phone.data).length <= most;
    });

  const tapped = [];
  const visits = [];
  let clock = Date.parse('2027-05-24T05:00:00Z');
  for (let round = 0; round < 200; round++) {
    const visit = await server.booking(
      doctor,
      Date.parse('2027-06-20') + round * 1_800_000,
    );
    if (chance(10)) {
      await server.platform('POST', `/bookings/${visit.id}/confirm`);
    }
    visits.push(visit);
    for (const change of [
      mark(visit, 'arrived'),
      note(visit, 'first'),
      {kind: 'message', threadId: thread.id, text: `Round ${round}`},
      note(visit, 'second'),
    ]) {
      await beSignedIn();
      tapped.push(await phone.tap(change));
    }
    await beSignedIn();
    // The doctor sees the cache, which may or may not hold "arrived" by now.
    tapped.push(
      await phone.tap(
        mark(
          phone.data.cache.bookings.entities[visit.id] ?? visit,
          'completed',
        ),
      ),
    );

    if (round % 7 === 0) {
      await drainTo(10);
    }
    if (chance(15)) {
      await phone.launch();
    }
    if (round % 10 === 9) {
      // Past an access token's life, and three times past a session's.
      clock += round % 60 === 59 ? 8 * 86_400_000 : 20 * 60_000;
      await server.switches({now: new Date(clock).toISOString()});
    }
  }
  await drainTo(0);

  const refused = selectSetAside(phone.data).map(action => action.id);
  expect(tapped).toHaveLength(1000);
  expect(applied).toEqual(tapped.filter(id => !refused.includes(id)));
  expect(refused.length).toBeGreaterThan(0);
  expect(refused.length).toBeLessThan(100);

  phone.goOnline();
  await phone.provider.catchUp();
  const {bookings, messages} = phone.data.cache;
  expect(visits.map(({id}) => bookings.entities[id].providerNote)).toEqual(
    Array(200).fill('second'),
  );
  const texts = Object.values(messages.entities).map(message => message.text);
  expect(new Set(texts).size).toBe(texts.length);
}, 300_000);
