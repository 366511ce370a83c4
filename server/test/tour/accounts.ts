import {setTimeout as delay} from 'node:timers/promises';
import type {Provider, Tokens} from '@doctor-companion/domain';
import {on, type Call, type Site, type Visits} from './visit';

const newPassword = 'otoscope-and-73';

function issueAccount({staff, facility, next}: Site): Call {
  const username = `visitor${next()}`;
  return {
    token: staff,
    body: {
      facilityId: facility.id,
      username,
      email: `${username}@example.org`,
      fullName: 'Dr. Sample',
      specialty: 'Family medicine',
      licenseNumber: 'MD-0001',
      phone: '+12025550100',
      languages: ['English'],
    },
  };
}

async function account(site: Site) {
  const {provider, temporaryPassword} = await site.send<{
    provider: Provider;
    temporaryPassword: string;
  }>('POST /platform/providers', issueAccount(site));
  return {
    ...provider,
    username: provider.username ?? '',
    password: temporaryPassword,
  };
}

const signIn = ({
  username,
  password,
}: {
  username: string;
  password: string;
}): Call => ({body: {identifier: username, password}});
const session = (site: Site, who: Parameters<typeof signIn>[0] = site.doctor) =>
  site.send<Tokens>('POST /auth/sign-in', signIn(who));

/** Mail goes out after the reply, so the code is waited for. */
async function resetCode(site: Site, identifier: string): Promise<string> {
  const codes = async () =>
    (await site.mail()).flatMap(
      text => /^\s*(\d{8})\s*$|\b(\d{8})\b/m.exec(text)?.[0].trim() ?? [],
    );
  const earlier = new Set(await codes());
  await site.send('POST /auth/forgot-password', {body: {identifier}});
  for (let attempt = 0; attempt < 1000; attempt++) {
    const code = (await codes()).find(one => !earlier.has(one));
    if (code) {
      return code;
    }
    await delay(10);
  }
  throw new Error('No reset code was mailed.');
}

const createKey = ({operator, facility}: Site): Call => ({
  token: operator,
  body: {facilityId: facility.id, name: 'Front desk'},
});

export const ACCOUNT_VISITS: Visits = {
  'GET /health': () => ({}),
  'GET /me': site => ({token: site.doctor.token}),
  'POST /auth/sign-in': site => signIn(site.doctor),
  'POST /auth/refresh': async site => ({
    body: {refreshToken: (await session(site)).refreshToken},
  }),
  'POST /auth/sign-out': async site => ({
    token: (await session(site)).accessToken,
  }),
  'POST /auth/change-password': async site => ({
    token: (await session(site, await account(site))).accessToken,
    body: {newPassword},
  }),
  'POST /auth/forgot-password': async site => ({
    body: {identifier: (await account(site)).username},
  }),
  async 'POST /auth/reset-password'(site) {
    const identifier = (await account(site)).username;
    return {
      body: {identifier, code: await resetCode(site, identifier), newPassword},
    };
  },
  async 'DELETE /auth/sessions/:id'(site) {
    const [id = ''] = (await session(site)).accessToken.split('.');
    return on(site.doctor.token, {id});
  },

  'POST /platform/facilities': site => ({
    token: site.operator,
    body: {
      name: `Clinic ${site.next()}`,
      type: 'clinic',
      timezone: 'Europe/London',
    },
  }),
  'POST /platform/keys': createKey,
  'DELETE /platform/keys/:id': async site =>
    on(site.operator, await site.send('POST /platform/keys', createKey(site))),

  'GET /platform/providers/:id': site => on(site.staff, site.doctor),
  'POST /platform/providers': issueAccount,
  'PATCH /platform/providers/:id': site =>
    on(site.operator, site.doctor, {specialty: `Specialty ${site.next()}`}),
  'POST /platform/providers/:id/temporary-password': async site =>
    on(site.staff, await account(site)),
  'POST /platform/providers/:id/disable': async site =>
    on(site.operator, await account(site)),
  async 'POST /platform/providers/:id/enable'(site) {
    const call = on(site.operator, await account(site));
    await site.send('POST /platform/providers/:id/disable', call);
    return call;
  },
  'PUT /platform/providers/:id/facilities/:facilityId': async site => ({
    token: site.operator,
    params: {id: (await account(site)).id, facilityId: site.otherFacilityId},
    body: {email: null},
  }),
  'DELETE /platform/providers/:id/facilities/:facilityId': async site => ({
    token: site.staff,
    params: {id: (await account(site)).id, facilityId: site.facility.id},
  }),
};
