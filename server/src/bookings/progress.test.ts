import {NOW} from '../../test/harness';
import {at, clinicForEachTest, expectOk, invalidOn} from '../../test/clinic';

const clinic = clinicForEachTest();
const {server, book, mark, refused} = clinic;
const note = (booking, text) =>
  clinic.doctor.post(`/bookings/${booking.id}/note`, {note: text});

describe('a status change', () => {
  test('is recorded with its author and client id, and raises updatedAt on a still clock', async () => {
    const booked = await book(at('09:00'));
    const arrived = expectOk(
      await mark(booked, 'arrived', {headers: {'idempotency-key': 'tap-1'}}),
    );
    const completed = expectOk(await mark(arrived, 'completed'));

    expect(completed.history).toEqual([
      {
        at: NOW,
        from: null,
        to: 'booked',
        by: 'Operator',
        byRole: 'platform',
        clientId: null,
      },
      {
        at: NOW,
        from: 'booked',
        to: 'arrived',
        by: 'Dr. Sample',
        byRole: 'provider',
        clientId: 'tap-1',
      },
      {
        at: NOW,
        from: 'arrived',
        to: 'completed',
        by: 'Dr. Sample',
        byRole: 'provider',
        clientId: null,
      },
    ]);
    expect(booked.updatedAt < arrived.updatedAt).toBe(true);
    expect(arrived.updatedAt < completed.updatedAt).toBe(true);
  });

  test('sent again is replayed, though its updatedAt is stale by then', async () => {
    const booking = await book(at('09:00'));
    const repeatable = {headers: {'idempotency-key': 'tap-1'}};
    const first = expectOk(await mark(booking, 'arrived', repeatable));
    expect(
      expectOk(await refused(() => mark(booking, 'arrived', repeatable))),
    ).toEqual(first);
  });

  test('loses to a change on the server', async () => {
    const booking = await book(at('09:00'));
    await clinic.harbor.staff.post(`/platform/bookings/${booking.id}/confirm`);
    expect(await refused(() => mark(booking, 'arrived'))).toMatchObject({
      status: 409,
      body: {code: 'conflict', current: {status: 'confirmed'}},
    });
  });

  test('must be a listed one', async () => {
    const booking = await book(at('09:00'));
    expect((await refused(() => mark(booking, 'completed'))).status).toBe(409);
    for (const status of ['cancelled', 'confirmed', 'booked', 'gone']) {
      expect(await refused(() => mark(booking, status))).toMatchObject(
        invalidOn('status'),
      );
    }
  });

  test('to no-show is allowed from exactly 15 minutes after the start', async () => {
    const booking = await book(at('09:00'));
    await clinic.moveClockTo(Date.parse(at('09:15')) - 1);
    expect(await refused(() => mark(booking, 'no_show'))).toMatchObject(
      invalidOn('status', 'too_early'),
    );
    server.clock.advance(1);
    expect(expectOk(await mark(booking, 'no_show')).status).toBe('no_show');
  });

  test('racing a cancellation has one winner', async () => {
    const booking = await book(at('09:00'));
    const replies = await Promise.all([
      mark(booking, 'arrived'),
      clinic.harbor.patientApp.post(`/platform/bookings/${booking.id}/cancel`),
    ]);
    expect(replies.map(reply => reply.status).sort()).toEqual([200, 409]);
    expect((await clinic.read(booking)).history).toHaveLength(2);
  });
});

describe('the private note', () => {
  test('leaves updatedAt alone, and still reaches the other phones', async () => {
    const booking = await book(at('09:00'));
    const {revision} = expectOk(await clinic.doctor.get('/changes'));
    const noted = expectOk(await note(booking, 'Check the dose.'));

    expect(noted).toEqual({...booking, providerNote: 'Check the dose.'});
    const {changed} = expectOk(
      await clinic.doctor.get(`/changes?after=${revision}`),
    );
    expect(changed.bookings).toEqual([noted]);
  });

  test('takes 1,000 characters, whatever the status', async () => {
    const booking = await book(at('09:00'));
    await clinic.harbor.staff.post(`/platform/bookings/${booking.id}/cancel`);
    expectOk(await note(booking, '🩺'.repeat(1000)));
    expect(await refused(() => note(booking, 'a'.repeat(1001)))).toMatchObject(
      invalidOn('note', 'too_long'),
    );
  });

  test('never reaches the platform', async () => {
    const booking = await book(at('09:00'));
    await note(booking, 'For my eyes only');
    const {staff} = clinic.harbor;
    const url = `/platform/bookings/${booking.id}`;
    const repeatable = {headers: {'idempotency-key': 'desk-1'}};

    const replies = [
      await staff.get('/platform/bookings'),
      await staff.get(url),
      await staff.patch(url, {startAt: at('10:00')}),
      await staff.post(`${url}/confirm`, {}, repeatable),
      await staff.post(`${url}/confirm`, {}, repeatable),
      await staff.post(`${url}/confirm`),
      await staff.post(`${url}/resolution`, {decision: 'confirm'}),
      await staff.post(`${url}/cancel`),
    ];
    const stored = await server.db.selectFrom('replays').selectAll().execute();

    expect(replies.map(reply => reply.status)).toEqual([
      200, 200, 200, 200, 200, 409, 409, 200,
    ]);
    expect(JSON.stringify([replies, stored])).not.toMatch(
      /providerNote|my eyes/,
    );
  });
});
