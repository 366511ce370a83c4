import {button, expect, openTab, shown, signIn, test} from './support/fixtures';
import {doubleTextSize, inspect} from './support/inspect';
import {
  addPeriod,
  field,
  fillMondaysOfJune,
  openAvailability,
  periodCard,
  periodsOnServer,
  submit,
} from './support/periods';

const day = (page, name) => page.getByRole('button', {name});

async function openNewPeriod(page, doctor) {
  await openAvailability(page, doctor);
  await button(page, 'New period').click();
}

for (const text of ['normal', 'doubled']) {
  test(`every screen holds up with ${text} text`, async ({
    page,
    server,
    clinic,
  }) => {
    test.slow();
    const central = await server.facility({name: 'Central Hospital'});
    const doctor = await server.doctor(clinic, central);
    await addPeriod(server, doctor, 'approved', {facilityId: central.id});
    await addPeriod(server, doctor, 'approved', {
      startDate: '2027-05-24',
      endDate: '2027-05-31',
      weekdays: [1, 3],
      dailyStart: '13:00',
      dailyEnd: '16:00',
    });
    await addPeriod(server, doctor, 'pending', {
      startDate: '2027-05-24',
      weekdays: [2, 4],
    });
    const refused = await addPeriod(server, doctor, 'pending', {weekdays: [5]});
    await server.platform('POST', `/periods/${refused}/reject`, {
      reason: 'Reception is closed on Fridays.',
    });
    if (text === 'doubled') {
      await doubleTextSize(page);
    }
    await openAvailability(page, doctor);
    await expect(
      shown(
        page,
        'Your approved hours at Harbor Clinic end on 31 May. Later hours await approval.',
      ),
    ).toBeVisible();
    await inspect(page, 'availability');

    await button(page, 'Week view').click();
    await expect(shown(page, '13:00–16:00')).toHaveCount(2);
    await inspect(page, 'week');
    await button(page, 'Back').click();

    await page
      .getByRole('button', {name: /^Central Hospital, Approved/})
      .click();
    await expect(shown(page, '36 of 20 min · 0 booked')).toBeVisible();
    await inspect(page, 'period');
    await button(page, 'Back').click();

    await button(page, 'New period').click();
    await page.getByRole('checkbox', {name: 'Monday'}).click();
    await page.getByRole('checkbox', {name: 'Wednesday'}).click();
    await fillMondaysOfJune(page, '11:00', '14:00');
    await page.getByRole('checkbox', {name: 'Wednesday'}).click();
    await page.setViewportSize({width: 390, height: 1500});
    await inspect(page, 'period-editor');
  });
}

test("a quarter's hours take four taps, and the summary follows", async ({
  page,
  doctor,
}) => {
  await openNewPeriod(page, doctor);
  await page.getByRole('radio', {name: '90 days'}).click();
  await page.getByRole('radio', {name: '45'}).click();
  await expect(
    shown(page, '64 days, 640 slots. 10 a day, the last at 15:45.'),
  ).toBeVisible();
  await expect(shown(page, '30 minutes are left over each day.')).toBeVisible();
  await button(page, 'Submit for approval').dblclick();
  await expect(periodCard(page, 'Pending')).toContainText(
    '25 May – 22 Aug 2027',
  );
  expect(await periodsOnServer(doctor)).toHaveLength(1);
});

