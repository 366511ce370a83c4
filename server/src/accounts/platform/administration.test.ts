import {accountsForEachTest, refusedAs} from '../../../test/accounts';
import {expectOk, invalidOn} from '../../../test/clinic';
import {NOW} from '../../../test/harness';

const accounts = accountsForEachTest();
const {server, signIn, me, refused} = accounts;
const at = facility => `${accounts.url}/facilities/${facility.id}`;
const addHill = async () =>
  expectOk(
    await server.operator.put(at(accounts.hill), {email: 'own@example.org'}),
  );

describe('identifiers', () => {
  test('cannot be shared, however typed, even in parallel', async () => {
    const replies = await Promise.all(
      ['L.Sample', ' l.sample', 'l.sam\u200bple'].map(username =>
        accounts.tryToIssue({username}),
      ),
    );
    expect(replies.map(reply => reply.status).sort()).toEqual([200, 422, 422]);
    const email = accounts.doctor.email.toUpperCase();
    expect(
      await refused(() => accounts.tryToIssue({username: null, email})),
    ).toMatchObject(invalidOn('email', 'taken'));
    expect(
      await refused(() => accounts.tryToIssue({username: email})),
    ).toMatchObject(invalidOn('username'));
    expect(
      await refused(() =>
        server.operator.patch(accounts.url, {username: 'L.SAMPLE'}),
      ),
    ).toMatchObject(invalidOn('username', 'taken'));
  });

  test('cannot both be missing', async () => {
    expect(
      await refused(() => accounts.tryToIssue({username: undefined})),
    ).toMatchObject(invalidOn('username', 'required'));
    expect(
      await refused(() =>
        server.operator.patch(accounts.url, {username: null, email: null}),
      ),
    ).toMatchObject(invalidOn('email', 'required'));
  });

  test("find an account within the key's reach", async () => {
    const {id, username, email} = accounts.doctor;
    await accounts.issue();
    for (const identifier of [id, username.toUpperCase(), email]) {
      const url = `/platform/providers?${new URLSearchParams({identifier})}`;
      expect((await accounts.harbor.staff.get(url)).body.items).toMatchObject([
        {id},
      ]);
      expect((await accounts.hill.staff.get(url)).body.items).toEqual([]);
    }
  });
});

test('editing a field clears its verified mark, and reaches the phone', async () => {
  const edit = async fields =>
    expectOk(await accounts.harbor.staff.patch(accounts.url, fields))
      .verifiedFields;
  const all = ['fullName', 'specialty', 'phone'];
  expect(await edit({verifiedFields: all})).toEqual(all);
  expect(await edit({phone: '+1 (202) 555-0100'})).toEqual(all);
  const {revision} = (await accounts.doctor.get('/changes')).body;
  expect(await edit({specialty: 'Cardiology'})).toEqual(['fullName', 'phone']);
  expect(
    (await accounts.doctor.get(`/changes?after=${revision}`)).body.profile
      .provider.specialty,
  ).toBe('Cardiology');
});

test('a new temporary password ends the sessions and the old password', async () => {
  const {temporaryPassword} = expectOk(
    await accounts.harbor.staff.post(`${accounts.url}/temporary-password`),
  );
  expect((await me(accounts.doctor)).status).toBe(401);
  expect((await signIn(accounts.doctor.username)).status).toBe(401);
  expect(
    expectOk(await signIn(accounts.doctor.username, temporaryPassword))
      .mustChangePassword,
  ).toBe(true);
});

describe('a further facility', () => {
  test('is added by the operator alone, who must say what the address is', async () => {
    for (const {staff} of [accounts.harbor, accounts.hill]) {
      expect(
        (await refused(() => staff.put(at(accounts.hill), {email: null})))
          .status,
      ).toBe(404);
    }
    expect(
      await refused(() => server.operator.put(at(accounts.hill))),
    ).toMatchObject(invalidOn('email', 'required'));
  });

  test('voids all that the first facility could know', async () => {
    const {doctor} = accounts;
    const code = await accounts.mailedCode(doctor.username);
    const {provider, temporaryPassword} = await addHill();
    expect(provider).toMatchObject({
      email: 'own@example.org',
      facilityIds: [accounts.harbor.id, accounts.hill.id],
    });
    expect((await me(doctor)).status).toBe(401);
    expect((await signIn(doctor.username)).status).toBe(401);
    expect((await accounts.reset(doctor.username, code)).status).toBe(422);
    expectOk(await signIn('own@example.org', temporaryPassword));
  });

  test("puts the credentials out of both facilities' reach, for good", async () => {
    await addHill();
    await accounts.hill.staff.delete(at(accounts.hill));
    for (const {staff} of [accounts.harbor, accounts.hill]) {
      for (const request of [
        () => staff.post(`${accounts.url}/temporary-password`),
        () => staff.patch(accounts.url, {email: 'desk@example.org'}),
        () => staff.patch(accounts.url, {username: 'desk'}),
      ]) {
        expect(await refused(request)).toMatchObject(
          refusedAs(403, 'forbidden'),
        );
      }
    }
    expectOk(
      await accounts.harbor.staff.patch(accounts.url, {
        email: 'Own@example.org',
        specialty: 'Cardiology',
      }),
    );
    expect(
      (await accounts.hill.staff.patch(accounts.url, {specialty: 'None'}))
        .status,
    ).toBe(403);
    expect(
      expectOk(
        await accounts.hill.staff.put(at(accounts.hill), {
          email: 'desk@example.org',
        }),
      ).email,
    ).toBe('own@example.org');
    expectOk(await server.operator.post(`${accounts.url}/temporary-password`));
  });
});

