/** A booking today inside an active emergency, and approved hours from Wednesday on. */
export async function affectedBooking(server, doctor) {
  const {id} = await doctor.api('POST', '/periods', {
    facilityId: doctor.facilityId,
    startDate: '2027-05-26',
    endDate: '2027-06-30',
    weekdays: [1, 3, 4],
    dailyStart: '09:00',
    dailyEnd: '12:00',
    slotMinutes: 20,
  });
  await doctor.api('POST', `/periods/${id}/submit`);
  await server.platform('POST', `/periods/${id}/approve`);
  const booking = await server.booking(doctor, '2027-05-24T11:00+03:00');
  await doctor.api('POST', '/unavailability', {
    startAt: '2027-05-24T08:00:00+03:00',
    endAt: '2027-05-25T18:00:00+03:00',
    reasonCategory: 'illness',
    note: 'Fever since last night',
  });
  return booking;
}
