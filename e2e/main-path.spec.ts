import {bookingRows, riyadh} from './support/bookings';
import {button, expect, openTab, submitSignIn, test} from './support/fixtures';
import {fillMondaysOfJune, periodCard, submit} from './support/periods';

test('a new doctor goes from a temporary password to approved hours', async ({
  page,
  server,
  clinic,
  cli,
}) => {
  const account = await server.issue(clinic);
  await server.booking(account, riyadh('09:00'), {patientName: 'Mei Sample'});
  await server.booking(account, riyadh('08:30'));

  await submitSignIn(page, account);
  await page.getByLabel('New password').fill('otoscope-1984');
  await page.getByLabel('Repeat it').fill('otoscope-1984');
  await button(page, 'Save and continue').click();
  await expect(bookingRows(page)).toHaveText([/08:30/, /09:00/]);

  await openTab(page, 'Availability');
  await button(page, 'New period').click();
  await fillMondaysOfJune(page, '09:00', '12:00');
  await button(page, 'Save draft').click();
  await periodCard(page, 'Draft').click();
  await button(page, 'Edit').click();
  await submit(page);
  await expect(periodCard(page, 'Pending')).toBeVisible();

  const [pending] = JSON.parse(await cli('period', 'list', '--json'));
  expect(pending.slotCount).toBe(24);
  expect(await cli('period', 'approve', pending.id)).toMatch(
    /Status +approved/,
  );
  await expect(periodCard(page, 'Approved')).toBeVisible();
});
