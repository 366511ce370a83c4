import {accountsForEachTest} from './accounts';
import {expectOk} from './clinic';

export const withClientId = id => ({headers: {'idempotency-key': id}});

/** For each test: two facilities, and a signed-in doctor of both. */
export function inboxForEachTest() {
  const inbox = accountsForEachTest();
  beforeEach(async () => {
    inbox.doctor = await inbox.server.doctor(inbox.harbor, inbox.hill);
    inbox.url = `/platform/providers/${inbox.doctor.id}`;
  });

  return Object.assign(inbox, {
    read: async (url, client = inbox.doctor) => expectOk(await client.get(url)),
    items: async (...args) => (await inbox.read(...args)).items,

    tryToStartThread: (fields, options) =>
      inbox.doctor.post(
        '/threads',
        {
          facilityId: inbox.harbor.id,
          subject: 'Rooms',
          text: 'Which room is mine?',
          ...fields,
        },
        options,
      ),
    startThread: async (...args) =>
      expectOk(await inbox.tryToStartThread(...args)),
    send: ({id}, text, options) =>
      inbox.doctor.post(`/threads/${id}/messages`, {text}, options),
    answer: ({id}, text = 'Room 4.', client = inbox.server.operator, options) =>
      client.post(`/platform/threads/${id}/messages`, {text}, options),

    tryToFileFeedback: (fields, options) =>
      inbox.doctor.post(
        '/feedback',
        {
          type: 'complaint',
          facilityId: inbox.harbor.id,
          subject: 'Heating',
          body: 'It is cold.',
          ...fields,
        },
        options,
      ),
    fileFeedback: async (...args) =>
      expectOk(await inbox.tryToFileFeedback(...args)),
    review: ({id}, update, client = inbox.server.operator) =>
      client.patch(`/platform/feedback/${id}`, update),
  });
}
