import WebSocket from 'ws';
import {z} from 'zod';
import {NOW, serverForEachTest} from '../../test/harness';
import {audit} from '../audit/record';
import {conflict} from './errors';
import {writeAsProvider} from './writes';

const server = serverForEachTest({
  requestsPerMinute: 30,
  extend(api) {
    api.get('/unmarked', async () => ({}));
    api.get('/platform/unmarked', async () => ({}));
    api.post(
      '/note',
      {schema: {body: z.object({text: z.string().optional()})}},
      request =>
        writeAsProvider(request, async write => {
          await audit(write, {action: 'noted'});
          if (request.body.text === 'refuse') {
            throw conflict('No.', {});
          }
          write.changed('profile', write.providerId);
          return {at: write.now, facilityId: write.facilityIds[0]};
        }),
    );
  },
});

let clinic, doctor;
beforeEach(async () => {
  clinic = await server.facility();
  doctor = await server.doctor(clinic);
});

const once = key => ({headers: {'idempotency-key': key}});
const notes = () =>
  server.db
    .selectFrom('audit')
    .selectAll()
    .where('action', '=', 'noted')
    .execute();

describe('access', () => {
  test('a route that says nothing is closed', async () => {
    expect((await server.anonymous.get('/unmarked')).status).toBe(401);
    expect((await clinic.staff.get('/unmarked')).status).toBe(401);
    expect((await doctor.get('/unmarked')).status).toBe(200);
    expect((await doctor.get('/platform/unmarked')).status).toBe(401);
    expect((await clinic.patientApp.get('/platform/unmarked')).status).toBe(
      403,
    );
    expect((await clinic.staff.get('/platform/unmarked')).status).toBe(200);
  });

  test('a session past its rate is told how long to wait, and no other is', async () => {
    await Promise.all(Array.from({length: 30}, () => doctor.get('/me')));
    const refused = await doctor.get('/me');
    expect(refused.status).toBe(429);
    expect(Number(refused.headers['retry-after'])).toBeGreaterThan(0);
    expect((await (await server.signIn(doctor.id)).get('/me')).status).toBe(
      200,
    );
  });
});

describe('replies', () => {
  test("are not cached, and carry the server's clock", async () => {
    const {headers} = await doctor.get('/me');
    expect(headers['cache-control']).toBe('no-store');
    expect(Date.parse(headers.date)).toBe(Date.parse(NOW));
  });

  test.each([
    ['{"text":', 400, 'bad_request'],
    ['{"text":1}', 422, 'validation_failed'],
    [JSON.stringify({text: 'x'.repeat(70_000)}), 413, 'too_large'],
  ])('have one error shape (%#)', async (json, status, code) => {
    const reply = await doctor.post('/note', json, {
      headers: {'content-type': 'application/json'},
    });
    expect(reply).toMatchObject({
      status,
      body: {code, message: expect.any(String)},
    });
  });

  test('are described in the OpenAPI document', async () => {
    const {body} = await server.anonymous.get('/openapi.json');
    expect(body.paths['/me'].get).toMatchObject({
      'x-access': 'provider',
      security: [{bearer: []}],
    });
  });
});

describe('a client id', () => {
  test('makes parallel repeats one write with one reply', async () => {
    const replies = await Promise.all(
      [1, 2, 3, 4].map(() => doctor.post('/note', {}, once('a'))),
    );
    expect(replies.map(reply => reply.status)).toEqual([200, 200, 200, 200]);
    expect(
      replies.filter(reply => reply.headers['idempotent-replay']),
    ).toHaveLength(3);
    expect(await notes()).toHaveLength(1);
  });

  test('holds across sessions for 30 days, and for one doctor only', async () => {
    const first = await doctor.post('/note', undefined, once('a'));
    await (await server.doctor(clinic)).post('/note', {}, once('a'));
    server.clock.set('2027-06-23T09:00:00Z');
    const later = await server.signIn(doctor.id);
    expect((await later.post('/note', {}, once('a'))).body).toEqual(first.body);
    server.clock.advance(1);
    expect((await later.post('/note', {}, once('a'))).body).not.toEqual(
      first.body,
    );
    expect(await notes()).toHaveLength(3);
  });

  test('cannot be used for another request', async () => {
    await doctor.post('/note', {text: 'one'}, once('a'));
    const {status, body} = await doctor.post('/note', {text: 'two'}, once('a'));
    expect([status, body.fields['Idempotency-Key'].code]).toEqual([
      422,
      'key_reused',
    ]);
  });

  test('is not used up by a refusal, which writes nothing', async () => {
    expect(
      (await doctor.post('/note', {text: 'refuse'}, once('a'))).status,
    ).toBe(409);
    expect(await notes()).toEqual([]);
    expect((await doctor.post('/note', {text: 'fine'}, once('a'))).status).toBe(
      200,
    );
  });

  test('replays nothing from a facility that has withdrawn', async () => {
    const both = await server.doctor(
      clinic,
      await server.facility({name: 'Central Hospital'}),
    );
    const {body} = await both.post('/note', {}, once('a'));
    await server.db
      .updateTable('authorizations')
      .set({withdrawnAt: 1})
      .where('facilityId', '=', body.facilityId)
      .execute();
    expect((await both.post('/note', {}, once('a'))).status).toBe(404);
  });
});

describe('catching up', () => {
  test('gives what changed since a revision, once', async () => {
    const start = (await doctor.get('/changes')).body;
    expect(start.reload).toBe(true);
    await doctor.post('/note');
    const next = (await doctor.get(`/changes?after=${start.revision}`)).body;
    expect(next).toMatchObject({
      reload: false,
      profile: {provider: {id: doctor.id}},
    });
    expect(
      (await doctor.get(`/changes?after=${next.revision}`)).body.profile,
    ).toBeUndefined();
    expect(
      (await doctor.get(`/changes?after=${next.revision + 1}`)).body.reload,
    ).toBe(true);
  });

  test('is prompted by the live feed, which closes when the session ends', async () => {
    const url = await server.app.listen({host: '127.0.0.1', port: 0});
    const socket = new WebSocket(`${url}/live`);
    const next = event => new Promise(resolve => socket.once(event, resolve));
    await next('open');
    socket.send(doctor.token);
    const {revision} = JSON.parse(await next('message'));
    const [announced] = await Promise.all([
      next('message'),
      doctor.post('/note'),
    ]);
    expect(JSON.parse(announced)).toEqual({revision: revision + 1});

    await server.db.updateTable('sessions').set({endedAt: 1}).execute();
    const [code] = await Promise.all([next('close'), server.signIn(doctor.id)]);
    expect(code).toBe(4401);
  });
});