test('the last withdrawal disables the account, and restoring revives no session', async () => {
  const {harbor, doctor} = accounts;
  expect(expectOk(await harbor.staff.delete(at(harbor)))).toMatchObject({
    accountStatus: 'disabled',
    facilityIds: [],
  });
  expect(await me(doctor)).toMatchObject(refusedAs(403, 'account_disabled'));
  expect(expectOk(await harbor.staff.put(at(harbor))).accountStatus).toBe(
    'active',
  );
  expect((await me(doctor)).status).toBe(401);
  expectOk(await signIn(doctor.username));
});

test("restoring an authorization does not lift the operator's disabling", async () => {
  const {harbor} = accounts;
  await server.operator.post(`${accounts.url}/disable`);
  await harbor.staff.delete(at(harbor));
  expect(expectOk(await harbor.staff.put(at(harbor))).accountStatus).toBe(
    'disabled',
  );
});

test('a key reaches its own facility until it is revoked', async () => {
  const {id, key} = expectOk(
    await server.operator.post('/platform/keys', {
      facilityId: accounts.hill.id,
      name: 'Kiosk',
      role: 'booking',
    }),
  );
  const kiosk = server.as(key);
  expect(expectOk(await kiosk.get('/platform/facilities')).items).toMatchObject(
    [{name: 'Hill Hospital'}],
  );
  expect(
    JSON.stringify(await server.operator.get('/platform/keys')),
  ).not.toContain(key);
  expectOk(await server.operator.delete(`/platform/keys/${id}`));
  expect((await kiosk.get('/platform/facilities')).status).toBe(401);
});

test('a facility needs a real zone', async () => {
  const create = timezone =>
    server.operator.post('/platform/facilities', {
      name: 'North',
      type: 'hospital',
      timezone,
    });
  expect(await refused(() => create('Asia/Nowhere'))).toMatchObject(
    invalidOn('timezone', 'unknown_zone'),
  );
  expect(expectOk(await create('europe/berlin')).timezone).toBe(
    'Europe/Berlin',
  );
});

test("a facility's lists of accounts and events page without gaps", async () => {
  await Promise.all(['a', 'b'].map(username => accounts.issue({username})));
  for (const list of ['/platform/providers', '/platform/audit']) {
    const read = async query =>
      expectOk(await accounts.harbor.staff.get(list + query));
    const first = await read('?limit=2');
    const rest = await read(`?cursor=${first.nextCursor}`);
    expect([...first.items, ...rest.items]).toEqual((await read('')).items);
  }
});

test('the audit log says who and when, to the facilities concerned', async () => {
  const {harbor, hill, doctor} = accounts;
  await signIn(doctor.username, 'wrong');
  await signIn(doctor.username);
  await harbor.staff.patch(accounts.url, {specialty: 'Cardiology'});
  await addHill();
  const read = async client =>
    expectOk(await client.get(`/platform/audit?providerId=${doctor.id}`)).items;
  const shared = {action: 'temporary_password_issued', by: 'Operator', at: NOW};
  const ofHill = {action: 'facility_authorized', facilityId: hill.id};
  const earlier = [
    {action: 'profile_edited', by: 'Scheduling office', detail: 'specialty'},
    {action: 'signed_in', by: 'Dr. Sample', detail: 'from 192.0.2.1'},
    {action: 'sign_in_failed', by: 'Not signed in'},
  ];
  expect(await read(server.operator)).toMatchObject([
    ofHill,
    shared,
    ...earlier,
  ]);
  expect(await read(harbor.staff)).toMatchObject([shared, ...earlier]);
  expect(await read(hill.staff)).toMatchObject([ofHill, shared]);
});
