// The specification's eleven acceptance checks, under its names and in its order.
import {
  bookingRows,
  openBooking,
  riyadh,
  statusOnServer,
} from './support/bookings';
import {
  button,
  expect,
  openTab,
  shown,
  signIn,
  submitSignIn,
  test,
} from './support/fixtures';
import {
  addPeriod,
  fillMondaysOfJune,
  openAvailability,
  periodCard,
  periodsOnServer,
  submit,
} from './support/periods';
import {affectedBooking} from './support/emergencies';

test.describe('Signing in', () => {
  test('1. Forced password change', async ({page, server, clinic}) => {
    await submitSignIn(page, await server.issue(clinic));
    await expect(shown(page, 'Choose your password')).toBeVisible();
    await page.getByLabel('New password').fill('abc');
    await page.getByLabel('Repeat it').fill('abc');
    await button(page, 'Save and continue').click();
    await expect(page.getByRole('alert')).toHaveText(
      'Use at least 8 characters.',
    );
    await expect(page.getByRole('tab')).toHaveCount(0);
  });
});

test.describe('The day', () => {
  test('2. Today ordering', async ({page, server, doctor}) => {
    await server.booking(doctor, riyadh('09:00'), {patientName: 'Mei Sample'});
    await server.booking(doctor, riyadh('08:30'));
    await signIn(page, doctor);
    await expect(bookingRows(page)).toHaveText([/08:30Omar/, /09:00Mei/]);
  });

  test('3. No-show timing', async ({page, server, doctor}) => {
    const {id} = await server.booking(doctor, riyadh('07:50'));
    await server.platform('POST', `/bookings/${id}/confirm`);
    await page.clock.install();
    await signIn(page, doctor);
    await openBooking(page);
    await expect(button(page, 'Mark no-show')).toBeDisabled();

    await server.switches({now: riyadh('08:04')});
    await page.clock.fastForward('03:00');
    await expect(button(page, 'Mark no-show')).toBeDisabled();
    await server.switches({now: riyadh('08:05')});
    await page.clock.fastForward('02:00');
    await expect(button(page, 'Mark no-show')).toBeEnabled();
  });
});

for (const timezoneId of ['Asia/Riyadh', 'Pacific/Pago_Pago']) {
  test.describe(`Availability, on a phone in ${timezoneId}`, () => {
    test.use({timezoneId});

    test('4. Period overlap', async ({page, server, doctor}) => {
      await addPeriod(server, doctor, 'approved');
      await openAvailability(page, doctor);
      await button(page, 'New period').click();
      await fillMondaysOfJune(page, '11:00', '14:00');
      await submit(page);
      await expect(page.getByRole('alert')).toHaveText(
        'Overlaps your approved period at Harbor Clinic: Mon 09:00–12:00, 1–30 Jun 2027.',
      );
      await expect(page.getByRole('alert')).toBeInViewport();
      expect(await periodsOnServer(doctor)).toHaveLength(1);
    });

    test('5. Valid submission', async ({page, server, doctor}) => {
      const id = await addPeriod(server, doctor, 'draft');
      await openAvailability(page, doctor);
      await periodCard(page, 'Draft').click();
      await button(page, 'Edit').click();
      await submit(page);
      await expect(periodCard(page, 'Pending')).toContainText('1–30 Jun 2027');

      await server.platform('POST', `/periods/${id}/approve`);
      await expect(periodCard(page, 'Approved')).toContainText('09:00–12:00');
      expect((await doctor.api('GET', '/notifications')).items).toMatchObject([
        {kind: 'period_decided', refId: id},
      ]);
      await expect(
        page.getByRole('tab', {name: 'Notifications, 1 unread'}),
      ).toBeVisible();
    });

    test('6. Rejection', async ({page, server, doctor, cli}) => {
      const id = await addPeriod(server, doctor, 'pending');
      await openAvailability(page, doctor);
      await cli(
        'period',
        'reject',
        id,
        '--reason',
        'No room is free on Mondays.',
      );
      await expect(periodCard(page, 'Rejected')).toBeVisible();
      await expect(shown(page, 'No room is free on Mondays.')).toBeVisible();
    });
  });
}

