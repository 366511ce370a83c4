import {
  bookingRows,
  openBooking,
  riyadh,
  statusOnServer,
} from './support/bookings';
import {button, expect, openTab, shown, signIn, test} from './support/fixtures';
import {doubleTextSize, inspect} from './support/inspect';

const UPDATED = 'This booking was updated.';
const TOMORROW = '2027-05-25';
const choose = (page, name) =>
  page.getByRole('radio', {name, exact: true}).click();
const noteField = page => page.getByRole('textbox', {name: 'Private note'});

test('a new account has two empty lists', async ({page, doctor}) => {
  await signIn(page, doctor);
  await expect(shown(page, 'No appointments today.')).toBeVisible();
  await inspect(page, 'today-empty');
  await openTab(page, 'Upcoming');
  await expect(shown(page, 'No upcoming appointments.')).toBeVisible();
  await inspect(page, 'upcoming-empty');
});

for (const large of [false, true]) {
  test(`a busy day fits the screen${large ? ' in large text' : ''}`, async ({
    page,
    server,
    doctor,
  }) => {
    const visit = (time, patientName, fields, date) =>
      server.booking(doctor, riyadh(time, date), {patientName, ...fields});
    const early = await visit('07:30', 'Omar Sample');
    await doctor.api('POST', `/bookings/${early.id}/status`, {
      status: 'no_show',
      expectedUpdatedAt: early.updatedAt,
    });
    await visit('08:30', 'Mei Sample', {
      visitType: 'follow_up',
      patientNotes: 'The cough is back, mostly at night.',
      staffNotes: 'Bring the last X-ray.',
    });
    await visit('09:20', 'Maria-Fernanda de los Santos Sample', {
      visitType: 'video',
    });
    await visit('14:00', 'Elena Sample', {visitType: 'home'});
    await visit('09:00', 'Noor Sample', {}, TOMORROW);
    await visit('09:00', 'Daniel Sample', {}, '2027-05-27');
    await doctor.api('POST', '/unavailability', {
      startAt: riyadh('09:00'),
      endAt: riyadh('00:00', TOMORROW),
      reasonCategory: 'illness',
    });
    if (large) {
      await doubleTextSize(page);
    }

    await signIn(page, doctor);
    await expect(
      shown(page, /Emergency unavailability is active/),
    ).toBeVisible();
    await expect(button(page, 'Affected bookings, 2 unresolved')).toBeVisible();
    await expect(bookingRows(page).filter({hasText: 'Urgent'})).toHaveText([
      /09:20/,
    ]);
    await inspect(page, 'today');
    await openBooking(page, 'Mei Sample');
    await inspect(page, 'booking');
    await button(page, 'Add private note').click();
    await inspect(page, 'booking-note');
    await button(page, 'Back').click();
    await button(page, 'Back').click();
    await openBooking(page, 'Maria-Fernanda');
    await inspect(page, 'booking-affected');
    await button(page, 'Back').click();
    await openTab(page, 'Upcoming');
    await expect(bookingRows(page)).toHaveCount(2);
    await inspect(page, 'upcoming');
  });
}

test("Upcoming groups by each facility's date, and filters", async ({
  page,
  server,
  clinic,
}) => {
  const london = await server.facility({
    name: 'Thames Hospital',
    timezone: 'Europe/London',
  });
  const doctor = await server.doctor(clinic, london);
  await server.booking(doctor, riyadh('01:00', TOMORROW), {
    facilityId: london.id,
    patientName: 'Tonight',
  });
  await server.booking(doctor, riyadh('11:00', TOMORROW), {
    facilityId: london.id,
  });
  const last = await server.booking(doctor, riyadh('10:00', '2027-07-23'));
  await server.platform('POST', `/bookings/${last.id}/confirm`);
  await server.booking(doctor, riyadh('10:00', '2027-07-24'));

  await signIn(page, doctor);
  await expect(bookingRows(page)).toHaveText([/23:00Tonight.*Europe\/London/]);
  await openTab(page, 'Upcoming');
  await expect(page.getByRole('heading')).toHaveText([
    'Upcoming',
    'Tuesday 25 May',
    'Friday 23 July',
  ]);
  await inspect(page, 'upcoming-zones');

  await choose(page, 'Thames Hospital');
  await expect(bookingRows(page)).toHaveText([/09:00/]);
  await choose(page, 'Confirmed');
  await expect(shown(page, 'No upcoming appointments.')).toBeVisible();
  await choose(page, 'All facilities');
  await expect(bookingRows(page)).toHaveText([/10:00/]);
});

test('Today rolls over at midnight', async ({page, server, doctor}) => {
  await server.booking(doctor, riyadh('22:00'));
  await server.booking(doctor, riyadh('09:00', TOMORROW));
  await server.switches({now: riyadh('23:55')});
  await page.clock.install();
  await signIn(page, doctor);
  await expect(bookingRows(page)).toHaveText([/22:00/]);
  await server.switches({now: riyadh('00:00', TOMORROW)});
  await page.clock.fastForward('05:00');
  await expect(bookingRows(page)).toHaveText([/09:00/]);
});

test("a visit is seen through, and one's own changes raise no banner", async ({
  page,
  server,
  doctor,
}) => {
  const booking = await server.booking(doctor, riyadh('08:30'));
  await signIn(page, doctor);
  await openBooking(page);
  await expect(button(page, 'Mark completed')).toBeDisabled();
  await button(page, 'Mark arrived').dblclick();
  await expect(shown(page, /Dr. Lina Sample/)).toHaveCount(1);
  expect(await statusOnServer(server, booking)()).toBe('arrived');

  await button(page, 'Mark completed').click();
  await expect(shown(page, /Dr. Lina Sample/)).toHaveCount(2);
  await expect(button(page, 'Mark completed')).toBeHidden();
  await expect(shown(page, UPDATED)).toBeHidden();
});

