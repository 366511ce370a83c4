import {
  bookedDay,
  firstOf,
  on,
  type Call,
  type Site,
  type Visits,
} from './visit';

const text = 'Which room is mine?';

const startThread = ({doctor, facility}: Site): Call => ({
  token: doctor.token,
  body: {facilityId: facility.id, subject: 'Rooms', text},
});
const thread = (site: Site) =>
  site.send<{id: string}>('POST /threads', startThread(site));

const fileFeedback = ({doctor, facility}: Site): Call => ({
  token: doctor.token,
  body: {
    type: 'complaint',
    facilityId: facility.id,
    subject: 'Rooms',
    body: text,
  },
});
const feedback = (site: Site) =>
  site.send<{id: string}>('POST /feedback', fileFeedback(site));

export const INBOX_VISITS: Visits = {
  async 'GET /changes'(site) {
    const {token} = site.doctor;
    const {revision} = await site.send<{revision: number}>('GET /changes', {
      token,
    });
    await bookedDay(site);
    await thread(site);
    await feedback(site);
    return {token, query: {after: revision}};
  },
  async 'POST /notifications/:id/read'(site) {
    await bookedDay(site);
    const latest = await firstOf(site, '/notifications');
    return on(site.doctor.token, latest ?? {id: 'none'});
  },
  'PUT /device-token': site => ({
    token: site.doctor.token,
    body: {token: `device-${site.next()}`, platform: 'ios'},
  }),

  'POST /threads': startThread,
  'GET /threads/:id/messages': async site =>
    on(site.doctor.token, await thread(site)),
  'POST /threads/:id/messages': async site =>
    on(site.doctor.token, await thread(site), {text}),
  'POST /threads/:id/read': async site =>
    on(site.doctor.token, await thread(site)),
  'GET /platform/threads/:id': async site => on(site.staff, await thread(site)),
  'GET /platform/threads/:id/messages': async site =>
    on(site.staff, await thread(site)),
  'POST /platform/threads/:id/messages': async site =>
    on(site.staff, await thread(site), {text}),

  'POST /feedback': fileFeedback,
  'GET /platform/feedback/:id': async site =>
    on(site.staff, await feedback(site)),
  'PATCH /platform/feedback/:id': async site =>
    on(site.staff, await feedback(site), {
      status: 'closed',
      adminReply: 'Room 4.',
    }),
};
