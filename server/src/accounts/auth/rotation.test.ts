import {DAY_MS, MINUTE_MS, toIso} from '@doctor-companion/domain';
import {WebSocket} from 'ws';
import {accountsForEachTest, refusedAs} from '../../../test/accounts';
import {expectOk} from '../../../test/clinic';
import {NOW} from '../../../test/harness';
import {pruneAccounts} from '../pruning';

const accounts = accountsForEachTest();
const {server, refresh, me} = accounts;
const renew = async pair => expectOk(await refresh(pair));
const statusOf = async request => (await request).status;

describe('lifetimes', () => {
  test('access lasts 15 minutes, and reading writes nothing', async () => {
    server.clock.advance(15 * MINUTE_MS - 1);
    expectOk(await accounts.refused(() => me(accounts.doctor)));
    server.clock.advance(1);
    expect(await statusOf(me(accounts.doctor))).toBe(401);
    expectOk(await me(await renew(accounts.doctor)));
  });

  test('a password does not expire', async () => {
    server.clock.advance(3650 * DAY_MS);
    const signedIn = expectOk(await accounts.signIn(accounts.doctor.username));
    expect(signedIn.mustChangePassword).toBe(false);
  });

  test('a session ends after 7 idle days', async () => {
    server.clock.advance(7 * DAY_MS - 1);
    const pair = await renew(accounts.doctor);
    server.clock.advance(7 * DAY_MS);
    expect(await statusOf(refresh(pair))).toBe(401);
  });

  test('a session ends after 30 days in all, and pruning does not end it sooner', async () => {
    let pair = accounts.doctor;
    for (let turn = 0; turn < 5; turn++) {
      server.clock.advance(6 * DAY_MS - 1);
      await pruneAccounts(server.db, server.clock.now());
      pair = await renew(pair);
    }
    expect(pair.sessionExpiresAt).toBe(toIso(Date.parse(NOW) + 30 * DAY_MS));
    server.clock.set(pair.sessionExpiresAt);
    expect([await statusOf(me(pair)), await statusOf(refresh(pair))]).toEqual([
      401, 401,
    ]);
  });
});

describe('refresh', () => {
  test('survives lost replies, however late the retry', async () => {
    await renew(accounts.doctor);
    server.clock.advance(DAY_MS);
    expectOk(await me(await renew(accounts.doctor)));
  });

  test.each([
    ['access', me],
    ['refresh', refresh],
  ])(
    "the first use of a pair's %s token retires its siblings and parent",
    async (_kind, use) => {
      const {doctor} = accounts;
      const [kept, sibling] = await Promise.all([renew(doctor), renew(doctor)]);
      expectOk(await me(doctor));
      expectOk(await use(kept));
      server.clock.advance(MINUTE_MS);
      for (const retired of [doctor, sibling]) {
        expect([
          await statusOf(me(retired)),
          await statusOf(refresh(retired)),
        ]).toEqual([401, 401]);
      }
      expectOk(await me(kept));
    },
  );

  test('of two siblings used at once, one wins', async () => {
    const [a, b] = [await renew(accounts.doctor), await renew(accounts.doctor)];
    const statuses = await Promise.all(
      [a, b, a, b].map(pair => statusOf(me(pair))),
    );
    expect([
      [200, 401, 200, 401],
      [401, 200, 401, 200],
    ]).toContainEqual(statuses);
  });

  test('a token retired over a minute ago ends that one session', async () => {
    const otherPhone = await server.signIn(accounts.doctor.id);
    const pair = await renew(accounts.doctor);
    await me(pair);
    server.clock.advance(MINUTE_MS + 1);
    expect(await statusOf(refresh(accounts.doctor))).toBe(401);
    expect([await statusOf(me(pair)), await statusOf(refresh(pair))]).toEqual([
      401, 401,
    ]);
    expectOk(await me(otherPhone));
  });

  test('takes no made-up token and no access token, and is not harmed by them', async () => {
    const {accessToken, refreshToken} = accounts.doctor;
    for (const token of [
      '',
      'a\0b',
      accessToken,
      refreshToken.slice(0, -43) + 'x'.repeat(43),
    ]) {
      expect(
        await statusOf(accounts.refused(() => refresh({refreshToken: token}))),
      ).toBe(401);
    }
    expect(await statusOf(me({accessToken: refreshToken}))).toBe(401);
  });
});

describe('a disabled account', () => {
  test('is told so with an ended, expired and pruned token', async () => {
    await accounts.doctor.post('/auth/sign-out');
    await server.operator.post(`${accounts.url}/disable`);
    server.clock.advance(400 * DAY_MS);
    await pruneAccounts(server.db, server.clock.now());
    expect(
      await server.db.selectFrom('tokenPairs').selectAll().execute(),
    ).toEqual([]);
    for (const use of [me, refresh]) {
      expect(await use(accounts.doctor)).toMatchObject(
        refusedAs(403, 'account_disabled'),
      );
    }
  });

  test('gets no session back when it is enabled', async () => {
    await server.operator.post(`${accounts.url}/disable`);
    await server.operator.post(`${accounts.url}/enable`);
    expect([
      await statusOf(me(accounts.doctor)),
      await statusOf(refresh(accounts.doctor)),
    ]).toEqual([401, 401]);
    expectOk(await accounts.signIn(accounts.doctor.username));
  });
});

describe('devices', () => {
  test('are listed, and ending one closes its live feed', async () => {
    const {doctor} = accounts;
    server.clock.advance(1);
    const other = await server.signIn(doctor.id);
    const {items} = expectOk(await doctor.get('/auth/sessions'));
    expect(items).toMatchObject([
      {current: false},
      {current: true, deviceName: 'Test phone', lastUsedAt: NOW},
    ]);

    const url = await server.app.listen({host: '127.0.0.1', port: 0});
    const socket = new WebSocket(`${url}/live`);
    const next = event => new Promise(resolve => socket.once(event, resolve));
    await next('open');
    socket.send(other.token);
    await next('message');
    const [code] = await Promise.all([
      next('close'),
      doctor.delete(`/auth/sessions/${items[0].id}`),
    ]);
    expect([code, await statusOf(refresh(other))]).toEqual([4401, 401]);
    expect(expectOk(await doctor.get('/auth/sessions')).items).toHaveLength(1);
  });

  test('signing out ends both tokens', async () => {
    const {doctor} = accounts;
    expectOk(await doctor.post('/auth/sign-out'));
    expect([
      await statusOf(me(doctor)),
      await statusOf(refresh(doctor)),
    ]).toEqual([401, 401]);
  });
});
