import {DAY_MS} from '@doctor-companion/domain';
import {serverForEachTest} from '../../test/harness';
import {prune} from './pruning';

const server = serverForEachTest();
const rowsOf = table => server.db.selectFrom(table).selectAll().execute();

test('pruning takes what has expired, and leaves what still counts', async () => {
  const doctor = await server.doctor(await server.facility());
  const register = (client, token) =>
    client.put(
      '/device-token',
      {token, platform: 'ios'},
      {headers: {'idempotency-key': token}},
    );
  await register(doctor, 'old');
  server.clock.advance(30 * DAY_MS);
  const current = await server.signIn(doctor.id);
  await register(current, 'new');

  await prune(server.services);
  expect(await rowsOf('replays')).toHaveLength(2);
  expect(await rowsOf('deviceTokens')).toMatchObject([{token: 'new'}]);

  server.clock.advance(DAY_MS);
  await prune(server.services);
  expect(await rowsOf('replays')).toMatchObject([{clientId: 'new'}]);
  expect(await rowsOf('tokenPairs')).toHaveLength(1);
  const {refreshToken} = current;
  const renewed = await server.anonymous.post('/auth/refresh', {refreshToken});
  expect(renewed.status).toBe(200);
});
