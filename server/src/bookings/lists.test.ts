import {
  TOMORROW,
  at,
  clinicForEachTest,
  expectOk,
  invalidOn,
} from '../../test/clinic';

const clinic = clinicForEachTest();
const {server, book} = clinic;
const idsOf = reply => expectOk(reply).items.map(booking => booking.id);

test('a doctor gets their own bookings by start, with the end of the range left out', async () => {
  const late = await book(at('10:00'));
  const early = await book(at('09:00'));
  await book(at('11:00'));
  const colleague = await server.doctor(clinic.harbor);
  const theirs = await book(at('09:30'), {
    providerId: colleague.id,
    override: true,
  });

  const range = `from=${at('09:00')}&to=${at('11:00')}`;
  expect(idsOf(await clinic.doctor.get(`/bookings?${range}`))).toEqual([
    early.id,
    late.id,
  ]);
  expect((await clinic.doctor.get(`/bookings/${theirs.id}`)).status).toBe(404);
  expect(
    (await clinic.refused(() => clinic.mark(theirs, 'arrived'))).status,
  ).toBe(404);
});

test('pages follow on from each other', async () => {
  const ids = [];
  for (const time of ['09:00', '09:30', '10:00']) {
    ids.push((await book(at(time))).id);
  }
  const first = await clinic.doctor.get(`/bookings?${TOMORROW}&limit=2`);
  const second = await clinic.doctor.get(
    `/bookings?${TOMORROW}&limit=2&cursor=${first.body.nextCursor}`,
  );
  expect([...idsOf(first), ...idsOf(second)]).toEqual(ids);
  expect(second.body.nextCursor).toBeNull();
});

test.each([
  ['from=tomorrow', 'from'],
  ['affected=perhaps', 'affected'],
  ['cursor=nonsense', 'cursor'],
  ['limit=1001', 'limit'],
])('%s is refused', async (query, field) => {
  expect(await clinic.doctor.get(`/bookings?${query}`)).toMatchObject(
    invalidOn(field),
  );
});

test('a facility that withdraws keeps its bookings, and the doctor loses them', async () => {
  const lost = await book(at('09:00'));
  const kept = await book(at('14:00'), {
    facilityId: clinic.hill.id,
    override: true,
  });
  const repeatable = {headers: {'idempotency-key': 'tap-1'}};
  expectOk(await clinic.mark(lost, 'arrived', repeatable));
  await clinic.withdraw(clinic.harbor);

  expect(idsOf(await clinic.doctor.get('/bookings?limit=1'))).toEqual([
    kept.id,
  ]);
  expect((await clinic.doctor.get(`/bookings/${lost.id}`)).status).toBe(404);
  expect((await clinic.mark(lost, 'arrived', repeatable)).status).toBe(404);
  expect(idsOf(await clinic.harbor.staff.get('/platform/bookings'))).toEqual([
    lost.id,
  ]);
  expect(await clinic.freeStarts()).toEqual([]);
  expect(
    await clinic.refused(() => clinic.tryToBook(at('10:00'), {override: true})),
  ).toMatchObject(invalidOn('providerId'));
});

test("a facility's key reaches no other facility's bookings or doctors", async () => {
  const booking = await book(at('09:00'));
  const {staff} = clinic.hill;
  const url = `/platform/bookings/${booking.id}`;
  const stranger = await server.doctor(clinic.harbor);

  for (const request of [
    () => staff.get(url),
    () => staff.patch(url, {staffNotes: 'Hello'}),
    () => staff.post(`${url}/confirm`),
    () => staff.post(`${url}/cancel`),
    () => staff.post(`${url}/resolution`, {decision: 'confirm'}),
    () => staff.get(`/platform/bookings?facilityId=${clinic.harbor.id}`),
    () => staff.post('/platform/bookings', clinic.visit(at('10:00'))),
    () =>
      staff.post(
        '/platform/bookings',
        clinic.visit(at('10:00'), {
          providerId: stranger.id,
          facilityId: clinic.hill.id,
          override: true,
        }),
      ),
    () =>
      staff.get(
        `/platform/providers/${clinic.doctor.id}/slots?facilityId=${clinic.harbor.id}&${TOMORROW}`,
      ),
  ]) {
    expect((await clinic.refused(request)).status).toBe(404);
  }
  expect(
    idsOf(await staff.get(`/platform/bookings?providerId=${clinic.doctor.id}`)),
  ).toEqual([]);
  expect(idsOf(await server.operator.get('/platform/bookings'))).toEqual([
    booking.id,
  ]);
});

test('a catch-up carries the booking that changed, and no other', async () => {
  const booking = await book(at('09:00'));
  await book(at('09:30'));
  const {revision} = expectOk(await clinic.doctor.get('/changes'));
  await clinic.harbor.patientApp.post(
    `/platform/bookings/${booking.id}/cancel`,
  );

  const {changed} = expectOk(
    await clinic.doctor.get(`/changes?after=${revision}`),
  );
  expect(changed.bookings).toEqual([await clinic.read(booking)]);
  expect(changed.bookings[0].status).toBe('cancelled');
});
