import {MIGRATIONS} from '../src/db/migrations';
import {expectOk} from './clinic';
import {PASSWORD, serverForEachTest} from './harness';

const TABLES = [...MIGRATIONS.join('').matchAll(/create table "?(\w+)/g)].map(
  match => match[1],
);

export const NEW_PASSWORD = 'otoscope-and-77';

export const PROFILE = {
  fullName: 'Dr. Lina Sample',
  specialty: 'Family medicine',
  licenseNumber: 'MD-0002',
  phone: '+12025550101',
  languages: ['English'],
};

export const refusedAs = (status, code) => ({status, body: {code}});

/** Every row of every table, as text. */
export async function dumpOf(db) {
  const rows = await Promise.all(
    TABLES.map(name => db.selectFrom(name).selectAll().execute()),
  );
  return rows
    .flat()
    .map(row => JSON.stringify(row))
    .sort()
    .join('\n');
}

/** For each test: two facilities, and a signed-in doctor of the first. */
export function accountsForEachTest() {
  const server = serverForEachTest();
  const accounts = {
    server,
    signIn: (identifier, password = PASSWORD, remoteAddress = '192.0.2.1') =>
      server.anonymous.post(
        '/auth/sign-in',
        {identifier, password},
        {remoteAddress},
      ),
    refresh: ({refreshToken}) =>
      server.anonymous.post('/auth/refresh', {refreshToken}),
    me: ({accessToken}) => server.as(accessToken).get('/me'),
    forgot: identifier =>
      server.anonymous.post('/auth/forgot-password', {identifier}),
    reset: (identifier, code, newPassword = NEW_PASSWORD) =>
      server.anonymous.post('/auth/reset-password', {
        identifier,
        code,
        newPassword,
      }),

    async mailedCode(identifier) {
      await accounts.forgot(identifier);
      return /\d{8}/.exec(server.mailer.received[0].text)[0];
    },

    tryToIssue: (fields, options) =>
      accounts.harbor.staff.post(
        '/platform/providers',
        {
          facilityId: accounts.harbor.id,
          username: 'l.sample',
          ...PROFILE,
          ...fields,
        },
        options,
      ),
    issue: async (...args) => expectOk(await accounts.tryToIssue(...args)),

    dump: () => dumpOf(server.db),

    /** Runs a request, and checks that it wrote nothing. */
    async refused(request) {
      const before = await accounts.dump();
      const reply = await request();
      expect(await accounts.dump()).toBe(before);
      return reply;
    },
  };
  beforeEach(async () => {
    accounts.harbor = await server.facility();
    accounts.hill = await server.facility({name: 'Hill Hospital'});
    accounts.doctor = await server.doctor(accounts.harbor);
    accounts.url = `/platform/providers/${accounts.doctor.id}`;
  });
  return accounts;
}
