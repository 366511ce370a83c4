import {PROFILE, dumpOf} from '../../test/accounts';
import {at, clinicForEachTest} from '../../test/clinic';
import {NOW} from '../../test/harness';
import {LATER_HOURS, addRecords} from '../../test/records';

const clinic = clinicForEachTest();
const {server} = clinic;

/** Opening a route to everyone takes an entry here. */
const OPEN = [
  'GET /health',
  'POST /auth/forgot-password',
  'POST /auth/refresh',
  'POST /auth/reset-password',
  'POST /auth/sign-in',
];

let ids, routes;

/** Well-formed, so that only who is asking can be the reason for a refusal. */
function fieldsFor(name) {
  const special = {
    'POST /bookings/{id}/status': {status: 'arrived'},
    'PATCH /platform/feedback/{id}': {status: 'closed'},
    'POST /platform/periods/{id}/end': {from: '2027-07-05'},
  };
  return {
    ...PROFILE,
    ...LATER_HOURS,
    ...clinic.visit(at('11:00')),
    from: at('00:00'),
    to: at('23:00'),
    expectedUpdatedAt: NOW,
    username: 'newcomer',
    type: 'complaint',
    action: 'cancel',
    decision: 'confirm',
    ...Object.fromEntries(
      ['note', 'reason', 'subject', 'text', 'body'].map(field => [
        field,
        'Words',
      ]),
    ),
    ...special[name],
  };
}

function routeOf(method, path, operation) {
  const name = `${method} ${path}`;
  const fields = fieldsFor(name);
  const query = (operation.parameters ?? [])
    .filter(parameter => parameter.in === 'query' && parameter.name in fields)
    .filter(parameter => parameter.required || parameter.name !== 'facilityId')
    .map(parameter => [parameter.name, fields[parameter.name]]);
  const url = path.replace(/(\w+)\/\{\w+\}/g, (_all, collection) => {
    if (!ids[collection]) {
      throw new Error(`addRecords has no record for ${name}.`);
    }
    return `${collection}/${ids[collection]}`;
  });
  const bodyFields = Object.keys(
    operation.requestBody?.content['application/json'].schema.properties ?? {},
  );
  return {
    name,
    access: operation['x-access'],
    forKeys: path.startsWith('/platform/'),
    namesRecord: url !== path || bodyFields.includes('facilityId'),
    call: client =>
      client.call(
        method,
        `${url}?${new URLSearchParams(query)}`,
        method === 'GET' ? undefined : fields,
      ),
  };
}

beforeEach(async () => {
  clinic.doctor = await server.doctor(clinic.harbor);
  await clinic.approveHours(clinic.harbor);
  ids = await addRecords(clinic, clinic.harbor);
  const {paths} = (await server.anonymous.get('/openapi.json')).body;
  routes = Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) =>
      routeOf(method.toUpperCase(), path, operation),
    ),
  );
});

/** Calls each closed route that `which` picks. None may write, or reply with one of the records. */
async function walk(client, which, expected) {
  const chosen = routes.filter(
    route => route.access !== 'open' && which(route),
  );
  expect(chosen.length).toBeGreaterThan(5);
  const before = await dumpOf(server.db);
  for (const route of chosen) {
    const {status, body} = await route.call(client);
    const outcome = status === 200 ? '200' : `${status} ${body.code}`;
    expect(`${route.name}: ${outcome}`).toBe(
      `${route.name}: ${expected(route)}`,
    );
    if (status === 200) {
      expect(
        Object.values(ids).filter(
          id => id !== ids.facilities && JSON.stringify(body).includes(id),
        ),
      ).toEqual([]);
    }
  }
  expect(await dumpOf(server.db)).toBe(before);
}

const isRead = route => route.name.startsWith('GET');

test('only the listed routes are open', () => {
  expect(
    routes
      .filter(route => route.access === 'open')
      .map(route => route.name)
      .sort(),
  ).toEqual(OPEN);
});

test('no token gets in anywhere', () =>
  walk(
    server.anonymous,
    () => true,
    () => '401 unauthorized',
  ));

test("a key is no doctor's token", () =>
  walk(
    server.operator,
    route => !route.forKeys,
    () => '401 unauthorized',
  ));

test("a doctor's token is no key", () =>
  walk(
    clinic.doctor,
    route => route.forKeys,
    () => '401 unauthorized',
  ));

test('a temporary session can only change its password or sign out', async () =>
  walk(
    await server.signIn(clinic.doctor.id, {temporary: true}),
    route =>
      !['POST /auth/change-password', 'POST /auth/sign-out'].includes(
        route.name,
      ),
    route =>
      route.forKeys ? '401 unauthorized' : '403 password_change_required',
  ));

test('a disabled account is told so everywhere', async () => {
  await server.operator.post(`/platform/providers/${clinic.doctor.id}/disable`);
  await walk(
    clinic.doctor,
    route => !route.forKeys,
    () => '403 account_disabled',
  );
});

test('a colleague finds none of the records', async () =>
  walk(
    await server.doctor(clinic.harbor),
    route => !route.forKeys && (isRead(route) || route.name.includes('{')),
    route => (route.namesRecord ? '404 not_found' : '200'),
  ));

test("another facility's key finds none of the records", () =>
  walk(
    clinic.hill.staff,
    route => route.forKeys,
    route => {
      if (route.access === 'operator') {
        return '403 forbidden';
      }
      return route.namesRecord ? '404 not_found' : '200';
    },
  ));

test("the patient app's key reaches only facilities, slots and bookings", () =>
  walk(
    clinic.harbor.patientApp,
    route =>
      route.forKeys &&
      !/bookings|slots|^GET \/platform\/facilities/.test(route.name),
    () => '403 forbidden',
  ));

test('the records are there for those who may read them', async () => {
  for (const route of routes.filter(
    one => one.access !== 'open' && isRead(one),
  )) {
    const {status} = await route.call(
      route.forKeys ? server.operator : clinic.doctor,
    );
    expect([route.name, status]).toEqual([route.name, 200]);
  }
});
