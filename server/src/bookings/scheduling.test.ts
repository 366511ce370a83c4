import {
  TOMORROW,
  at,
  clinicForEachTest,
  expectOk,
  invalidOn,
} from '../../test/clinic';

const clinic = clinicForEachTest();
const {server, book, tryToBook, refused, freeStarts} = clinic;
const urlOf = booking => `/platform/bookings/${booking.id}`;
const times = (...list) => list.map(time => at(time));

describe('free slots', () => {
  test('leave out live bookings at any facility, and give back the others', async () => {
    await book(at('09:00'));
    await book(at('09:45'), {facilityId: clinic.hill.id, override: true});
    const cancelled = await book(at('11:00'));
    await clinic.harbor.staff.post(`${urlOf(cancelled)}/cancel`);
    expect(await freeStarts()).toEqual(times('10:30', '11:00', '11:30'));
    expect(await freeStarts(TOMORROW, clinic.hill)).toEqual([]);
  });

  test('start in the future', async () => {
    server.clock.set(at('11:00'));
    expect(await freeStarts()).toEqual(times('11:30'));
  });

  test('are blocked by a long visit that began before the range', async () => {
    await book(at('23:00', '2027-05-24'), {minutes: 12 * 60, override: true});
    expect(await freeStarts(`from=${at('10:00')}&to=${at('11:30')}`)).toEqual(
      times('11:00'),
    );
  });

  test('come in pages', async () => {
    const url = `/platform/providers/${clinic.doctor.id}/slots?facilityId=${clinic.harbor.id}&${TOMORROW}&limit=4`;
    const {nextCursor} = expectOk(await server.operator.get(url));
    expect(
      expectOk(await server.operator.get(`${url}&cursor=${nextCursor}`)),
    ).toEqual({
      items: [
        {startAt: at('11:00'), endAt: at('11:30')},
        {startAt: at('11:30'), endAt: at('12:00')},
      ],
      nextCursor: null,
    });
    expect(await server.operator.get(`${url}&cursor=x`)).toMatchObject(
      invalidOn('cursor'),
    );
  });

  test('are given for at most 366 days', async () => {
    const url = `/platform/providers/${clinic.doctor.id}/slots?facilityId=${clinic.harbor.id}&from=${at('09:00')}`;
    expect(
      await server.operator.get(`${url}&to=${at('09:00', '2028-06-01')}`),
    ).toMatchObject(invalidOn('to', 'too_long'));
    expect(await server.operator.get(`${url}&to=soon`)).toMatchObject(
      invalidOn('to', 'invalid_format'),
    );
  });
});

describe('a new booking', () => {
  test('takes any offset and a phone number as people write it', async () => {
    const booking = await book('2027-05-25T09:00:00+03:00', {
      patientPhone: '00966 (0)51-234 5678',
    });
    expect(booking).toMatchObject({
      status: 'booked',
      startAt: '2027-05-25T06:00:00.000Z',
      patientPhone: '+966512345678',
    });
  });

  test('covers consecutive slots, across two periods too', async () => {
    await clinic.approveHours(clinic.harbor, {
      dailyStart: '12:00',
      dailyEnd: '13:00',
      slotMinutes: 20,
    });
    await book(at('11:30'), {minutes: 55});
    expect((await freeStarts()).slice(-2)).toEqual(times('11:00', '12:40'));
  });

  test.each([
    ['outside the hours', at('08:00'), 30],
    ['off the start of a slot', at('09:10'), 20],
    ['past the closing time', at('11:30'), 45],
    ['into a taken slot', at('09:30'), 45],
    ['in the past', at('09:00', '2027-05-24'), 30],
  ])('is refused %s', async (_name, startAt, minutes) => {
    await book(at('10:00'));
    expect(await refused(() => tryToBook(startAt, {minutes}))).toMatchObject(
      invalidOn('startAt', 'not_free'),
    );
  });

  test.each([0, -30, 12 * 60 + 1])('cannot last %d minutes', async minutes => {
    expect(
      await refused(() => tryToBook(at('09:00'), {minutes, override: true})),
    ).toMatchObject(invalidOn('endAt'));
  });

  test('can be forced anywhere but onto another, and only by staff', async () => {
    const past = at('07:05', '2027-05-20');
    const forced = clinic.visit(past, {override: true});
    expect(
      (
        await refused(() =>
          clinic.harbor.patientApp.post('/platform/bookings', forced),
        )
      ).status,
    ).toBe(403);
    expectOk(await clinic.harbor.staff.post('/platform/bookings', forced));
    expect(
      await refused(() =>
        tryToBook(past, {facilityId: clinic.hill.id, override: true}),
      ),
    ).toMatchObject(invalidOn('startAt'));
  });

  test('has one winner among eight for one slot', async () => {
    const replies = await Promise.all(
      Array.from({length: 8}, () => tryToBook(at('09:00'))),
    );
    expect(replies.map(reply => reply.status).sort()).toEqual([
      200,
      ...Array(7).fill(422),
    ]);
  });
});