test('a no-show is asked about first', async ({page, server, doctor}) => {
  const booking = await server.booking(doctor, riyadh('07:30'));
  await signIn(page, doctor);
  await openBooking(page);
  await button(page, 'Mark no-show').click();
  await button(page, 'Cancel').click();
  await button(page, 'Mark no-show').click();
  await button(page, 'Yes, no-show').click();
  await expect.poll(statusOnServer(server, booking)).toBe('no_show');
});

test('the phone number is formatted, and dials', async ({
  page,
  server,
  doctor,
}) => {
  await server.booking(doctor, riyadh('08:30'));
  await signIn(page, doctor);
  await openBooking(page);
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Page.enable');
  const dialled = new Promise(resolve =>
    devTools.once('Page.frameRequestedNavigation', resolve),
  );
  await button(page, 'Call +1 202 555 0142').click({noWaitAfter: true});
  expect(await dialled).toMatchObject({url: 'tel:+12025550142'});
});

test('a private note is limited, guarded, and sent after a reload while offline', async ({
  page,
  server,
  doctor,
}) => {
  const {id} = await server.booking(doctor, riyadh('08:30'));
  await signIn(page, doctor);
  await server.switches({offline: true});
  await openBooking(page);
  await button(page, 'Add private note').click();
  await noteField(page).fill('a'.repeat(1001));
  await button(page, 'Save note').click();
  await expect(shown(page, 'Use at most 1000 characters.')).toBeVisible();

  await noteField(page).fill('Check the <b>dose</b>.');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save note').click();
  await expect(shown(page, 'Waiting to be sent')).toBeVisible();

  page.on('dialog', dialog => dialog.accept());
  await page.reload();
  await openBooking(page);
  await expect(shown(page, 'Check the <b>dose</b>.')).toBeVisible();
  await server.switches({offline: false});
  await expect(shown(page, 'Waiting to be sent')).toBeHidden();
  expect(await doctor.api('GET', `/bookings/${id}`)).toMatchObject({
    providerNote: 'Check the <b>dose</b>.',
  });
  await expect(shown(page, UPDATED)).toBeHidden();
});

test.describe('changes made offline that meet a newer booking', () => {
  async function arriveOfflineWhile(deskAction, {page, server, doctor}) {
    const booking = await server.booking(doctor, riyadh('08:30'));
    await signIn(page, doctor);
    await openBooking(page);
    await server.switches({offline: true});
    await button(page, 'Mark arrived').click();
    await button(page, 'Mark completed').click();
    await server.platform('POST', `/bookings/${booking.id}/${deskAction}`);
    await server.switches({offline: false});
    await expect(
      shown(page, /“Mark arrived” was not saved. Someone else/),
    ).toBeVisible();
    await expect(shown(page, UPDATED)).toBeVisible();
    return booking;
  }

  test('can be applied again after a confirmation', async ({
    page,
    server,
    doctor,
  }) => {
    const booking = await arriveOfflineWhile('confirm', {page, server, doctor});
    await inspect(page, 'booking-refused');
    await button(page, 'Dismiss').click();
    await button(page, 'Apply again').click();
    await button(page, 'Apply again').click();
    await expect.poll(statusOnServer(server, booking)).toBe('completed');
    await expect(shown(page, /not saved/)).toBeHidden();
    await expect(shown(page, UPDATED)).toBeHidden();
  });

  test('can only be discarded after a cancellation', async ({
    page,
    server,
    doctor,
  }) => {
    const booking = await arriveOfflineWhile('cancel', {page, server, doctor});
    await expect(shown(page, 'Cancelled').first()).toBeVisible();
    await expect(button(page, 'Apply again')).toBeHidden();
    await button(page, 'Discard').first().click();
    await button(page, 'Discard').click();
    await expect(shown(page, /not saved/)).toBeHidden();
    expect(await statusOnServer(server, booking)()).toBe('cancelled');
  });
});

test('a move arrives by polling where WebSockets are blocked', async ({
  page,
  server,
  doctor,
}) => {
  const {id} = await server.booking(doctor, riyadh('08:30'));
  await page.routeWebSocket(/\/live/, socket => socket.close());
  await signIn(page, doctor);
  await openBooking(page);
  await server.platform('PATCH', `/bookings/${id}`, {
    startAt: riyadh('10:00'),
    override: true,
  });
  await expect(shown(page, '10:00–10:20')).toBeVisible();
  await expect(shown(page, UPDATED)).toBeVisible();
});

test('an open booking goes when its facility withdraws', async ({
  page,
  server,
  clinic,
}) => {
  const doctor = await server.doctor(
    clinic,
    await server.facility({name: 'Hill Hospital'}),
  );
  await server.booking(doctor, riyadh('08:30'));
  await signIn(page, doctor);
  await openBooking(page);
  await server.platform(
    'DELETE',
    `/providers/${doctor.id}/facilities/${clinic.id}`,
  );
  await expect(
    shown(page, 'This booking is no longer available to you.'),
  ).toBeVisible();
  await button(page, 'Back').click();
  await expect(shown(page, 'No appointments today.')).toBeVisible();
});
