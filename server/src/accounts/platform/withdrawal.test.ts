import {clinicForEachTest, expectOk} from '../../../test/clinic';
import {addRecords} from '../../../test/records';

const clinic = clinicForEachTest();
const LISTS = [
  '/periods',
  '/bookings?affected=true',
  '/threads',
  '/feedback',
  '/notifications',
];

test("a facility's records vanish for the doctor, and stay for the facility", async () => {
  const {doctor, harbor, hill} = clinic;
  const ids = await addRecords(clinic, harbor);
  const {revision} = expectOk(await doctor.get('/changes'));
  await clinic.withdraw(harbor);

  for (const list of LISTS) {
    expect(expectOk(await doctor.get(list)).items).toEqual([]);
  }
  expect(expectOk(await doctor.get('/notifications')).unreadCount).toBe(0);
  expect(JSON.stringify(await doctor.get('/unavailability'))).not.toContain(
    ids.bookings,
  );
  expect(expectOk(await doctor.get('/me')).facilities).toMatchObject([
    {id: hill.id},
  ]);
  expect(expectOk(await doctor.get(`/changes?after=${revision}`)).reload).toBe(
    true,
  );
  for (const kind of ['bookings', 'periods']) {
    expect((await doctor.get(`/${kind}/${ids[kind]}`)).status).toBe(404);
    expectOk(await harbor.staff.get(`/platform/${kind}/${ids[kind]}`));
  }
});

test('its periods are closed, and restoring revives none', async () => {
  const {doctor, harbor, period} = clinic;
  const ids = await addRecords(clinic, harbor);
  await clinic.withdraw(harbor);
  expectOk(
    await harbor.staff.put(
      `/platform/providers/${doctor.id}/facilities/${harbor.id}`,
    ),
  );
  expect(expectOk(await doctor.get(`/periods/${period.id}`)).endedFrom).toBe(
    '2027-05-24',
  );
  expect(expectOk(await doctor.get(`/periods/${ids.periods}`)).status).toBe(
    'rejected',
  );
  expect(await clinic.freeStarts()).toEqual([]);
});
