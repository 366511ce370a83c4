import {at, expectOk} from './clinic';

/** One record of every kind for the clinic's doctor, at one facility. Returns their ids by collection. */
export async function addRecords(clinic, facility) {
  const {doctor, server} = clinic;
  const facilityId = facility.id;
  const post = async (client, url, body) =>
    expectOk(await client.post(url, body)).id;
  const period = await post(doctor, '/periods', {...LATER_HOURS, facilityId});
  await post(doctor, `/periods/${period}/submit`);
  const booking = await clinic.book(at('09:00'), {facilityId});
  const first = async url => expectOk(await doctor.get(url)).items[0].id;
  return {
    facilities: facilityId,
    providers: doctor.id,
    periods: period,
    bookings: booking.id,
    unavailability: expectOk(await clinic.activate(at('08:00'), at('10:00')))
      .id,
    threads: await post(doctor, '/threads', {
      facilityId,
      subject: 'Room',
      text: 'Which room?',
    }),
    feedback: await post(doctor, '/feedback', {
      facilityId,
      type: 'suggestion',
      subject: 'Desk',
      body: 'A taller one.',
    }),
    keys: await post(server.operator, '/platform/keys', {
      facilityId,
      name: 'Kiosk',
    }),
    notifications: await first('/notifications'),
    sessions: await first('/auth/sessions'),
  };
}

export const LATER_HOURS = {
  startDate: '2027-07-01',
  endDate: '2027-07-31',
  weekdays: [1],
  dailyStart: '09:00',
  dailyEnd: '12:00',
  slotMinutes: 30,
};
