import {DAY_MS, HOUR_MS, MINUTE_MS} from '@doctor-companion/domain';
import {
  NEW_PASSWORD,
  accountsForEachTest,
  refusedAs,
} from '../../../test/accounts';
import {expectOk, invalidOn} from '../../../test/clinic';
import {PASSWORD} from '../../../test/harness';
import {MAX_WAITING_HASHES, hashPassword} from '../passwords';

const accounts = accountsForEachTest();
const {server, signIn} = accounts;
const fail = (identifier, address) => signIn(identifier, 'wrong-1234', address);
const failTimes = (count, ...args) =>
  Promise.all(Array.from({length: count}, () => fail(...args)));

test('either identifier signs in, however it is typed', async () => {
  const {id, username, email} = accounts.doctor;
  for (const typed of [
    username,
    ` ${email.toUpperCase()}\n`,
    `\u200f${username}\u200b`,
  ]) {
    const reply = expectOk(await signIn(typed));
    expect(reply).toMatchObject({provider: {id}, mustChangePassword: false});
    expectOk(await accounts.me(reply));
  }
});

test('a wrong password and an unknown identifier get one reply', async () => {
  const wrong = await fail(accounts.doctor.username);
  expect(wrong).toMatchObject(refusedAs(401, 'invalid_credentials'));
  expect(await fail('nobody')).toEqual(wrong);
});

test('only the right password learns that an account is disabled', async () => {
  await server.operator.post(`${accounts.url}/disable`);
  expect((await fail(accounts.doctor.username)).status).toBe(401);
  expect(await signIn(accounts.doctor.username)).toMatchObject({
    status: 403,
    body: {code: 'account_disabled', providerId: accounts.doctor.id},
  });
});

test('no secret is stored as it was sent', async () => {
  const once = key => ({headers: {'idempotency-key': key}});
  const {temporaryPassword} = await accounts.issue({}, once('a'));
  const {key} = expectOk(
    await server.operator.post(
      '/platform/keys',
      {facilityId: accounts.hill.id, name: 'Desk'},
      once('b'),
    ),
  );
  const tokens = expectOk(await signIn('l.sample', temporaryPassword));
  const code = await accounts.mailedCode(accounts.doctor.email);
  await fail(PASSWORD);
  const reissued = expectOk(
    await server.operator.post(
      `${accounts.url}/temporary-password`,
      {},
      once('c'),
    ),
  );
  const further = expectOk(
    await server.operator.put(
      `${accounts.url}/facilities/${accounts.hill.id}`,
      {email: null},
      once('d'),
    ),
  );

  const stored = await accounts.dump();
  for (const secret of [
    PASSWORD,
    temporaryPassword,
    reissued.temporaryPassword,
    further.temporaryPassword,
    key,
    code,
    tokens.accessToken.slice(-43),
    tokens.refreshToken.slice(-43),
  ]) {
    expect(stored).not.toContain(secret);
  }
  expect(stored).toContain('$argon2id$v=19$m=19456,t=2,p=1$');
  expect((await accounts.issue({}, once('a'))).temporaryPassword).toBeNull();
});

