import {
  button,
  expect,
  openTab,
  shown,
  signIn,
  submitSignIn,
  test,
} from './support/fixtures';
import {doubleTextSize, inspect} from './support/inspect';

const field = (page, label) =>
  page.getByLabel(label, {exact: true}).filter({visible: true});

async function typeNewPassword(page, password, repeated = password) {
  await field(page, 'New password').fill(password);
  await field(page, 'Repeat it').fill(repeated);
  await page.keyboard.press('Enter');
}

async function markArrivedOffline(page, server, doctor) {
  await server.booking(doctor, '2027-05-24T09:00+03:00');
  await signIn(page, doctor);
  await page.getByRole('button', {name: /Omar Sample/}).click();
  await server.switches({offline: true});
  await button(page, 'Mark arrived').click();
  await expect(shown(page, '1 change waiting')).toBeVisible();
  await button(page, 'Back').click();
}

test('Sign-in suits a password manager and the keyboard', async ({
  page,
  doctor,
}) => {
  await page.goto('/app/');
  await expect(field(page, 'E-mail or username')).toHaveAttribute(
    'autocomplete',
    'username',
  );
  await expect(field(page, 'Password')).toHaveAttribute(
    'autocomplete',
    'current-password',
  );
  await field(page, 'E-mail or username').fill(
    ` ${doctor.email.toUpperCase()} `,
  );
  await page.keyboard.press('Enter');
  await expect(field(page, 'Password')).toBeFocused();
  await page.keyboard.insertText(doctor.password);
  await expect(field(page, 'Password')).toHaveAttribute('type', 'password');
  await button(page, 'Show password').click();
  await expect(field(page, 'Password')).not.toHaveAttribute('type', 'password');
  await field(page, 'Password').press('Enter');
  await expect(page.getByRole('heading', {name: 'Today'})).toBeVisible();
});

test('each refusal at Sign-in has its own message', async ({
  page,
  server,
  clinic,
  doctor,
}) => {
  const stale = await server.issue(clinic);
  await server.switches({now: '2027-05-28T05:00:00Z'});
  await submitSignIn(page, stale);
  await expect(
    shown(page, 'This temporary password has expired'),
  ).toBeVisible();

  await server.platform('POST', `/providers/${doctor.id}/disable`);
  await submitSignIn(page, doctor);
  await expect(
    shown(page, 'Your facility has not authorized this account.'),
  ).toBeVisible();

  await server.switches({offline: true});
  await button(page, 'Sign in').click();
  await expect(shown(page, 'The server could not be reached')).toBeVisible();
  await server.switches({offline: false});

  await field(page, 'Password').fill('not-the-password-1');
  for (let tries = 0; tries < 5; tries++) {
    await Promise.all([
      page.waitForResponse(/sign-in/),
      button(page, 'Sign in').click(),
    ]);
    await expect(shown(page, 'password is not right')).toBeVisible();
  }
  await button(page, 'Sign in').click();
  const first = await shown(page, /Wait \d+ s/).textContent();
  await expect(shown(page, /Wait \d+ s/)).not.toHaveText(first);
});

test('an expired session returns to Sign-in, and sends what waited', async ({
  page,
  server,
  doctor,
}) => {
  await markArrivedOffline(page, server, doctor);
  await server.switches({offline: false, now: '2027-06-02T05:00:00Z'});
  await expect(shown(page, '1 change is waiting')).toBeVisible();
  await expect(field(page, 'E-mail or username')).toHaveValue(doctor.username);
  await inspect(page, 'sign-in-expired');
  await field(page, 'Password').fill(doctor.password);
  await button(page, 'Sign in').click();
  await expect
    .poll(
      async () => (await server.platform('GET', '/bookings')).items[0].status,
    )
    .toBe('arrived');
});

test('a disabled account is signed out and wiped while it is open', async ({
  page,
  server,
  doctor,
}) => {
  await signIn(page, doctor);
  await server.platform('POST', `/providers/${doctor.id}/disable`);
  await expect(
    shown(page, 'Your facility has not authorized this account.'),
  ).toBeVisible();
  expect(await page.evaluate(() => sessionStorage.length)).toBe(0);
});

