import {HOUR_MS, MINUTE_MS} from '@doctor-companion/domain';
import {NEW_PASSWORD, accountsForEachTest} from '../../../test/accounts';
import {expectOk, invalidOn} from '../../../test/clinic';
import {PASSWORD} from '../../../test/harness';

const accounts = accountsForEachTest();
const {server, signIn, me, forgot, reset, mailedCode} = accounts;
const change = (newPassword, currentPassword = PASSWORD) =>
  accounts.doctor.post('/auth/change-password', {newPassword, currentPassword});
const BAD_CODE = invalidOn('code', 'bad_code');
const otherThan = code => (code === '00000000' ? '11111111' : '00000000');

describe('changing a password', () => {
  test('ends every other session, gives new tokens and mails a notice', async () => {
    const {id, username, email} = accounts.doctor;
    const otherPhone = await server.signIn(id);
    expectOk(await me(expectOk(await change(NEW_PASSWORD))));
    for (const old of [otherPhone, accounts.doctor]) {
      expect((await me(old)).status).toBe(401);
      expect((await accounts.refresh(old)).status).toBe(401);
    }
    expect((await signIn(username)).status).toBe(401);
    expectOk(await signIn(username, NEW_PASSWORD));
    expect(server.mailer.received).toMatchObject([
      {to: email, subject: expect.stringContaining('changed')},
    ]);
  });

  test('needs the current one, and guesses at it wait', async () => {
    expect(
      await accounts.doctor.post('/auth/change-password', {
        newPassword: NEW_PASSWORD,
      }),
    ).toMatchObject(invalidOn('currentPassword', 'required'));
    for (let guess = 0; guess < 5; guess++) {
      expect(await change(NEW_PASSWORD, 'wrong')).toMatchObject(
        invalidOn('currentPassword', 'wrong_password'),
      );
    }
    expect((await change(NEW_PASSWORD)).status).toBe(429);
    expectOk(await signIn(accounts.doctor.username));
  });

  test('refuses weak, well-known and overlong ones, and the identifier', async () => {
    const {username, email} = accounts.doctor;
    for (const [password, code] of [
      ['abc1234', 'too_short'],
      ['no digits here', 'needs_digit'],
      ['8429175630', 'needs_letter'],
      ['Password1', 'well_known'],
      [`1${'a'.repeat(128)}`, 'too_long'],
    ]) {
      expect(await accounts.refused(() => change(password))).toMatchObject(
        invalidOn('newPassword', code),
      );
    }
    await server.operator.patch(accounts.url, {
      username: `${username}1`,
      email: `1${email}`,
    });
    for (const own of [`${username}1`.toUpperCase(), `1${email}`]) {
      expect(await change(own)).toMatchObject(
        invalidOn('newPassword', 'is_identifier'),
      );
    }
  });

  test.each([
    ['any script', 'سماعةطبيب٤٢', 'سماعةطبيب٤٢', 'سماعةطبيب42'],
    [
      'either way of typing an accent',
      'caf\u00e9-noir-9',
      'cafe\u0301-noir-9',
      'cafe-noir-9',
    ],
    ['its spaces', ' long phrase 9 ', ' long phrase 9 ', 'long phrase 9'],
    ['its letter case', 'Long-Phrase-9', 'Long-Phrase-9', 'long-phrase-9'],
    [
      'all 128 characters',
      `${'é'.repeat(127)}1`,
      `${'é'.repeat(127)}1`,
      `${'é'.repeat(127)}2`,
    ],
  ])('keeps %s', async (_what, chosen, same, different) => {
    expectOk(await change(chosen));
    expectOk(await signIn(accounts.doctor.username, same));
    expect((await signIn(accounts.doctor.username, different)).status).toBe(
      401,
    );
  });
});

describe('a forgotten password', () => {
  test('is answered alike for anyone, and asking changes nothing', async () => {
    await accounts.issue();
    const known = await forgot(accounts.doctor.username);
    expect(known.status).toBe(202);
    expect([await forgot('nobody'), await forgot('l.sample')]).toEqual([
      known,
      known,
    ]);
    expect(server.mailer.received).toHaveLength(1);
    expectOk(await me(accounts.doctor));
    expectOk(await signIn(accounts.doctor.username));
    expect(await reset('nobody', '12345678')).toMatchObject(BAD_CODE);
  });

  test('is reset by the code in any digits, ending sessions and waits', async () => {
    const {username, email} = accounts.doctor;
    await Promise.all([1, 2, 3, 4, 5].map(() => signIn(username, 'wrong')));
    const code = await mailedCode(username);
    const arabic = code.replace(/\d/g, digit => `${'٠١٢٣٤٥٦٧٨٩'[digit]} `);
    expectOk(await reset(email, arabic));
    expect((await me(accounts.doctor)).status).toBe(401);
    expectOk(await signIn(username, NEW_PASSWORD));
    expect(server.mailer.received[0].subject).toContain('changed');
  });

  test('has a code that works once, even in parallel', async () => {
    const {username} = accounts.doctor;
    const code = await mailedCode(username);
    const replies = await Promise.all(
      [1, 2, 3].map(() => reset(username, code)),
    );
    expect(replies.map(reply => reply.status).sort()).toEqual([200, 422, 422]);
    expect(await reset(username, code)).toMatchObject(BAD_CODE);
  });

  test.each([
    [4, 200],
    [5, 422],
  ])('after %i wrong codes, the right one gets %i', async (wrong, status) => {
    const {username} = accounts.doctor;
    const code = await mailedCode(username);
    await Promise.all(
      Array.from({length: wrong}, () => reset(username, otherThan(code))),
    );
    expect((await reset(username, code)).status).toBe(status);
  });

  test('keeps its code through refused passwords, for 10 minutes', async () => {
    const {username} = accounts.doctor;
    const code = await mailedCode(username);
    server.clock.advance(10 * MINUTE_MS - 1);
    for (let turn = 0; turn < 6; turn++) {
      expect(await reset(username, code, 'password1')).toMatchObject(
        invalidOn('newPassword', 'well_known'),
      );
    }
    server.clock.advance(1);
    expect(await reset(username, code)).toMatchObject(BAD_CODE);
  });

  test('gets three mails an hour, each replacing the last', async () => {
    const {username} = accounts.doctor;
    const first = await mailedCode(username);
    await Promise.all([1, 2, 3, 4].map(() => forgot(username)));
    expect(server.mailer.received).toHaveLength(3);
    expect(await reset(username, first)).toMatchObject(BAD_CODE);
    server.clock.advance(HOUR_MS);
    expectOk(await reset(username, await mailedCode(username)));
  });

  test.each([
    [
      'a temporary password',
      () => server.operator.post(`${accounts.url}/temporary-password`),
    ],
    [
      'a new address',
      () => server.operator.patch(accounts.url, {email: 'new@example.org'}),
    ],
    ['a change of password', () => change(NEW_PASSWORD)],
    ['disabling', () => server.operator.post(`${accounts.url}/disable`)],
  ])('loses its code to %s', async (_what, act) => {
    const code = await mailedCode(accounts.doctor.username);
    expectOk(await act());
    expect(await reset(accounts.doctor.username, code)).toMatchObject(BAD_CODE);
  });
});
