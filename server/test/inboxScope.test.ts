import {expectOk, invalidOn} from './clinic';
import {inboxForEachTest, withClientId} from './inbox';

const inbox = inboxForEachTest();
const NOT_FOUND = {status: 404, body: {code: 'not_found'}};
const authorization = () => `${inbox.url}/facilities/${inbox.harbor.id}`;
const withdraw = async () =>
  expectOk(await inbox.harbor.staff.delete(authorization()));

/** An answered thread and a reviewed item at each facility. */
let atHarbor, atHill;
beforeEach(async () => {
  const correspond = async ({id: facilityId}) => {
    const thread = await inbox.startThread({facilityId});
    const item = await inbox.fileFeedback({facilityId});
    expectOk(await inbox.answer(thread));
    expectOk(await inbox.review(item, {status: 'in_review'}));
    const [notification] = await inbox.items('/notifications');
    return {thread, item, notification};
  };
  atHarbor = await correspond(inbox.harbor);
  atHill = await correspond(inbox.hill);
});

async function expectNotFound(...requests) {
  for (const request of requests) {
    expect(await inbox.refused(request)).toMatchObject(NOT_FOUND);
  }
}

describe('when a facility withdraws', () => {
  test("the doctor's lists and count keep the other facility's records only", async () => {
    await withdraw();
    const facilityId = inbox.hill.id;
    expect(await inbox.items('/threads')).toMatchObject([{facilityId}]);
    expect(await inbox.items('/feedback')).toMatchObject([{facilityId}]);
    expect(await inbox.read('/notifications')).toMatchObject({
      items: [{facilityId}, {facilityId}],
      unreadCount: 2,
    });
  });

  test('its records cannot be read, added to or replayed', async () => {
    const {thread, notification} = atHarbor;
    const repeats = [
      () => inbox.send(thread, 'Hello', withClientId('message')),
      () => inbox.tryToStartThread({}, withClientId('thread')),
      () => inbox.tryToFileFeedback({}, withClientId('feedback')),
    ];
    for (const request of repeats) {
      expectOk(await request());
    }
    await withdraw();

    await expectNotFound(
      ...repeats,
      () => inbox.send(thread, 'Hello'),
      () => inbox.doctor.get(`/threads/${thread.id}/messages`),
      () => inbox.doctor.post(`/threads/${thread.id}/read`),
      () => inbox.doctor.post(`/notifications/${notification.id}/read`),
    );
    for (const start of [inbox.tryToStartThread, inbox.tryToFileFeedback]) {
      expect(await inbox.refused(start)).toMatchObject(
        invalidOn('facilityId', 'unknown_facility'),
      );
    }
  });

  test('phones load afresh, and hear nothing that it writes later', async () => {
    const before = await inbox.read('/changes');
    await withdraw();
    const {revision, ...changes} = await inbox.read(
      `/changes?after=${before.revision}`,
    );
    expect(changes).toEqual({reload: true, changed: {}, removed: []});

    expectOk(await inbox.answer(atHarbor.thread));
    expectOk(await inbox.review(atHarbor.item, {status: 'closed'}));
    const later = await inbox.read(`/changes?after=${revision}`);
    expect(later).toMatchObject({reload: false, unreadCount: 2});
    expect(Object.values(later.changed).flat()).toEqual([]);
  });

  test('it still sees its records, and restoring brings them back', async () => {
    const {staff} = inbox.harbor;
    const {thread, item} = atHarbor;
    await withdraw();
    expect(await inbox.items('/platform/threads', staff)).toMatchObject([
      {id: thread.id},
    ]);
    expect(
      await inbox.items(`/platform/threads/${thread.id}/messages`, staff),
    ).toHaveLength(2);
    expect(await inbox.items('/platform/feedback', staff)).toMatchObject([
      {id: item.id},
    ]);

    expectOk(await staff.put(authorization()));
    expect(await inbox.items('/threads')).toHaveLength(2);
    expect((await inbox.read('/notifications')).unreadCount).toBe(4);
  });
});

test("a facility's key reaches nothing that a shared doctor wrote to another", async () => {
  const {staff} = inbox.hill;
  const {thread, item} = atHarbor;
  expect(await inbox.items('/platform/threads', staff)).toMatchObject([
    {id: atHill.thread.id},
  ]);
  expect(
    await inbox.items('/platform/feedback?status=in_review', staff),
  ).toMatchObject([{id: atHill.item.id}]);
  await expectNotFound(
    () => staff.get(`/platform/threads/${thread.id}`),
    () => staff.get(`/platform/threads/${thread.id}/messages`),
    () => inbox.answer(thread, 'Hello', staff),
    () => staff.get(`/platform/feedback/${item.id}`),
    () => inbox.review(item, {status: 'closed'}, staff),
  );
});

test('the operator reaches every facility', async () => {
  for (const url of ['/platform/threads', '/platform/feedback']) {
    expect(await inbox.items(url, inbox.server.operator)).toHaveLength(2);
  }
});