test('Profile reads offline, and signing out asks about unsent changes', async ({
  page,
  server,
  doctor,
}) => {
  await markArrivedOffline(page, server, doctor);
  await openTab(page, 'Profile');
  await expect(shown(page, 'MD-0001')).toBeVisible();
  await inspect(page, 'profile-offline');
  await button(page, 'Signed-in devices').click();
  await expect(shown(page, 'The server could not be reached')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Unsent changes, 1 unsent').click();
  await inspect(page, 'unsent-changes');
  await button(page, 'Back').click();

  await button(page, 'Sign out').click();
  await inspect(page, 'sign-out');
  await button(page, 'Stay signed in').click();
  await button(page, 'Sign out').click();
  await button(page, 'Sign out anyway').click();
  await expect(field(page, 'E-mail or username')).toHaveValue('');
  expect(await page.evaluate(() => sessionStorage.length)).toBe(0);
});

for (const large of [false, true]) {
  test.describe(large ? 'with text doubled' : 'with ordinary text', () => {
    test.beforeEach(({page}) => large && doubleTextSize(page));

    test('a restart does not skip the forced password change', async ({
      page,
      server,
      clinic,
    }) => {
      await submitSignIn(page, await server.issue(clinic));
      await expect(shown(page, 'Choose your password')).toBeVisible();
      await page.reload();
      await field(page, 'New password').fill('letters only');
      await expect(page.getByLabel('One letter: met')).toBeVisible();
      await expect(page.getByLabel('One digit: not met yet')).toBeVisible();
      await inspect(page, 'first-password');

      await typeNewPassword(page, 'password1', 'password2');
      await expect(shown(page, 'The two passwords differ.')).toBeVisible();
      await typeNewPassword(page, 'password1');
      await expect(page.getByRole('alert')).toContainText(/known|common/);
      await typeNewPassword(page, 'harbor lights 27');
      await expect(page.getByRole('heading', {name: 'Today'})).toBeVisible();
    });

    test('a forgotten password is reset with a mailed code', async ({
      page,
      server,
      doctor,
    }) => {
      await page.goto('/app/');
      await field(page, 'E-mail or username').fill(doctor.username);
      await inspect(page, 'sign-in');
      await button(page, 'Forgot password').click();
      await inspect(page, 'forgot-password');
      await button(page, 'Send the code').click();

      const code = async () =>
        /\d{8}/.exec((await server.mail())[0]?.text)?.[0];
      await expect.poll(code).toBeDefined();
      await field(page, 'Code').fill('00000000');
      await typeNewPassword(page, 'harbor lights 27');
      await expect(page.getByRole('alert')).toContainText('code');
      await inspect(page, 'reset-password');
      await field(page, 'Code').fill((await code()).replace(/.{4}/, '$& '));
      await button(page, 'Set password').click();

      await expect(shown(page, 'Your password has been changed')).toBeVisible();
      await field(page, 'Password').fill('harbor lights 27');
      await button(page, 'Sign in').click();
      await expect(page.getByRole('heading', {name: 'Today'})).toBeVisible();
    });

    test('Profile marks what is verified, ends a device and changes the password', async ({
      page,
      server,
      doctor,
    }) => {
      await server.platform('PATCH', `/providers/${doctor.id}`, {
        verifiedFields: ['fullName', 'licenseNumber'],
      });
      await signIn(page, doctor);
      await openTab(page, 'Profile');
      await expect(page.getByRole('img', {name: 'Verified'})).toHaveCount(2);
      await inspect(page, 'profile');

      await button(page, 'Signed-in devices').click();
      await expect(shown(page, 'This device')).toBeVisible();
      await inspect(page, 'devices');
      await page.getByRole('button', {name: /^End the session on/}).click();
      await button(page, 'End session').click();
      await expect(shown(page, 'No other device is signed in.')).toBeVisible();
      await expect(doctor.api('GET', '/me')).rejects.toThrow('401');
      await button(page, 'Back').click();

      await button(page, 'Change password').click();
      await field(page, 'Current password').fill('not-the-password-1');
      await typeNewPassword(page, 'harbor lights 27');
      await expect(page.getByRole('alert')).toBeVisible();
      await inspect(page, 'change-password');
      await field(page, 'Current password').fill(doctor.password);
      await button(page, 'Save new password').click();
      await expect(shown(page, 'Your password has been changed')).toBeVisible();
      await page.reload();
      await expect(shown(page, 'No appointments today.')).toBeVisible();
    });
  });
}
