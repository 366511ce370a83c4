import {execFile} from 'node:child_process';
import {once} from 'node:events';
import {
  copyFileSync,
  mkdirSync,
  readFileSync,
  readdirSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import {request} from 'node:http';
import {join} from 'node:path';
import {setTimeout as delay} from 'node:timers/promises';
import {promisify} from 'node:util';
import {sql} from 'kysely';
import {OPERATOR_KEY, caller} from '../../test/processes';
import {CLI} from '../../test/remote';
import {storageForEachTest} from '../../test/storage';
import {dataPaths} from './dataDirectory';

const modeOf = path => statSync(path).mode.toString(8).slice(-3);
const oneLine = text => new RegExp(`^Exited with 1: [^\\n]*${text}[^\\n]*\\n$`);

describe('serve', () => {
  const storage = storageForEachTest();

  test('starts empty, with no switches and no browser build', async () => {
    const server = await storage.serve();
    expect((await server.platform('GET', '/providers')).items).toEqual([]);
    await expect(server.switches({offline: true})).rejects.toThrow('404');
    expect((await fetch(`${server.url}/app/`)).status).toBe(404);
    expect(server.output()).toContain('written to the outbox');
  });

  test('makes one operator key, keeps it, and lets only its owner read the data', async () => {
    const keyless = () => storage.serve({OPERATOR_KEY: ''});
    const servers = await Promise.all([keyless(), keyless()]);
    const {DATA_DIR} = storage.settings;
    const key = readFileSync(dataPaths(DATA_DIR).operatorKey, 'utf8').trim();
    for (const server of [...servers, await keyless()]) {
      await caller(server.url, key)('GET', '/platform/facilities');
      expect(server.output()).not.toContain(key);
    }
    expect(modeOf(DATA_DIR)).toBe('700');
    for (const name of readdirSync(DATA_DIR)) {
      expect([name, modeOf(join(DATA_DIR, name))]).toEqual([
        name,
        expect.stringMatching(/00$/),
      ]);
    }
  });

  test('logs routes, but no secret and no patient', async () => {
    const server = await storage.serve();
    const doctor = await server.doctor(await server.facility());
    const booking = await server.booking(doctor, Date.now());
    await doctor.api('GET', `/bookings/${booking.id}`);
    await server.stop();
    expect(server.output()).toContain('GET /bookings/:id');
    for (const secret of [
      OPERATOR_KEY,
      doctor.password,
      booking.patientName,
      booking.id,
    ]) {
      expect(server.output()).not.toContain(secret);
    }
  });

  test('stops with one line on a bad setting', async () => {
    await expect(storage.serve({PORT: 'http'})).rejects.toThrow(
      oneLine('PORT: Use a whole number'),
    );
  });

  test('stops with one line on a taken port', async () => {
    const {port} = new URL((await storage.serve()).url);
    await expect(storage.serve({PORT: port})).rejects.toThrow(
      oneLine('the port is taken'),
    );
  });

  test('stops with one line when DATA_DIR is a file', async () => {
    writeFileSync(storage.settings.DATA_DIR, '');
    await expect(storage.serve()).rejects.toThrow(
      oneLine('DATA_DIR cannot be used'),
    );
  });

  test('stops with one line on a database from a newer release', async () => {
    await (await storage.serve()).stop();
    await storage.read(db =>
      sql`insert into migrations values (999)`.execute(db),
    );
    await expect(storage.serve()).rejects.toThrow(
      oneLine('from a newer release'),
    );
  });

  test('finishes a request in flight on SIGTERM', async () => {
    const server = await storage.serve();
    const slow = request(`${server.url}/platform/facilities`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${OPERATOR_KEY}`,
        'content-type': 'application/json',
        expect: '100-continue',
      },
    });
    await once(slow, 'continue');
    const exited = server.stop('SIGTERM');
    while (await fetch(`${server.url}/health`).catch(() => false)) {
      await delay(20);
    }
    slow.end(
      JSON.stringify({name: 'Late Clinic', type: 'clinic', timezone: 'UTC'}),
    );
    const [reply] = await once(slow, 'response');
    reply.resume();

    expect([reply.statusCode, await exited]).toEqual([200, 0]);
    expect(
      await storage.read(db =>
        db.selectFrom('facilities').select('name').execute(),
      ),
    ).toEqual([{name: 'Late Clinic'}]);
  });
});

describe('backup', () => {
  const storage = storageForEachTest({postgres: false});
  const backUp = (file, settings) =>
    promisify(execFile)(process.execPath, [CLI, 'backup', file], {
      env: {...storage.settings, ...settings},
    });

  test('copies a database under writes, and the copy restores', async () => {
    const server = await storage.serve();
    const doctor = await server.doctor(await server.facility());
    const booked = [];
    const book = async () =>
      booked.push(
        (await server.booking(doctor, Date.now() + booked.length * 3_600_000))
          .id,
      );
    await book();

    const copy = join(storage.folder, "it's a copy.sqlite");
    let copying = true;
    const copied = backUp(copy).finally(() => (copying = false));
    while (copying) {
      await book();
    }
    await copied;
    expect(modeOf(copy)).toBe('600');

    const DATA_DIR = join(storage.folder, 'restored');
    mkdirSync(DATA_DIR);
    copyFileSync(copy, dataPaths(DATA_DIR).database);
    const restored = await storage.serve({DATA_DIR});
    const {accessToken} = await caller(restored.url)('POST', '/auth/sign-in', {
      identifier: doctor.username,
      password: doctor.password,
    });
    const api = caller(restored.url, accessToken);
    const {items} = await api('GET', '/bookings?limit=1000');
    expect(items.map(({id}) => id)).toEqual(
      booked.slice(0, Math.max(1, items.length)),
    );
    const {unreadCount} = await api('GET', '/notifications');
    expect(Math.min(unreadCount, 1000)).toBe(items.length);
  });

  test('overwrites nothing, and says what it cannot copy', async () => {
    const file = join(storage.folder, 'earlier');
    await expect(backUp(file)).rejects.toThrow('There is no database at');
    await storage.serve();
    writeFileSync(file, 'kept');
    await expect(backUp(file)).rejects.toThrow('exists already');
    expect(readFileSync(file, 'utf8')).toBe('kept');
    await expect(
      backUp(`${file}2`, {DATABASE_URL: 'postgres:///unused'}),
    ).rejects.toThrow('pg_dump');
  });
});
