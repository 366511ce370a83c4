import {affectedBooking} from './support/emergencies';
import {button, expect, openTab, shown, signIn, test} from './support/fixtures';
import {doubleTextSize, inspect} from './support/inspect';

test('an emergency expires on an open screen, and its bookings stay in reach', async ({
  page,
  server,
  doctor,
}) => {
  await affectedBooking(server, doctor);
  await signIn(page, doctor);
  await expect(shown(page, 'Emergency unavailability is active')).toBeVisible();
  await server.switches({now: '2027-05-25T18:00:00+03:00'});
  await server.booking(doctor, '2027-05-26T09:00+03:00');
  await expect(shown(page, 'Emergency unavailability is active')).toHaveCount(
    0,
  );
  await openTab(page, 'Profile');
  await expect(button(page, 'Affected bookings, 1 unresolved')).toBeVisible();
});

for (const large of [false, true]) {
  test.describe(large ? 'with text doubled' : 'with ordinary text', () => {
    test.beforeEach(({page}) => large && doubleTextSize(page));

    test('the form explains its errors, and keeps its note while offline', async ({
      page,
      server,
      doctor,
    }) => {
      await signIn(page, doctor);
      await openTab(page, 'Profile');
      await button(page, 'Emergency unavailability').click();
      await page.getByLabel('Note (optional)').fill('Back on Thursday');
      await button(page, 'Confirm and activate').click();
      await expect(shown(page, 'Choose a reason.')).toBeVisible();
      await page.getByRole('radio', {name: 'Urgent duty'}).click();
      await expect(shown(page, 'No bookings will be affected.')).toBeVisible();
      await inspect(page, 'emergency-form');

      await page.getByLabel('End date').fill('2027-06-08');
      await expect(
        shown(page, 'at most 14 days after the start'),
      ).toBeVisible();
      await server.switches({offline: true});
      await page.getByLabel('End date').fill('2027-05-27');
      await expect(shown(page, 'This needs a connection.')).toBeVisible();
      await expect(button(page, 'Confirm and activate')).toBeDisabled();
      await inspect(page, 'emergency-offline');

      await server.switches({offline: false});
      await button(page, 'Confirm and activate').click();
      await expect(shown(page, 'No affected bookings.')).toBeVisible();
      expect((await doctor.api('GET', '/unavailability')).items).toMatchObject([
        {note: 'Back on Thursday', reasonCategory: 'urgent_duty'},
      ]);
    });

    test('a booking turns urgent, and is resolved after the emergency ends early', async ({
      page,
      server,
      doctor,
    }) => {
      const booking = await affectedBooking(server, doctor);
      await signIn(page, doctor);
      await button(page, 'View or end').click();
      await inspect(page, 'emergency-active');
      await button(page, 'End early').click();
      await button(page, 'End it now').click();
      await expect(
        shown(page, 'Emergency unavailability is active'),
      ).toHaveCount(0);

      await page.getByRole('button', {name: /^Affected bookings/}).click();
      await expect(shown(page, /^Urgent/)).toHaveCount(0);
      await server.switches({now: '2027-05-24T09:00:00+03:00'});
      await button(page, 'Propose new time').click();
      await page.getByRole('radio', {name: '10:00'}).click();
      await inspect(page, 'propose-time');
      await button(page, 'Back').click();
      await expect(shown(page, /^Urgent/)).toBeVisible();
      await inspect(page, 'affected-bookings');

      await page.getByRole('button', {name: /^Open the booking/}).click();
      await button(page, 'Request cancellation').click();
      await button(page, 'Send request').click();
      await expect(shown(page, 'Cancellation requested')).toBeVisible();
      await expect(shown(page, 'This booking was updated.')).toHaveCount(0);
      await inspect(page, 'resolution-panel');
      await server.platform('POST', `/bookings/${booking.id}/resolution`, {
        decision: 'confirm',
      });
      await expect(shown(page, 'This booking was updated.')).toBeVisible();
      await expect(button(page, 'Propose new time')).toHaveCount(0);
    });
  });
}
