import {newPeriodAt} from '@doctor-companion/domain';
import {note, until, worldForEachTest} from '../../../test/phone';
import {profileRequest} from '../../services/api/sync';
import {now} from '../../services/clock';
import {RequestFailure} from '../../services/http/failure';
import {editOpened, edited} from '../redux/editor';

const world = worldForEachTest();
let server, doctor, booking, phone;
beforeEach(() => {
  ({server, doctor, booking, phone} = world);
});

const AFTER_ACCESS_EXPIRES = {now: '2027-05-24T05:20:00Z'};
const AFTER_SESSION_EXPIRES = {now: '2027-06-02T05:00:00Z'};
const askProfile = () => phone.provider.client.send(profileRequest());
const signedOut = () => until(() => phone.state.phase === 'signedOut');

async function queueNoteOffline() {
  await phone.signIn(doctor);
  phone.goOffline();
  await phone.tap(note(booking, 'Call back about the results'));
  await phone.provider.sendQueue();
}

describe('signing in', () => {
  test('keeps tokens in the keychain, and secrets out of storage and the store', async () => {
    await phone.signIn(doctor);
    await phone.provider.flush();
    const {accessToken, refreshToken} = JSON.parse(
      phone.keychain.secret,
    ).tokens;
    const elsewhere = phone.storage.text() + JSON.stringify(phone.data);
    expect(elsewhere).toContain('Omar Sample');
    for (const secret of [accessToken, refreshToken, doctor.password]) {
      expect(elsewhere).not.toContain(secret);
    }
    expect(phone.keychain.secret).not.toContain(doctor.password);
  });

  test("sets the app's clock by the server's", async () => {
    await phone.signIn(doctor);
    expect(new Date(now()).toISOString()).toMatch(/^2027-05-24T0(4:59|5:0)/);
  });

  test('with a temporary password cannot be finished by restarting', async () => {
    await phone.signIn(await server.issue(world.clinic));
    await phone.launch();
    expect(phone.state.phase).toBe('mustChangePassword');
    await phone.session.changePassword({newPassword: 'a-password-of-my-own-7'});
    await phone.launch();
    expect(await phone.provider.catchUp()).toBe(true);
  });
});

describe('renewal', () => {
  beforeEach(async () => {
    await phone.signIn(doctor);
    await server.switches(AFTER_ACCESS_EXPIRES);
  });

  test('is shared by five parallel 401s', async () => {
    const replies = await Promise.all([1, 2, 3, 4, 5].map(askProfile));
    expect(replies.map(reply => reply.provider.id)).toEqual(
      Array(5).fill(doctor.id),
    );
    expect(phone.count('/auth/refresh')).toBe(1);
  });

  test.each(['lost-reply', 'portal', 500])(
    'that meets %s means offline, not signed out',
    async failWith => {
      await server.switches({failWith, route: '/auth/refresh', times: 1});
      await expect(askProfile()).rejects.toMatchObject({kind: 'offline'});
      expect(phone.data.status.online).toBe(false);

      await server.switches({now: '2027-05-24T07:00:00Z'});
      await askProfile();
      expect(phone.data.status.online).toBe(true);
    },
  );

  test('stores new tokens before it uses them', async () => {
    const before = phone.keychain.secret;
    const storedAtEachTry = [];
    phone.network = (request, send) => {
      if (request.url === '/me') {
        storedAtEachTry.push(phone.keychain.secret !== before);
      }
      return send();
    };
    await askProfile();
    expect(storedAtEachTry).toEqual([false, true]);
  });

  test('carries on from memory when the keychain cannot be written', async () => {
    phone.keychain.write = () => Promise.reject(new Error('Keystore busy'));
    await askProfile();
    await server.switches({now: '2027-05-24T07:00:00Z'});
    expect((await askProfile()).provider.id).toBe(doctor.id);
  });
});

describe('a password change whose reply is lost', () => {
  const change = () =>
    phone.session.changePassword({
      currentPassword: doctor.password,
      newPassword: 'another-password-8',
    });

  beforeEach(() => phone.signIn(doctor));

  test('is confirmed by trying the new password', async () => {
    await server.switches({
      failWith: 'lost-reply',
      route: '/auth/change-password',
      times: 1,
    });
    await change();
    expect((await askProfile()).provider.id).toBe(doctor.id);
  });

  test('is confirmed by the next try, if the signal went with the reply', async () => {
    phone.network = async (request, send) => {
      const answer = await send();
      if (request.url === '/auth/change-password') {
        phone.goOffline();
        throw new RequestFailure('offline');
      }
      return answer;
    };
    await expect(change()).rejects.toMatchObject({kind: 'offline'});
    phone.goOnline();
    await change();
    expect((await askProfile()).provider.id).toBe(doctor.id);
    expect(phone.count('/auth/change-password')).toBe(1);
  });
});

