import {at, clinicForEachTest, expectOk, invalidOn} from '../../test/clinic';

const clinic = clinicForEachTest();
const {book, tryToBook, refused, read} = clinic;
const later = time => at(time, '2027-05-26');
const LATER_DAY = `from=${later('00:00')}&to=${later('24:00')}`;
const urlOf = booking => `/platform/bookings/${booking.id}`;

const ask = (booking, request) =>
  clinic.doctor.post(`/bookings/${booking.id}/resolution`, request);
const propose = (booking, startAt) =>
  ask(booking, {action: 'propose', startAt});
const decide = (booking, decision) =>
  clinic.harbor.staff.post(`${urlOf(booking)}/resolution`, {decision});
const lastNotice = async () => (await clinic.notices()).at(-1);

let short;
let long;
let emergency;
beforeEach(async () => {
  short = await book(at('09:00'));
  long = await book(at('10:00'), {minutes: 60});
  emergency = expectOk(await clinic.activate(at('00:00'), at('24:00')));
});

describe('a proposal', () => {
  test("is offered the places that fit the visit's length", async () => {
    await book(later('10:00'));
    const {items} = expectOk(
      await clinic.doctor.get(
        `/bookings/${long.id}/slots?from=${at('00:00')}&to=${later('24:00')}`,
      ),
    );
    expect(items).toEqual([
      {startAt: later('09:00'), endAt: later('10:00')},
      {startAt: later('10:30'), endAt: later('11:30')},
      {startAt: later('11:00'), endAt: later('12:00')},
    ]);
  });

  test("must be a free slot at the booking's facility, outside the emergency", async () => {
    await clinic.approveHours(clinic.hill, {
      dailyStart: '14:00',
      dailyEnd: '16:00',
    });
    for (const startAt of [
      later('13:00'),
      later('14:00'),
      later('11:30'),
      at('11:00'),
    ]) {
      expect(await refused(() => propose(long, startAt))).toMatchObject(
        invalidOn('startAt', 'not_free'),
      );
    }
  });

  test('holds its slots against everyone but itself', async () => {
    expect(expectOk(await propose(long, later('09:00')))).toMatchObject({
      resolution: 'reschedule_proposed',
      proposedStartAt: later('09:00'),
      startAt: at('10:00'),
    });
    expect(await refused(() => propose(short, later('09:30')))).toMatchObject(
      invalidOn('startAt'),
    );
    expect(
      await refused(() => tryToBook(later('09:45'), {override: true})),
    ).toMatchObject(invalidOn('startAt'));
    expectOk(await propose(long, later('09:30')));
  });

  test.each([
    ['is declined', () => decide(short, 'decline')],
    ['becomes a request to cancel', () => ask(short, {action: 'cancel'})],
    [
      'is cancelled',
      () => clinic.harbor.patientApp.post(`${urlOf(short)}/cancel`),
    ],
    [
      'is kept after all',
      async () => clinic.mark(await read(short), 'arrived'),
    ],
  ])('gives its slots back when it %s', async (_name, act) => {
    await propose(short, later('09:00'));
    expect(await clinic.freeStarts(LATER_DAY)).not.toContain(later('09:00'));
    expectOk(await act());
    expect(await clinic.freeStarts(LATER_DAY)).toContain(later('09:00'));
  });

  test('needs an unresolved booking', async () => {
    const unaffected = await book(later('09:00'));
    expect(
      (await refused(() => propose(unaffected, later('10:00')))).status,
    ).toBe(409);
    expect(await refused(() => ask(short, {action: 'ignore'}))).toMatchObject(
      invalidOn('action'),
    );
  });

  test.each([
    ['another proposal', () => propose(long, later('09:00'))],
    ['a booking', () => tryToBook(later('09:00'))],
  ])('racing %s for one slot has one winner', async (_name, rival) => {
    const replies = await Promise.all([
      propose(short, later('09:00')),
      rival(),
    ]);
    expect(replies.map(reply => reply.status).sort()).toEqual([200, 422]);
  });
});

describe('a decision', () => {
  test('to confirm a proposal moves the visit', async () => {
    await propose(long, later('09:00'));
    expect(expectOk(await decide(long, 'confirm'))).toMatchObject({
      startAt: later('09:00'),
      endAt: later('10:00'),
      status: 'booked',
      resolution: 'resolved_rescheduled',
      proposedStartAt: null,
    });
    expect(await lastNotice()).toMatchObject({
      kind: 'resolution_decided',
      title: 'New time confirmed',
    });
    expect((await refused(() => decide(long, 'confirm'))).status).toBe(409);
    expect((await refused(() => ask(long, {action: 'cancel'}))).status).toBe(
      409,
    );
  });

  test('to confirm a request cancels the visit', async () => {
    await ask(short, {action: 'cancel'});
    expect((await read(short)).status).toBe('booked');
    expect(expectOk(await decide(short, 'confirm'))).toMatchObject({
      status: 'cancelled',
      resolution: 'resolved_cancelled',
    });
    expect(await lastNotice()).toMatchObject({
      kind: 'resolution_decided',
      title: 'Cancellation confirmed',
    });
  });

  test('to decline returns the resolution to none', async () => {
    await propose(short, later('09:00'));
    expect(expectOk(await decide(short, 'decline'))).toMatchObject({
      resolution: 'none',
      proposedStartAt: null,
      affectedBy: emergency.id,
    });
    expect(await lastNotice()).toMatchObject({
      kind: 'resolution_decided',
      title: 'Proposed time declined',
    });
  });

  test.each([
    ['has passed', () => clinic.moveClockTo(later('09:00'))],
    [
      'has lost its period',
      () =>
        clinic.harbor.staff.post(`/platform/periods/${clinic.period.id}/end`, {
          from: '2027-05-26',
        }),
    ],
    [
      'lies in a new emergency',
      async () => {
        await clinic.doctor.post(`/unavailability/${emergency.id}/end`);
        await clinic.activate(later('00:00'), later('24:00'));
      },
    ],
  ])('cannot confirm a time that %s', async (_name, act) => {
    await propose(short, later('09:00'));
    await act();
    expect(await refused(() => decide(short, 'confirm'))).toMatchObject({
      status: 409,
      body: {current: {resolution: 'reschedule_proposed'}},
    });
  });

  test('needs a request, and a staff key', async () => {
    expect((await refused(() => decide(short, 'confirm'))).status).toBe(409);
    await ask(short, {action: 'cancel'});
    const {status} = await refused(() =>
      clinic.harbor.patientApp.post(`${urlOf(short)}/resolution`, {
        decision: 'confirm',
      }),
    );
    expect(status).toBe(403);
  });
});

test('a cancellation, or a move out of the window, resolves a booking', async () => {
  await clinic.harbor.patientApp.post(`${urlOf(short)}/cancel`);
  await clinic.harbor.staff.patch(urlOf(long), {
    startAt: at('15:00'),
    override: true,
  });
  expect((await read(long)).resolution).toBe('none');
  await clinic.harbor.staff.patch(urlOf(long), {startAt: later('09:00')});
  await book(later('11:00'));

  const {items} = expectOk(await clinic.doctor.get('/bookings?affected=true'));
  expect(items.map(booking => booking.resolution)).toEqual([
    'resolved_cancelled',
    'resolved_rescheduled',
  ]);
});

test('staff can list the requests that wait for them', async () => {
  await ask(long, {action: 'cancel'});
  const {items} = expectOk(
    await clinic.harbor.staff.get(
      '/platform/bookings?resolution=cancel_requested',
    ),
  );
  expect(items.map(booking => booking.id)).toEqual([long.id]);
});
