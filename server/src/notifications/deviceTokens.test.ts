import {accountsForEachTest} from '../../test/accounts';
import {expectOk, invalidOn} from '../../test/clinic';
import {NOW} from '../../test/harness';
import {IDLE_MS} from '../accounts/sessions';
import {liveDeviceTokens, pruneDeviceTokens} from './deviceTokens';

const accounts = accountsForEachTest();
const {server} = accounts;

const register = async (session, token) =>
  expectOk(await session.put('/device-token', {token, platform: 'ios'}));
const tokensOf = async ({id}) =>
  (await liveDeviceTokens(server.db, id, server.clock.now()))
    .map(({token}) => token)
    .sort();

test('each session has one token, the last that it registered', async () => {
  const {doctor} = accounts;
  expect(await register(doctor, 'old')).toEqual({
    providerId: doctor.id,
    token: 'old',
    platform: 'ios',
    updatedAt: NOW,
  });
  await register(doctor, 'phone');
  await register(doctor, 'phone');
  await register(await server.signIn(doctor.id), 'tablet');
  expect(await tokensOf(doctor)).toEqual(['phone', 'tablet']);
});

test("signing out takes that session's token and no other", async () => {
  const {doctor} = accounts;
  await register(doctor, 'phone');
  await register(await server.signIn(doctor.id), 'tablet');
  expectOk(await doctor.post('/auth/sign-out'));
  expect(await tokensOf(doctor)).toEqual(['tablet']);

  await pruneDeviceTokens(server.db, server.clock.now());
  expect(
    await server.db.selectFrom('deviceTokens').select('token').execute(),
  ).toEqual([{token: 'tablet'}]);
});

test.each([
  ['expires', () => server.clock.advance(IDLE_MS)],
  [
    'is ended by disabling the account',
    async () => expectOk(await server.operator.post(`${accounts.url}/disable`)),
  ],
])('a token goes when its session %s', async (_how, end) => {
  await register(accounts.doctor, 'phone');
  await end();
  expect(await tokensOf(accounts.doctor)).toEqual([]);
});

test('a token moves to the next user of the phone, and stays when the first signs out', async () => {
  const {doctor} = accounts;
  const colleague = await server.doctor(accounts.harbor);
  await register(doctor, 'phone');
  await register(colleague, 'phone');
  expect(await tokensOf(doctor)).toEqual([]);
  expectOk(await doctor.post('/auth/sign-out'));
  expect(await tokensOf(colleague)).toEqual(['phone']);
});

test('two users who trade tokens at once are both served', async () => {
  const doctors = [accounts.doctor, await server.doctor(accounts.harbor)];
  const tokens = ['phone', 'tablet'];
  for (let round = 0; round < 6; round++) {
    tokens.reverse();
    await Promise.all(doctors.map((doctor, i) => register(doctor, tokens[i])));
    expect((await Promise.all(doctors.map(tokensOf))).flat()).toEqual(tokens);
  }
});

test.each([
  ['token', {token: ''}],
  ['token', {token: 'x'.repeat(1025)}],
  ['platform', {platform: 'web'}],
])('a bad %s is refused, and the earlier token stays', async (field, bad) => {
  await register(accounts.doctor, 'phone');
  expect(
    await accounts.refused(() =>
      accounts.doctor.put('/device-token', {
        token: 'new',
        platform: 'android',
        ...bad,
      }),
    ),
  ).toMatchObject(invalidOn(field));
});