describe('starting', () => {
  test('offline opens the cache until the session would have ended', async () => {
    await queueNoteOffline();
    await phone.launch();
    expect(phone.data.cache.bookings.ids).toEqual([booking.id]);

    const eightDaysOn = jest
      .spyOn(Date, 'now')
      .mockReturnValue(Date.now() + 8 * 86_400_000);
    await phone.launch().finally(() => eightDaysOn.mockRestore());
    expect(phone.state).toMatchObject({reason: 'expired', waitingChanges: 1});
    expect(phone.storage.text()).not.toContain('Omar Sample');
  });

  test('clears tokens that an earlier install left', async () => {
    await phone.signIn(doctor);
    phone.storage.entries.clear();
    await phone.launch();
    expect([phone.state.phase, phone.keychain.secret]).toEqual([
      'signedOut',
      null,
    ]);
  });

  test('with a keychain that cannot be read deletes nothing', async () => {
    await queueNoteOffline();
    const before = [phone.keychain.secret, phone.storage.text()];
    jest
      .spyOn(phone.keychain, 'read')
      .mockRejectedValueOnce(new Error('Locked'));
    await phone.launch();
    expect(phone.state.phase).toBe('signedOut');
    expect([phone.keychain.secret, phone.storage.text()]).toEqual(before);
    await phone.launch();
    expect(phone.data.queue.actions).toHaveLength(1);
  });
});

describe('the end of a session', () => {
  async function expireWithNoteWaiting() {
    await queueNoteOffline();
    await server.switches(AFTER_SESSION_EXPIRES);
    phone.goOnline();
    await phone.provider.sendQueue();
    await signedOut();
  }

  test('by expiry drops the cache, and keeps the queue for the same doctor', async () => {
    await expireWithNoteWaiting();
    await phone.launch();
    expect(phone.state).toEqual({
      phase: 'signedOut',
      reason: 'expired',
      identifier: doctor.username,
      waitingChanges: 1,
    });
    expect(phone.storage.text()).not.toContain('Omar Sample');

    await phone.signIn(doctor);
    await phone.provider.sendQueue();
    expect(phone.data.queue.actions).toEqual([]);
    expect(phone.data.cache.bookings.entities[booking.id].providerNote).toBe(
      'Call back about the results',
    );
  });

  test("leaves a second user nothing of the first's to see, send or wipe", async () => {
    await expireWithNoteWaiting();
    const colleague = await server.doctor(world.clinic);
    phone.requests.length = 0;
    await phone.signIn(colleague);
    await phone.provider.sendQueue();
    expect(
      JSON.stringify([phone.data, phone.requests.map(({url}) => url)]),
    ).not.toContain(booking.id);

    await phone.session.signOut();
    expect(phone.storage.text()).toContain('Call back about the results');
  });

  test('leaves a late reply nowhere to land', async () => {
    await phone.signIn(doctor);
    await server.booking(doctor, '2027-05-24T10:00+03:00', {
      patientName: 'Late Sample',
    });
    let deliver;
    phone.network = async (request, send) => {
      phone.goOnline();
      const answer = await send();
      await new Promise(resolve => (deliver = resolve));
      return answer;
    };
    const first = phone.provider;
    const late = first.catchUp();
    await until(() => deliver);
    await phone.session.signOut();
    await phone.signIn(await server.doctor(world.clinic));
    deliver();
    await late;
    await Promise.all([first.flush(), phone.provider.flush()]);
    expect(phone.storage.text() + JSON.stringify(phone.data)).not.toContain(
      'Late Sample',
    );
  });

  test('by signing out works offline, and wipes', async () => {
    await queueNoteOffline();
    expect(await phone.session.countUnsent()).toBe(1);
    await phone.session.signOut();
    expect([
      phone.state.phase,
      phone.storage.text(),
      phone.keychain.secret,
    ]).toEqual(['signedOut', '[]', null]);
  });

  test('by signing out counts an unsaved period as unsent', async () => {
    await phone.signIn(doctor);
    const baseline = newPeriodAt(world.clinic.id, [], '2027-05-24');
    phone.provider.store.dispatch(editOpened({baseline, fields: baseline}));
    expect(await phone.session.countUnsent()).toBe(0);
    phone.provider.store.dispatch(
      edited({fields: {...baseline, weekdays: [1]}}),
    );
    expect(await phone.session.countUnsent()).toBe(1);
  });

  test('by signing out also ends it on the server, with a stale token too', async () => {
    await phone.signIn(doctor);
    const {refreshToken} = JSON.parse(phone.keychain.secret).tokens;
    await server.switches(AFTER_ACCESS_EXPIRES);
    let answered = false;
    phone.network = async (request, send) => {
      const answer = await send();
      answered ||= request.url === '/auth/sign-out';
      return answer;
    };
    await phone.session.signOut();
    await until(() => answered);
    await expect(
      doctor.api('POST', '/auth/refresh', {refreshToken}),
    ).rejects.toThrow('401');
    expect(phone.keychain.secret).toBeNull();
  });

  test('by disabling wipes at the next request', async () => {
    await queueNoteOffline();
    await server.platform('POST', `/providers/${doctor.id}/disable`);
    phone.goOnline();
    await phone.provider.catchUp();
    await signedOut();
    expect([
      phone.state.reason,
      phone.storage.text(),
      phone.keychain.secret,
    ]).toEqual(['disabled', '[]', null]);
  });

  test('by disabling after expiry wipes at the next sign-in', async () => {
    await expireWithNoteWaiting();
    await server.platform('POST', `/providers/${doctor.id}/disable`);
    await expect(phone.signIn(doctor)).rejects.toMatchObject({
      body: {code: 'account_disabled'},
    });
    expect(phone.storage.text()).not.toContain('Call back');
  });
});
