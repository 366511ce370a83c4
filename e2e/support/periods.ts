import {button, expect, openTab, signIn} from './fixtures';

/** Mondays of June 2027, 09:00 to 12:00, taken as far as `status`. */
export async function addPeriod(server, doctor, status, fields = {}) {
  const {id} = await doctor.api('POST', '/periods', {
    facilityId: doctor.facilityId,
    startDate: '2027-06-01',
    endDate: '2027-06-30',
    weekdays: [1],
    dailyStart: '09:00',
    dailyEnd: '12:00',
    slotMinutes: 20,
    ...fields,
  });
  if (status !== 'draft') {
    await doctor.api('POST', `/periods/${id}/submit`);
  }
  if (status === 'approved') {
    await server.platform('POST', `/periods/${id}/approve`);
  }
  return id;
}

export const periodsOnServer = async doctor =>
  (await doctor.api('GET', '/periods')).items;

export const periodCard = (page, status) =>
  page.getByRole('button', {name: new RegExp(`, ${status}, `)});

export const field = (page, label) => page.getByLabel(label, {exact: true});

export async function openAvailability(page, doctor) {
  await signIn(page, doctor);
  await openTab(page, 'Availability');
}

/** Fills the open editor with Mondays of June 2027. */
export async function fillMondaysOfJune(page, from, until) {
  await field(page, 'Start date').fill('2027-06-01');
  await field(page, 'End date').fill('2027-06-30');
  for (const name of ['Tuesday', 'Wednesday', 'Thursday', 'Friday']) {
    const tile = page.getByRole('checkbox', {name});
    await tile.setChecked(false);
  }
  await expect(page.getByRole('checkbox', {name: 'Monday'})).toBeChecked();
  await field(page, 'From').fill(from);
  await field(page, 'Until').fill(until);
}

export const submit = page => button(page, 'Submit for approval').click();