test.describe('Emergencies', () => {
  test('7. Emergency activation', async ({page, server, doctor}) => {
    for (const hour of ['09', '12', '15']) {
      const {id} = await server.booking(doctor, `2027-05-25T${hour}:00+03:00`);
      await server.platform('POST', `/bookings/${id}/confirm`);
    }
    await server.booking(doctor, '2027-05-26T09:00+03:00');
    await signIn(page, doctor);
    await openTab(page, 'Profile');
    await button(page, 'Emergency unavailability').click();
    await page.getByLabel('End time').fill('23:59');
    await page.getByRole('radio', {name: 'Illness'}).click();
    await expect(shown(page, '3 bookings will be affected.')).toBeVisible();
    await button(page, 'Confirm and activate').click();
    await expect(
      page.getByRole('heading', {name: 'Affected bookings'}),
    ).toBeVisible();
    await expect(
      page.getByRole('button', {name: /^Open the booking/}),
    ).toHaveCount(3);
  });

  test('8. Proposed time', async ({page, server, doctor}) => {
    const booking = await affectedBooking(server, doctor);
    await signIn(page, doctor);
    await page.getByRole('button', {name: /^Affected bookings/}).click();
    await button(page, 'Propose new time').click();
    await page.getByRole('radio', {name: '09:20'}).click();

    // The screen offers free slots only, so the first try is altered on its way.
    const postData = {action: 'propose', startAt: '2027-05-26T20:00:00+03:00'};
    await page.route('**/resolution', route => route.continue({postData}), {
      times: 1,
    });
    await button(page, 'Propose Wed 26 May, 09:20').click();
    await expect(
      shown(page, 'This time is not a free approved slot.'),
    ).toBeVisible();

    await button(page, 'Propose Wed 26 May, 09:20').click();
    await expect(shown(page, 'New time proposed')).toBeVisible();
    expect(
      await server.platform('GET', `/bookings/${booking.id}`),
    ).toMatchObject({
      resolution: 'reschedule_proposed',
      proposedStartAt: '2027-05-26T06:20:00.000Z',
    });
  });
});

test.describe('Poor signal', () => {
  test('9. Offline queue', async ({page, context, server, doctor}) => {
    const booking = await server.booking(doctor, riyadh('08:30'));
    await signIn(page, doctor);
    await context.setOffline(true);
    await expect(shown(page, /^Offline — last updated 08:0\d$/)).toBeVisible();

    await openBooking(page);
    await button(page, 'Mark arrived').click();
    await button(page, 'Back').click();
    await expect(bookingRows(page)).toHaveText([/Arrived/]);
    expect(await statusOnServer(server, booking)()).toBe('booked');

    await context.setOffline(false);
    await expect.poll(statusOnServer(server, booking)).toBe('arrived');
  });
});

test.describe('Feedback', () => {
  test('10. Complaint', async ({page, doctor}) => {
    await signIn(page, doctor);
    await openTab(page, 'Profile');
    await button(page, 'Feedback').click();
    await expect(
      shown(page, 'No complaints or suggestions yet.'),
    ).toBeVisible();
    await button(page, 'New feedback').click();
    await page.getByRole('radio', {name: 'Complaint'}).click();
    await page.getByLabel('Subject').fill('Room 4 is too cold');
    await page.getByLabel('Details').fill('It has been so all week.');
    await button(page, 'Submit').click();
    await expect(shown(page, /^Submitted$/)).toBeVisible();
    await expect(shown(page, 'Room 4 is too cold')).toBeVisible();
  });
});

test.describe('Changes elsewhere', () => {
  test('11. Server wins', async ({page, server, doctor}) => {
    const {id} = await server.booking(doctor, riyadh('08:30'));
    await signIn(page, doctor);
    await openBooking(page);
    await expect(shown(page, 'This booking was updated.')).toBeHidden();

    await server.platform('POST', `/bookings/${id}/cancel`);
    await expect(shown(page, 'This booking was updated.')).toBeVisible();
    await expect(shown(page, 'Cancelled').first()).toBeVisible();
    await expect(button(page, 'Mark arrived')).toBeHidden();
  });
});
