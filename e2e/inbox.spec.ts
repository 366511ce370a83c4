import {button, expect, openTab, shown, signIn, test} from './support/fixtures';
import {doubleTextSize, inspect} from './support/inspect';

const field = (page, label) =>
  page.getByLabel(label, {exact: true}).filter({visible: true});
const card = (page, name) => page.getByRole('button', {name});

test('a brand-new account shows the empty state of every list', async ({
  page,
  doctor,
}) => {
  await signIn(page, doctor);
  for (const [tab, text] of [
    ['Today', 'No appointments today.'],
    ['Upcoming', 'No upcoming appointments.'],
    ['Availability', /^No .*(periods|hours)/],
    ['Notifications', 'No notifications yet.'],
  ]) {
    await openTab(page, tab);
    await expect(shown(page, text).first()).toBeVisible();
    await inspect(page, `empty-${tab}`);
  }
  await openTab(page, 'Profile');
  for (const [list, text] of [
    ['Messages', 'No messages yet.'],
    ['Feedback', 'No complaints or suggestions yet.'],
  ]) {
    await button(page, list).click();
    await expect(shown(page, text)).toBeVisible();
    await inspect(page, `empty-${list}`);
    await button(page, 'Back').click();
  }
});

test('the inbox pages back to its oldest notification', async ({
  page,
  server,
  doctor,
}) => {
  for (let day = 0; day < 55; day++) {
    await server.booking(
      doctor,
      Date.parse('2027-05-25T06:00Z') + day * 86_400_000,
    );
  }
  await signIn(page, doctor);
  await openTab(page, 'Notifications, 55 unread');
  const scrollTo = target =>
    expect(async () => {
      await page.mouse.move(200, 400);
      await page.mouse.wheel(0, 3000);
      await expect(target).toBeInViewport({timeout: 300});
    }).toPass();
  await scrollTo(button(page, 'Older notifications'));
  await button(page, 'Older notifications').click();
  await scrollTo(card(page, /Tue 25 May, 09:00/));
  await expect(button(page, 'Older notifications')).toHaveCount(0);
});

for (const large of [false, true]) {
  test.describe(large ? 'with text doubled' : 'with ordinary text', () => {
    test.beforeEach(({page}) => large && doubleTextSize(page));

    test('a notification opens its record and is marked read', async ({
      page,
      server,
      clinic,
      doctor,
    }) => {
      await signIn(page, doctor);
      await server.booking(doctor, '2027-05-25T09:00+03:00');
      const {id} = await doctor.api('POST', '/feedback', {
        type: 'suggestion',
        facilityId: clinic.id,
        subject: 'Longer lunch break',
        body: 'Twenty minutes is short.',
      });
      await server.platform('PATCH', `/feedback/${id}`, {
        status: 'in_review',
        adminReply: 'We are looking at the rota.',
      });
      await openTab(page, 'Notifications, 2 unread');
      await card(page, /^New booking/).click();
      await expect(
        page.getByRole('heading', {name: 'Omar Sample'}),
      ).toBeVisible();
      await button(page, 'Back').click();
      await expect(
        page.getByRole('tab', {name: 'Notifications, 1 unread'}),
      ).toBeVisible();
      await inspect(page, 'notifications');
      await card(page, /Unread/).click();
      await expect(
        shown(page, 'Reply: We are looking at the rota.'),
      ).toBeVisible();
      await inspect(page, 'feedback');
    });

    test('a message written offline is pending, then sent once', async ({
      page,
      server,
      doctor,
    }) => {
      await signIn(page, doctor);
      await button(page, 'Messages').click();
      await button(page, 'New thread').click();
      await field(page, 'Subject').fill('Room for Thursday');
      await field(page, 'Message').fill('Is <b>room 4</b> free?');
      await inspect(page, 'new-thread');
      await button(page, 'Send').click();
      await expect(
        page.getByRole('heading', {name: 'Room for Thursday'}),
      ).toBeVisible();
      await expect(shown(page, 'Is <b>room 4</b> free?')).toBeVisible();
      await button(page, 'Back').click();

      const [{id}] = (await server.platform('GET', '/threads')).items;
      await server.platform('POST', `/threads/${id}/messages`, {
        text: 'Yes, until 14:00.',
      });
      await expect(shown(page, '1 unread')).toBeVisible();
      await inspect(page, 'messages');
      await card(page, /^Room for Thursday/).click();
      await expect
        .poll(
          async () =>
            (await doctor.api('GET', '/threads')).items[0].unreadForProvider,
        )
        .toBe(0);

      await server.switches({offline: true});
      await field(page, 'Message').fill('Thank you');
      await button(page, 'Send').click();
      await expect(shown(page, 'You · Pending')).toBeVisible();
      await inspect(page, 'thread');
      await server.switches({
        offline: false,
        failWith: 'lost-reply',
        route: `/threads/${id}/messages`,
        times: 2,
      });
      await expect(shown(page, 'You · Pending')).toHaveCount(0);
      await expect(shown(page, 'Thank you')).toHaveCount(1);
      expect(
        (await server.platform('GET', `/threads/${id}/messages`)).items,
      ).toHaveLength(3);
    });

    test('the feedback form counts characters, and keeps its text', async ({
      page,
      server,
      doctor,
    }) => {
      await signIn(page, doctor);
      await openTab(page, 'Profile');
      await button(page, 'Feedback').click();
      await button(page, 'New feedback').click();
      await field(page, 'Subject').fill('🩺'.repeat(121));
      await button(page, 'Submit').click();
      await expect(shown(page, '121 / 120')).toBeVisible();
      await expect(page.getByRole('alert')).toHaveText([
        'Use at most 120 characters.',
        'Fill this in.',
      ]);

      await field(page, 'Subject').fill('Printer on ward 2');
      await server.switches({offline: true});
      await expect(button(page, 'Submit')).toBeDisabled();
      await inspect(page, 'new-feedback');
      await button(page, 'Back').click();
      await button(page, 'Keep editing').click();
      await expect(field(page, 'Subject')).toHaveValue('Printer on ward 2');
    });
  });
}
