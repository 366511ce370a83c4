import {EventEmitter} from 'node:events';
import pg from 'pg';
import {createFacility} from '../src/accounts/facilities';
import {createKey} from '../src/accounts/keys';
import {insertAccount} from '../src/accounts/newAccount';
import {hashPassword} from '../src/accounts/passwords';
import {openSession} from '../src/accounts/sessions';
import {newId} from '../src/db/ids';
import {migrate} from '../src/db/migrate';
import {openPostgres} from '../src/db/postgres';
import {openSqlite} from '../src/db/sqlite';
import {transact, withProvider} from '../src/db/writes';
import {buildApp} from '../src/http/app';
import {Mailbox} from '../src/stand-in/mailbox';

export const NOW = '2027-05-24T09:00:00.000Z';
export const PASSWORD = 'stethoscope-42';
export const OPERATOR_KEY = 'an-operator-key-for-the-tests-only';
const FIXTURE = {by: 'Fixture', byRole: 'platform'};

/** A schema of its own in TEST_DATABASE_URL, and a function that drops it. */
export async function createPostgresSchema() {
  const name = `test_${newId().replaceAll('-', '')}`;
  const run = async statement => {
    const client = new pg.Client(process.env.TEST_DATABASE_URL);
    await client.connect();
    await client.query(statement).finally(() => client.end());
  };
  await run(`create schema ${name}`);
  const url = new URL(process.env.TEST_DATABASE_URL);
  url.searchParams.set('options', `-c search_path=${name}`);
  return {url: url.href, drop: () => run(`drop schema ${name} cascade`)};
}

/** Calls the app as the holder of a token. Replies are `{status, body, headers}`. */
function clientOf(app, token) {
  const call = async (method, url, body, {headers, ...options} = {}) => {
    const reply = await app.inject({
      method,
      url,
      payload: body,
      headers: {...(token && {authorization: `Bearer ${token}`}), ...headers},
      ...options,
    });
    const isJson = reply.headers['content-type']?.includes('json');
    return {
      status: reply.statusCode,
      body: isJson ? reply.json() : reply.body,
      headers: reply.headers,
    };
  };
  return {
    token,
    call,
    get: (url, options) => call('GET', url, undefined, options),
    post: (...args) => call('POST', ...args),
    put: (...args) => call('PUT', ...args),
    patch: (...args) => call('PATCH', ...args),
    delete: (url, options) => call('DELETE', url, undefined, options),
  };
}

/**
 * The real app on an empty database: in-memory SQLite, or PostgreSQL when
 * TEST_DATABASE_URL is set. Its clock stands still at NOW until it is moved.
 */
export async function startServer({mailer = new Mailbox(), ...options} = {}) {
  const schema =
    process.env.TEST_DATABASE_URL && (await createPostgresSchema());
  const database = schema
    ? openPostgres(schema.url, console.error)
    : openSqlite(':memory:');
  await migrate(database);

  let now = Date.parse(NOW);
  const clock = {
    now: () => now,
    set: instant => (now = new Date(instant).getTime()),
    advance: ms => (now += ms),
  };
  const services = {
    database,
    clock,
    mailer,
    feed: new EventEmitter(),
    operatorKey: OPERATOR_KEY,
  };
  const app = await buildApp(services, {
    requestsPerMinute: 1e9,
    exactReplies: true,
    logger: {level: 'error'},
    ...options,
  });
  await app.ready();
  const write = work => transact(services, FIXTURE, work);

  async function signIn(providerId, {temporary = false} = {}) {
    const tokens = await write(w =>
      withProvider(w, providerId, locked =>
        openSession(locked, {deviceName: 'Test phone', temporary}),
      ),
    );
    return {...clientOf(app, tokens.accessToken), ...tokens};
  }

  return {
    app,
    services,
    clock,
    mailer,
    write,
    db: database.db,
    as: token => clientOf(app, token),
    anonymous: clientOf(app),
    operator: clientOf(app, OPERATOR_KEY),
    /** A new session, such as after the clock has passed an access token's life. */
    signIn,

    /** A facility, with clients for its `staff` key and its `patientApp` key. */
    facility: ({name = 'Harbor Clinic', timezone = 'Asia/Riyadh'} = {}) =>
      write(async w => {
        const facility = await createFacility(w, {
          name,
          type: 'clinic',
          timezone,
        });
        const client = async (keyName, role) =>
          clientOf(
            app,
            (await createKey(w, {facilityId: facility.id, name: keyName, role}))
              .key,
          );
        return {
          ...facility,
          staff: await client('Scheduling office', 'staff'),
          patientApp: await client('Patient app', 'booking'),
        };
      }),

    /** A signed-in doctor of the given facilities, whose password is PASSWORD. */
    async doctor(...facilities) {
      const username = `doctor${newId().slice(-10)}`;
      const account = {
        username,
        email: `${username}@example.org`,
        fullName: 'Dr. Sample',
        specialty: 'Family medicine',
        licenseNumber: 'MD-0001',
        phone: '+12025550100',
        languages: ['English'],
        verifiedFields: [],
        facilityIds: facilities.map(facility => facility.id),
        passwordHash: await hashPassword(PASSWORD),
        temporaryUntil: null,
      };
      const id = await write(w => insertAccount(w, account));
      return {id, username, email: account.email, ...(await signIn(id))};
    },

    async stop() {
      await app.close();
      await database.close();
      await schema?.drop();
    },
  };
}

/** A fresh server for each test of the file. */
export function serverForEachTest(options) {
  const server = {};
  beforeEach(async () => Object.assign(server, await startServer(options)));
  afterEach(() => server.stop());
  return server;
}
