import {worldForEachTest} from '../../../test/phone';
import {saveDraftRequest} from '../../services/api/periods';
import {recordsReceived} from './cache';
import {requestRecord} from './requests';

const world = worldForEachTest();
let server, doctor, booking, phone;
beforeEach(() => {
  ({server, doctor, booking, phone} = world);
});

const cached = () => phone.data.cache.bookings;

test('a first load shows Today before the rest has arrived', async () => {
  await server.booking(doctor, '2027-06-10T09:00+03:00');
  let whileLoadingTheRest;
  phone.network = (request, send) => {
    if (request.url === '/periods') {
      whileLoadingTheRest = cached().ids;
    }
    return send();
  };
  await phone.signIn(doctor);
  expect(whileLoadingTheRest).toEqual([booking.id]);
  expect(cached().ids).toHaveLength(2);
});

test('a change elsewhere costs one request, and a late reply does not undo it', async () => {
  await phone.signIn(doctor);
  await server.platform('POST', `/bookings/${booking.id}/cancel`);
  phone.requests.length = 0;
  await phone.provider.catchUp();
  phone.provider.store.dispatch(recordsReceived({bookings: [booking]}));
  expect(phone.requests.map(({url}) => url)).toEqual(['/changes']);
  expect(cached().entities[booking.id].status).toBe('cancelled');
  expect(phone.data.cache.unreadCount).toBe(2);
});

test("a withdrawn facility's records leave the cache, and stay out", async () => {
  const hospital = await server.facility({name: 'Central Hospital'});
  const both = await server.doctor(world.clinic, hospital);
  const kept = await server.booking(both, '2027-05-24T09:00+03:00');
  const lost = await server.booking(both, '2027-05-24T10:00+03:00', {
    facilityId: hospital.id,
  });
  await phone.signIn(both);
  expect(cached().ids).toEqual([kept.id, lost.id]);

  await server.platform(
    'DELETE',
    `/providers/${both.id}/facilities/${hospital.id}`,
  );
  await phone.provider.catchUp();
  phone.provider.store.dispatch(recordsReceived({bookings: [lost]}));
  await phone.provider.flush();
  expect(cached().ids).toEqual([kept.id]);
  expect(phone.storage.text()).not.toContain(hospital.id);
});

test('as days pass, old bookings leave and far ones come into view', async () => {
  const far = await server.booking(doctor, '2027-07-29T09:00+03:00');
  await phone.signIn(doctor);
  expect(cached().ids).toEqual([booking.id]);
  await server.switches({now: '2027-05-30T05:00:00Z'});
  // The first reply sets the app's clock.
  await phone.provider.catchUp();
  await phone.provider.catchUp();
  expect(cached().ids).toEqual([far.id]);
});

test('a double tap and a retry after a lost reply make one record', async () => {
  await phone.signIn(doctor);
  const fields = {
    facilityId: world.clinic.id,
    startDate: '2027-06-01',
    endDate: '2027-06-30',
    weekdays: [1],
    dailyStart: '09:00',
    dailyEnd: '12:00',
    slotMinutes: 20,
  };
  const save = () =>
    phone.provider.store.dispatch(
      requestRecord('periods', saveDraftRequest(null, fields)),
    );
  await server.switches({failWith: 'lost-reply', times: 1});
  await expect(save()).rejects.toMatchObject({kind: 'offline'});
  await Promise.all([save(), save()]);
  expect((await doctor.api('GET', '/periods')).items).toHaveLength(1);
  expect(phone.data.cache.periods.ids).toHaveLength(1);
});
