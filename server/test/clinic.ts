import {MINUTE_MS, toIso} from '@doctor-companion/domain';
import {serverForEachTest} from './harness';

/** A time on Tuesday 25 May 2027, the day after NOW, at the default facility. */
export const at = (time, date = '2027-05-25') =>
  toIso(Date.parse(`${date}T${time}:00+03:00`));

export const TOMORROW = `from=${at('00:00')}&to=${at('24:00')}`;

export function expectOk(reply) {
  expect(reply).toMatchObject({status: 200});
  return reply.body;
}

/**
 * For each test: a facility, and a doctor with approved hours there from 09:00
 * to 12:00 every day, in slots of 30 minutes.
 */
export function clinicForEachTest() {
  const server = serverForEachTest();
  const clinic = {
    server,

    async approveHours(facility, hours = {}) {
      const {id} = expectOk(
        await clinic.doctor.post('/periods', {
          facilityId: facility.id,
          startDate: '2027-05-24',
          endDate: '2027-06-30',
          weekdays: [1, 2, 3, 4, 5, 6, 7],
          dailyStart: '09:00',
          dailyEnd: '12:00',
          slotMinutes: 30,
          ...hours,
        }),
      );
      expectOk(await clinic.doctor.post(`/periods/${id}/submit`));
      return expectOk(
        await facility.staff.post(`/platform/periods/${id}/approve`),
      );
    },

    visit: (startAt, {minutes = 30, ...fields} = {}) => ({
      providerId: clinic.doctor.id,
      facilityId: clinic.harbor.id,
      patientName: 'Mei Tanaka',
      patientAge: 41,
      patientSex: 'f',
      patientPhone: '+12025550143',
      visitType: 'in_person',
      startAt,
      endAt: toIso(Date.parse(startAt) + minutes * MINUTE_MS),
      ...fields,
    }),

    tryToBook: (...visit) =>
      server.operator.post('/platform/bookings', clinic.visit(...visit)),

    book: async (...visit) => expectOk(await clinic.tryToBook(...visit)),

    read: async ({id}) => expectOk(await clinic.doctor.get(`/bookings/${id}`)),

    mark: (booking, status, options) =>
      clinic.doctor.post(
        `/bookings/${booking.id}/status`,
        {status, expectedUpdatedAt: booking.updatedAt},
        options,
      ),

    activate: (startAt, endAt) =>
      clinic.doctor.post('/unavailability', {
        startAt,
        endAt,
        reasonCategory: 'illness',
      }),

    async freeStarts(range = TOMORROW, facility = clinic.harbor) {
      const url = `/platform/providers/${clinic.doctor.id}/slots?facilityId=${facility.id}&${range}`;
      return expectOk(await facility.patientApp.get(url)).items.map(
        slot => slot.startAt,
      );
    },

    /** Moves the clock, and signs in again since the access token has aged. */
    async moveClockTo(instant) {
      server.clock.set(instant);
      Object.assign(clinic.doctor, await server.signIn(clinic.doctor.id));
    },

    async withdraw(facility) {
      const url = `/platform/providers/${clinic.doctor.id}/facilities/${facility.id}`;
      expectOk(await facility.staff.delete(url));
    },

    notices: () =>
      server.db
        .selectFrom('notifications')
        .select(['kind', 'title', 'body', 'refId'])
        .where('refType', '=', 'booking')
        .orderBy('id')
        .execute(),

    /** Runs a request, and checks that it wrote nothing. */
    async refused(request) {
      const everything = () =>
        Promise.all(
          ['bookings', 'unavailability', 'notifications', 'audit'].map(table =>
            server.db.selectFrom(table).selectAll().orderBy('id').execute(),
          ),
        );
      const before = await everything();
      const reply = await request();
      expect(await everything()).toEqual(before);
      return reply;
    },
  };

  beforeEach(async () => {
    clinic.harbor = await server.facility();
    clinic.hill = await server.facility({name: 'Hill Hospital'});
    clinic.doctor = await server.doctor(clinic.harbor, clinic.hill);
    clinic.period = await clinic.approveHours(clinic.harbor);
  });
  return clinic;
}

export const invalidOn = (field, code = expect.any(String)) => ({
  status: 422,
  body: {code: 'validation_failed', fields: {[field]: {code}}},
});