describe('a temporary password', () => {
  test('opens a session that can only set a new one', async () => {
    const {temporaryPassword} = await accounts.issue();
    const first = expectOk(await signIn('l.sample', temporaryPassword));
    expect(first.mustChangePassword).toBe(true);
    const renewed = expectOk(await accounts.refresh(first));
    expect(await accounts.me(renewed)).toMatchObject(
      refusedAs(403, 'password_change_required'),
    );

    const change = newPassword =>
      server
        .as(renewed.accessToken)
        .post('/auth/change-password', {newPassword});
    expect(await change('abc')).toMatchObject(
      invalidOn('newPassword', 'too_short'),
    );
    expect(await change(temporaryPassword)).toMatchObject(
      invalidOn('newPassword', 'is_temporary'),
    );
    const changed = expectOk(await change(NEW_PASSWORD));
    expect(changed.mustChangePassword).toBe(false);
    expectOk(await accounts.me(changed));
    expect((await accounts.me(renewed)).status).toBe(401);
    expect((await signIn('l.sample', temporaryPassword)).status).toBe(401);
  });

  test('is good for 72 hours, and so is its session', async () => {
    const {temporaryPassword} = await accounts.issue();
    server.clock.advance(72 * HOUR_MS - 1);
    const session = expectOk(await signIn('l.sample', temporaryPassword));
    server.clock.advance(1);
    expect(await signIn('l.sample', temporaryPassword)).toMatchObject(
      refusedAs(401, 'temporary_password_expired'),
    );
    expect(await fail('l.sample')).toMatchObject(
      refusedAs(401, 'invalid_credentials'),
    );
    expect((await accounts.refresh(session)).status).toBe(401);
  });
});

describe('waits', () => {
  test.each(['a known', 'an unknown'])(
    'double from 30 s to 15 minutes for %s identifier',
    async kind => {
      const name = kind === 'a known' ? accounts.doctor.username : 'nobody';
      await failTimes(5, name);
      for (const seconds of [30, 60, 120, 240, 480, 900, 900]) {
        const refused = await signIn(name.toUpperCase());
        expect([refused.status, refused.headers['retry-after']]).toEqual([
          429,
          String(seconds),
        ]);
        server.clock.advance(seconds * 1000);
        expect((await fail(name)).status).toBe(401);
      }
    },
  );

  test('give parallel guesses five verdicts', async () => {
    const replies = await failTimes(20, accounts.doctor.username);
    expect(replies.map(reply => reply.status).sort()).toEqual([
      ...Array(5).fill(401),
      ...Array(15).fill(429),
    ]);
  });

  test('do not hold up parallel right passwords', async () => {
    const replies = await Promise.all(
      Array.from({length: 10}, () => signIn(accounts.doctor.username)),
    );
    replies.forEach(expectOk);
  });

  test('are cleared by a success, or by a quiet day', async () => {
    const {username} = accounts.doctor;
    await failTimes(4, username);
    expectOk(await signIn(username));
    await failTimes(4, username);
    server.clock.advance(DAY_MS);
    await failTimes(4, username);
    expectOk(await signIn(username));
  });

  test('spare colleagues, other addresses and live sessions', async () => {
    const {doctor, harbor} = accounts;
    await failTimes(5, doctor.username);
    expectOk(await signIn((await server.doctor(harbor)).username));
    expectOk(await signIn(doctor.username, PASSWORD, '192.0.2.2'));
    expectOk(await accounts.me(doctor));
    expect((await signIn(doctor.username)).status).toBe(429);
  });

  test('count an IPv6 network as one address', async () => {
    await failTimes(5, 'nobody', '2001:db8::1');
    expect((await fail('nobody', '2001:db8::2')).status).toBe(429);
  });

  test('shut out new addresses after 50 failures, for the hour', async () => {
    const {username} = accounts.doctor;
    expectOk(await signIn(username));
    for (let host = 1; host <= 10; host++) {
      await failTimes(5, username, `198.51.100.${host}`);
    }
    server.clock.advance(59 * MINUTE_MS);
    const stranger = () => signIn(username, PASSWORD, '203.0.113.9');
    expect((await stranger()).headers['retry-after']).toBe('60');
    expectOk(await signIn(username));
    server.clock.advance(MINUTE_MS);
    expectOk(await stranger());
  });
});

test('hashes past the queue are refused at once, and the rest finish', async () => {
  const outcomes = await Promise.allSettled(
    Array.from({length: MAX_WAITING_HASHES + 5}, () => hashPassword(PASSWORD)),
  );
  expect(
    outcomes.filter(outcome => outcome.status === 'rejected'),
  ).toMatchObject([{reason: {status: 429}}]);
  expectOk(await signIn(accounts.doctor.username));
});
