import {at, clinicForEachTest, expectOk, invalidOn} from '../../test/clinic';

const clinic = clinicForEachTest();
const {server, book, tryToBook, activate, refused, read} = clinic;
const preview = (startAt, endAt) =>
  clinic.doctor.get(
    `/unavailability/preview?startAt=${startAt}&endAt=${endAt}`,
  );
const end = ({id}, doctor = clinic.doctor) =>
  doctor.post(`/unavailability/${id}/end`);
const records = async () =>
  expectOk(await clinic.doctor.get('/unavailability')).items;

test('activation marks the expected bookings that intersect the window, at every facility', async () => {
  const touching = await book(at('09:00'));
  const straddling = await book(at('09:30'), {minutes: 60});
  const arrived = await book(at('10:30'));
  await clinic.mark(arrived, 'arrived');
  const elsewhere = await book(at('13:00'), {
    facilityId: clinic.hill.id,
    override: true,
  });
  await book(at('14:00'), {override: true});
  const {revision} = expectOk(await clinic.doctor.get('/changes'));

  expect(
    expectOk(await refused(() => preview(at('09:45'), at('14:00')))),
  ).toEqual({count: 2});
  const emergency = expectOk(await activate(at('09:45'), at('14:00')));

  expect(emergency).toMatchObject({
    status: 'active',
    note: '',
    affectedBookingIds: [straddling.id, elsewhere.id],
  });
  expect(await read(straddling)).toMatchObject({
    affectedBy: emergency.id,
    resolution: 'none',
  });
  expect((await read(touching)).affectedBy).toBeNull();
  const {changed} = expectOk(
    await clinic.doctor.get(`/changes?after=${revision}`),
  );
  expect(changed.unavailability).toEqual([emergency]);
  expect(changed.bookings).toHaveLength(2);
});

test.each([
  [at('11:59', '2027-05-23'), at('09:00'), 'startAt', 'too_early'],
  [at('09:00'), at('09:00'), 'endAt', 'end_before_start'],
  [at('09:00', '2027-05-24'), at('12:00', '2027-05-24'), 'endAt', 'in_past'],
  [at('09:00'), at('09:01', '2027-06-08'), 'endAt', 'too_long'],
])(
  'the window from %s to %s is refused',
  async (startAt, endAt, field, code) => {
    expect(await refused(() => activate(startAt, endAt))).toMatchObject(
      invalidOn(field, code),
    );
    expect(await preview(startAt, endAt)).toMatchObject(invalidOn(field, code));
  },
);

test('one record is active at a time, even before its start', async () => {
  const replies = await Promise.all([
    activate(at('09:00'), at('10:00')),
    activate(at('11:00'), at('12:00')),
  ]);
  const [won, lost] = replies.sort((a, b) => a.status - b.status);
  expect(lost).toMatchObject({status: 409, body: {current: expectOk(won)}});
  expect(await records()).toEqual([won.body]);
});

test('ending early frees the slots and keeps the bookings affected', async () => {
  const booking = await book(at('09:00'));
  const emergency = expectOk(await activate(at('00:00'), at('24:00')));
  expect(await clinic.freeStarts()).toEqual([]);
  const colleague = await server.doctor(clinic.harbor);
  expect((await refused(() => end(emergency, colleague))).status).toBe(404);

  expect(expectOk(await end(emergency)).status).toBe('ended');
  expect(await clinic.freeStarts()).toHaveLength(5);
  expect((await read(booking)).affectedBy).toBe(emergency.id);
  expect((await refused(() => end(emergency))).status).toBe(409);
});

test('a record expires at its end, with nothing to run', async () => {
  const emergency = expectOk(await activate(at('09:00'), at('10:00')));
  await clinic.moveClockTo(at('10:00'));
  expect(await refused(() => end(emergency))).toMatchObject({
    status: 409,
    body: {current: {status: 'expired'}},
  });
  expectOk(await activate(at('10:00'), at('11:00')));
  expect((await records()).map(record => record.status)).toEqual([
    'active',
    'expired',
  ]);
});

test('a booking that staff force into the window is affected', async () => {
  const moved = await book(at('11:00'));
  const emergency = expectOk(await activate(at('09:00'), at('11:00')));
  expect(await refused(() => tryToBook(at('09:00')))).toMatchObject(
    invalidOn('startAt'),
  );

  const forced = await book(at('09:00'), {override: true});
  await server.operator.patch(`/platform/bookings/${moved.id}`, {
    startAt: at('10:00'),
    override: true,
  });
  expect(forced.affectedBy).toBe(emergency.id);
  expect((await read(moved)).affectedBy).toBe(emergency.id);
  expect((await records())[0].affectedBookingIds).toEqual([
    forced.id,
    moved.id,
  ]);
});

test('bookings that race an activation are refused or affected', async () => {
  const attempt = times => times.map(time => tryToBook(at(time)));
  await Promise.all([
    ...attempt(['09:00', '09:30', '10:00']),
    preview(at('00:00'), at('24:00')).then(() =>
      activate(at('00:00'), at('24:00')),
    ),
    ...attempt(['10:30', '11:00', '11:30']),
  ]);

  const [emergency] = await records();
  const {items} = expectOk(await clinic.doctor.get('/bookings'));
  expect(items.filter(booking => booking.affectedBy !== emergency.id)).toEqual(
    [],
  );
  expect(emergency.affectedBookingIds).toEqual(
    items.map(booking => booking.id),
  );
});

test("a withdrawn facility's bookings are neither counted nor listed", async () => {
  await book(at('09:00'));
  await clinic.withdraw(clinic.harbor);
  expect(expectOk(await preview(at('00:00'), at('24:00')))).toEqual({count: 0});
  expect(
    expectOk(await activate(at('00:00'), at('24:00'))).affectedBookingIds,
  ).toEqual([]);
});
