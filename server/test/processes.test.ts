import {once} from 'node:events';
import {setTimeout as delay} from 'node:timers/promises';
import {WebSocket} from 'ws';
import {createCluster} from './cluster';
import {caller} from './processes';
import {storageForEachTest} from './storage';

const onPostgres = process.env.TEST_DATABASE_URL ? test : test.skip;
const storage = storageForEachTest();

/** Two servers that start together on one empty database, and a doctor of theirs. */
async function startPair(settings) {
  const [a, b] = await Promise.all([
    storage.serve(settings),
    storage.serve(settings),
  ]);
  const doctor = await a.doctor(await b.facility());
  const signIn = (server, password = doctor.password) =>
    caller(server.url)('POST', '/auth/sign-in', {
      identifier: doctor.username,
      password,
    });
  const {accessToken: token} = await signIn(a);
  return {
    a,
    b,
    doctor,
    signIn,
    token,
    apis: [a, b].map(({url}) => caller(url, token)),
  };
}

async function openFeed(server, token) {
  const socket = new WebSocket(`${server.url}/live`);
  await once(socket, 'open');
  socket.send(token);
  const nextRevision = async () =>
    JSON.parse((await once(socket, 'message'))[0]).revision;
  return {socket, nextRevision, revision: await nextRevision()};
}

const fulfilled = async calls =>
  (await Promise.allSettled(calls)).filter(call => call.status === 'fulfilled');

describe('two processes on one database', () => {
  test('share sessions', async () => {
    const {apis, doctor} = await startPair();
    expect((await apis[1]('GET', '/me')).provider.id).toBe(doctor.id);
    await apis[1]('POST', '/auth/sign-out');
    await expect(apis[0]('GET', '/me')).rejects.toThrow('401');
  });

  test('count failed sign-ins together', async () => {
    const {a, b, signIn} = await startPair();
    for (const server of [a, b, a, b, a]) {
      await expect(signIn(server, 'wrong-password-1')).rejects.toThrow('401');
    }
    await expect(signIn(b)).rejects.toThrow('429');
  });

  test('give a contested time to one booking', async () => {
    const {a, b, doctor} = await startPair();
    const rivals = [a, b, a, b, a, b].map(server =>
      server.booking(doctor, '2100-01-01T09:00:00Z'),
    );
    expect(await fulfilled(rivals)).toHaveLength(1);
    expect((await b.platform('GET', '/bookings')).items).toHaveLength(1);
  });

  test('let one of several overlapping periods through', async () => {
    const {apis, doctor} = await startPair();
    const fields = {
      facilityId: doctor.facilityId,
      startDate: '2100-01-01',
      endDate: '2100-01-31',
      weekdays: [1],
      dailyStart: '09:00',
      dailyEnd: '12:00',
      slotMinutes: 30,
    };
    const drafts = await Promise.all(
      [...apis, ...apis].map(api => api('POST', '/periods', fields)),
    );
    const rivals = drafts.map(({id}, index) =>
      apis[index % 2]('POST', `/periods/${id}/submit`),
    );
    expect(await fulfilled(rivals)).toHaveLength(1);
  });

  test('make one write of a repeated client id', async () => {
    const {apis, doctor} = await startPair();
    const thread = {
      facilityId: doctor.facilityId,
      subject: 'Room',
      text: 'Which one?',
    };
    const replies = await Promise.all(
      [...apis, ...apis].map(api =>
        api('POST', '/threads', thread, {'idempotency-key': 'once'}),
      ),
    );
    expect(replies).toEqual(Array(4).fill(replies[0]));
    expect((await apis[0]('GET', '/threads')).items).toHaveLength(1);
  });

  onPostgres("carry each other's live feed", async () => {
    const {a, b, doctor, token, apis} = await startPair();
    const feed = await openFeed(b, token);
    const [revision] = await Promise.all([
      feed.nextRevision(),
      a.booking(doctor, Date.now()),
    ]);
    expect(revision).toBeGreaterThan(feed.revision);
    const [[code]] = await Promise.all([
      once(feed.socket, 'close'),
      apis[0]('POST', '/auth/sign-out'),
    ]);
    expect(code).toBe(4401);
  });

  onPostgres('recover by themselves when PostgreSQL restarts', async () => {
    const cluster = createCluster();
    const health = async server => (await fetch(`${server.url}/health`)).status;
    try {
      const {a, b, doctor, token, apis} = await startPair({
        DATABASE_URL: cluster.url,
      });
      const before = await a.booking(doctor, '2100-01-01T09:00:00Z');

      cluster.stop();
      try {
        expect([await health(a), await health(b)]).toEqual([503, 503]);
        await expect(apis[0]('GET', '/me')).rejects.toThrow(' 500 ');
        await expect(
          storage.serve({DATABASE_URL: cluster.url}),
        ).rejects.toThrow(
          /^Exited with 1: Cannot use the database at DATABASE_URL: .+\n$/,
        );
        await delay(1500);
      } finally {
        cluster.start();
      }

      expect([await health(a), await health(b)]).toEqual([200, 200]);
      expect((await apis[1]('GET', `/bookings/${before.id}`)).id).toBe(
        before.id,
      );

      // Fewer tries than fit before a heartbeat, which would announce it anyway.
      const feed = await openFeed(b, token);
      const announced = feed.nextRevision();
      let revision;
      for (let attempt = 0; !revision && attempt < 20; attempt++) {
        await a.platform('PATCH', `/bookings/${before.id}`, {
          staffNotes: `Note ${attempt}`,
        });
        revision = await Promise.race([announced, delay(500)]);
      }
      feed.socket.terminate();
      expect(revision).toBeGreaterThan(feed.revision);
    } finally {
      cluster.remove();
    }
  });
});
