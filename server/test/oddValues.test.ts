import {serverForEachTest} from './harness';
import {oddValuesFor} from './oddValues';
import {TOUR, routeOf} from './tour';
import {attempt, openSite} from './tourSite';

const server = serverForEachTest();

/** Each route's operation in the OpenAPI document. */
function operations() {
  return new Map(
    Object.entries(server.app.swagger().paths).flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, operation]) => [
        `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`,
        operation,
      ]),
    ),
  );
}

function fieldsOf(schema) {
  const named =
    schema?.$ref &&
    server.app.swagger().components.schemas[schema.$ref.split('/').at(-1)];
  const {properties = {}, anyOf, oneOf} = named ?? schema ?? {};
  return [
    ...Object.entries(properties),
    ...(anyOf ?? oneOf ?? []).flatMap(fieldsOf),
  ];
}

const asJson = raw => ({raw, headers: {'content-type': 'application/json'}});
const ODD_REQUESTS = [
  ...[
    '{',
    'null',
    '[]',
    '"x"',
    '{"__proto__":{}}',
    '['.repeat(30_000) + ']'.repeat(30_000),
  ].map(asJson),
  asJson(Buffer.from([0x22, 0xff, 0x22])),
  asJson(JSON.stringify({text: 'x'.repeat(70_000)})),
  {raw: 'a=b', headers: {'content-type': 'text/plain'}},
  {headers: {'idempotency-key': 'é'.repeat(300)}},
  {headers: {authorization: `Bearer ${'a'.repeat(36)}.${'b'.repeat(43)}`}},
  {
    url: url =>
      `${url}${url.includes('?') ? '&' : '?'}limit=1&limit=2&cursor=%ff`,
  },
];

/** Ways to bend a good call, one field at a time: `[label, call => call]`. */
function bendsOf({parameters = [], requestBody}) {
  const inUrl = parameters.flatMap(({name, schema, in: place}) => {
    const part = place === 'path' ? 'params' : 'query';
    const values = oddValuesFor(schema).filter(
      value => typeof value !== 'object',
    );
    return values.map(value => [part, name, String(value).toWellFormed()]);
  });
  const inBody = fieldsOf(
    requestBody?.content['application/json'].schema,
  ).flatMap(([name, schema]) =>
    oddValuesFor(schema).map(value => ['body', name, value]),
  );
  return [
    ...[...inUrl, ...inBody].map(([part, name, value]) => [
      `${name}=${JSON.stringify(value)?.slice(0, 60)}`,
      call => ({...call, [part]: {...call[part], [name]: value}}),
    ]),
    ...ODD_REQUESTS.map((odd, index) => [
      `odd request ${index}`,
      call => ({...call, ...odd}),
    ]),
  ];
}

test('the tour visits every route', () => {
  const routes = [...operations().keys()].filter(
    route => route !== 'GET /live',
  );
  expect([...new Set(Object.keys(TOUR).map(routeOf))].sort()).toEqual(
    routes.sort(),
  );
});

// One variant of each list is enough, as they share a schema.
const visits = Object.keys(TOUR).filter(
  visit => !/^GET .*\((?!all, staff)/.test(visit),
);

test.each(visits)(
  '%s gives odd values an answer or a clear refusal',
  async visit => {
    const route = routeOf(visit);
    const site = await openSite(server);
    await site.send(route, await TOUR[visit](site));

    const faults = [];
    let call = await TOUR[visit](site);
    for (const [label, bend] of bendsOf(operations().get(route))) {
      const {status, body} = await attempt(server, route, bend(call));
      if (status >= 500 || (status >= 400 && !(body.code && body.message))) {
        faults.push(`${label}: ${status}`);
      }
      // An accepted write has used up what the visit set up.
      if (status < 300 && !route.startsWith('GET')) {
        call = await TOUR[visit](site);
      }
    }
    expect(faults).toEqual([]);
  },
  180_000,
);