test('the calendar marks a clash, and one tap fixes it', async ({
  page,
  server,
  doctor,
}) => {
  await addPeriod(server, doctor, 'approved');
  await openNewPeriod(page, doctor);
  await button(page, 'Previous month').click();
  await day(page, 'Monday 7 June').click();
  await day(page, 'Monday 21 June').click();
  await field(page, 'Until').fill('14:00');
  await expect(day(page, 'clashes with another period')).toHaveCount(3);

  await button(page, 'Open that period').click();
  await expect(shown(page, '09:00–12:00, Asia/Riyadh')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Start at 12:00').click();
  await expect(day(page, 'working day')).toHaveCount(3);
  await submit(page);
  await expect(periodCard(page, 'Pending')).toContainText('7–21 Jun 2027');
});

test('Submit scrolls to the first error', async ({page, doctor}) => {
  await openNewPeriod(page, doctor);
  await field(page, 'Start date').fill('2027-05-01');
  await field(page, 'Until').fill('02:00');
  await submit(page);
  await expect(shown(page, /The start date has passed/)).toBeInViewport();
  await expect(shown(page, /make two periods/)).toBeVisible();
  expect(await periodsOnServer(doctor)).toEqual([]);
});

test('unsaved edits outlive a restart and an expired session, and leaving asks first', async ({
  page,
  server,
  doctor,
}) => {
  await openNewPeriod(page, doctor);
  await button(page, 'Until midnight').click();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();

  await server.switches({now: '2027-07-24T05:00:00.000Z'});
  await page.reload();
  await expect(button(page, 'Sign in')).toBeVisible();
  await signIn(page, doctor);
  await openTab(page, 'Availability');
  await button(page, 'Continue editing').click();
  await expect(shown(page, 'Ends at midnight (24:00)')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Discard').last().click();
  await expect(button(page, 'Continue editing')).toBeHidden();
});

test('offline, a draft stays on the phone until it can be sent', async ({
  page,
  context,
  doctor,
}) => {
  await openNewPeriod(page, doctor);
  await context.setOffline(true);
  await expect(button(page, 'Submit for approval')).toBeDisabled();
  await expect(shown(page, /Submitting needs a connection/)).toBeVisible();
  await button(page, 'Save draft').click();
  await expect(shown(page, /Saved on this phone/)).toBeVisible();
  await periodCard(page, 'Draft').click();
  await field(page, 'From').fill('10:00');
  await button(page, 'Save draft').click();

  await context.setOffline(false);
  await expect(shown(page, /Saved on this phone/)).toBeHidden();
  expect(await periodsOnServer(doctor)).toMatchObject([
    {status: 'draft', dailyStart: '10:00'},
  ]);
});

for (const path of ['/periods', '/submit']) {
  test(`a retry after the reply to ${path} is lost makes one period`, async ({
    page,
    doctor,
  }) => {
    await openNewPeriod(page, doctor);
    await page.route(
      `**${path}`,
      async route => {
        await route.fetch();
        await route.abort();
      },
      {times: 1},
    );
    await submit(page);
    await expect(shown(page, /could not be reached/)).toBeVisible();
    await submit(page);
    await expect(periodCard(page, 'Pending')).toBeVisible();
    expect(await periodsOnServer(doctor)).toMatchObject([{status: 'pending'}]);
  });
}

test('a change shows what it drops, and takes over once approved', async ({
  page,
  server,
  doctor,
  cli,
}) => {
  await addPeriod(server, doctor, 'approved', {
    startDate: '2027-09-01',
    endDate: '2027-09-14',
    weekdays: [1, 3],
  });
  await server.booking(doctor, '2027-09-08T06:00:00Z');
  await openAvailability(page, doctor);
  await periodCard(page, 'Approved').click();
  await expect(shown(page, '36 of 20 min · 1 booked')).toBeVisible();
  await button(page, 'Request a change').click();
  await page.getByRole('checkbox', {name: 'Wednesday'}).click();
  await expect(
    shown(page, '2 working days are dropped: 1 Sep, 8 Sep.'),
  ).toBeVisible();
  await expect(shown(page, 'Wed 8 Sep, 09:00 · Omar Sample')).toBeVisible();
  await button(page, 'Submit for approval').scrollIntoViewIfNeeded();
  await inspect(page, 'period-change');
  await submit(page);
  await expect(periodCard(page, 'Pending')).toBeVisible();

  const listed = await cli('period', 'list');
  expect(listed).toContain('days dropped: 2, bookings outside: 1');
  await cli('period', 'approve', listed.split('\n')[1].split(' ')[0]);
  await expect(button(page, 'Withdrawn and past (1)')).toBeVisible();
});

test('a period can be withdrawn, copied and deleted', async ({
  page,
  server,
  doctor,
}) => {
  await addPeriod(server, doctor, 'pending');
  await openAvailability(page, doctor);
  await periodCard(page, 'Pending').click();
  await button(page, 'Withdraw').click();
  await button(page, 'Withdraw').last().click();
  await button(page, 'Copy to a new draft').click();
  await button(page, 'Save draft').click();
  await periodCard(page, 'Draft').click();
  await button(page, 'Delete').click();
  await button(page, 'Delete').last().click();
  await expect(shown(page, /No periods yet/)).toBeVisible();
  expect(await periodsOnServer(doctor)).toMatchObject([{status: 'withdrawn'}]);
});

test('a copy of a rejected period keeps the reason in sight', async ({
  page,
  server,
  doctor,
}) => {
  const id = await addPeriod(server, doctor, 'pending');
  await server.platform('POST', `/periods/${id}/reject`, {
    reason: 'Start at ten.',
  });
  await openAvailability(page, doctor);
  await button(page, 'Copy to a new draft').click();
  await expect(
    shown(page, 'The last one was rejected: Start at ten.'),
  ).toBeVisible();
  await expect(field(page, 'Start date')).toHaveValue('2027-06-01');
});
