import {note, until, worldForEachTest} from '../../../test/phone';
import {recordsReceived} from './cache';
import {selectStorageFailing} from './selectors';

const world = worldForEachTest();
let phone;
beforeEach(async () => {
  phone = world.phone;
  await phone.signIn(world.doctor);
  phone.goOffline();
  await phone.tap(note(world.booking, 'Unsent'));
});

const notes = () => phone.data.queue.actions.map(action => action.note);

async function cacheSixtyFullDays(staffNotes = '診察🩺'.repeat(100)) {
  const bookings = Array.from({length: 60 * 48}, (_, index) => ({
    ...world.booking,
    id: `b${index}`,
    staffNotes,
  }));
  phone.provider.store.dispatch(recordsReceived({bookings}));
  await phone.provider.flush();
  return phone.data.cache.bookings;
}

/** Replaces one of the storage's methods, for the keys of one part. */
function interfere(method, part, instead) {
  const real = phone.storage[method];
  phone.storage[method] = (key, ...rest) =>
    key.includes(`/${part}`)
      ? instead(() => real(key, ...rest), key)
      : real(key, ...rest);
}

function failing(times) {
  return proceed =>
    times-- > 0 ? Promise.reject(new Error('I/O error')) : proceed();
}

const slow = proceed =>
  new Promise(resume => setTimeout(resume, 300)).then(proceed);

test.each([
  ['refuses entries above 1 MB', () => proceed => proceed()],
  ['is slow', () => slow],
  ['throws once', () => failing(1)],
])(
  'the queue and 60 days of 48 bookings come back from a storage that %s',
  async (_, fault) => {
    const cached = await cacheSixtyFullDays();
    interfere('getItem', 'queue', fault());
    interfere('getItem', 'cache', fault());
    await phone.launch();
    expect(notes()).toEqual(['Unsent']);
    expect(phone.data.cache.bookings).toEqual(cached);
  },
);

test('a queue that cannot be read is reported, and not written over', async () => {
  const stored = phone.storage.entries.get(
    `providers/${world.doctor.id}/queue`,
  );
  interfere('getItem', 'queue', failing(5));
  const launched = phone.launch();
  await until(() => phone.provider && selectStorageFailing(phone.data));
  await phone.provider.flush();
  expect(phone.storage.entries.get(`providers/${world.doctor.id}/queue`)).toBe(
    stored,
  );
  await launched;
  expect([notes(), selectStorageFailing(phone.data)]).toEqual([
    ['Unsent'],
    false,
  ]);
});

test('a cache that cannot be read is loaded afresh', async () => {
  interfere('getItem', 'cache', failing(Infinity));
  await phone.launch();
  phone.goOnline();
  await phone.provider.catchUp();
  expect(phone.data.cache.bookings.ids).toEqual([world.booking.id]);
});

test('a failed write is shown, and tried again', async () => {
  interfere('setItem', 'queue', failing(2));
  await phone.tap(note(world.booking, 'Also unsent'));
  expect(selectStorageFailing(phone.data)).toBe(true);
  await until(() => !selectStorageFailing(phone.data));
  await phone.launch();
  expect(notes()).toEqual(['Unsent', 'Also unsent']);
});

test('a write that is cut short leaves the earlier cache whole, and no litter later', async () => {
  const earlier = await cacheSixtyFullDays();
  const entries = phone.storage.entries.size;
  let chunksLeft = 2;
  interfere('setItem', 'cache', proceed =>
    chunksLeft-- === 0 ? new Promise(() => {}) : proceed(),
  );
  cacheSixtyFullDays('Changed'.repeat(50));
  await until(() => chunksLeft < 0);
  await phone.launch();
  expect(phone.data.cache.bookings).toEqual(earlier);

  await cacheSixtyFullDays();
  expect(phone.storage.entries.size).toBe(entries);
});

test('a tap writes only the queue', async () => {
  const written = jest.spyOn(phone.storage, 'setItem');
  await phone.tap(note(world.booking, 'Another'));
  expect(written.mock.calls.map(([key]) => key.split('/').pop())).toEqual([
    'queue',
  ]);
});