describe('a change', () => {
  test('of start keeps the length, and the booking does not block itself', async () => {
    const booking = await book(at('09:00'), {minutes: 60});
    const moved = expectOk(
      await clinic.harbor.patientApp.patch(urlOf(booking), {
        startAt: at('09:30'),
      }),
    );
    expect(moved.endAt).toBe(at('10:30'));
    expect(await freeStarts()).toEqual(
      times('09:00', '10:30', '11:00', '11:30'),
    );
  });

  test('of time passes the test of a new booking', async () => {
    const booking = await book(at('09:00'));
    await book(at('09:30'));
    const change = fields =>
      refused(() => clinic.harbor.staff.patch(urlOf(booking), fields));
    expect(
      await change({startAt: at('09:30'), staffNotes: 'Moved'}),
    ).toMatchObject(invalidOn('startAt'));
    expect(await change({endAt: at('10:00')})).toMatchObject(
      invalidOn('startAt'),
    );
    expect(await change({endAt: at('08:00')})).toMatchObject(
      invalidOn('endAt'),
    );
    expect(expectOk(await change({startAt: at('09:00')}))).toEqual(booking);
  });

  test('is refused once the patient has arrived, staff notes aside', async () => {
    const booking = await book(at('09:00'));
    await clinic.mark(booking, 'arrived');
    const {staff} = clinic.harbor;
    for (const request of [
      () => staff.patch(urlOf(booking), {startAt: at('10:00')}),
      () => staff.post(`${urlOf(booking)}/confirm`),
      () => staff.post(`${urlOf(booking)}/cancel`),
    ]) {
      expect(await refused(request)).toMatchObject({
        status: 409,
        body: {current: {status: 'arrived'}},
      });
    }
    expect(
      expectOk(await staff.patch(urlOf(booking), {staffNotes: 'Room 4'}))
        .staffNotes,
    ).toBe('Room 4');
  });
});

test('each step notifies the doctor, without naming the patient', async () => {
  const booking = await book(at('09:00'));
  const {staff} = clinic.harbor;
  await staff.post(`${urlOf(booking)}/confirm`);
  await staff.patch(urlOf(booking), {startAt: at('10:00')});
  await staff.patch(urlOf(booking), {staffNotes: 'Mei Tanaka needs a ramp.'});
  await staff.post(`${urlOf(booking)}/cancel`);

  const notices = await clinic.notices();
  expect(
    notices.map(({kind, title, body}) => `${kind}: ${title}: ${body}`),
  ).toEqual([
    'new_booking: New booking: Tue 25 May, 09:00 at Harbor Clinic.',
    'booking_changed: Booking confirmed: Tue 25 May, 09:00 at Harbor Clinic.',
    'booking_changed: Booking moved: Tue 25 May, 10:00 at Harbor Clinic. It was Tue 25 May, 09:00.',
    'booking_changed: Staff notes changed: Tue 25 May, 10:00 at Harbor Clinic.',
    'booking_cancelled: Booking cancelled: Tue 25 May, 10:00 at Harbor Clinic.',
  ]);
  expect(new Set(notices.map(notice => notice.refId))).toEqual(
    new Set([booking.id]),
  );
});
