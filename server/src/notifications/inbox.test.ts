import {expectOk, invalidOn} from '../../test/clinic';
import {inboxForEachTest} from '../../test/inbox';

const inbox = inboxForEachTest();
const markRead = ({id}, doctor = inbox.doctor) =>
  doctor.post(`/notifications/${id}/read`);

/** Answers that many new threads, and returns their ids, newest first. */
async function receive(count) {
  const ids = [];
  while (ids.length < count) {
    const thread = await inbox.startThread();
    expectOk(await inbox.answer(thread));
    ids.unshift(thread.id);
  }
  return ids;
}

test('a new account has an empty inbox', async () => {
  expect(await inbox.read('/notifications')).toEqual({
    items: [],
    nextCursor: null,
    unreadCount: 0,
  });
});

test('pages run newest first, and an arrival between two repeats and skips none', async () => {
  const older = await receive(3);
  inbox.server.clock.advance(1000);
  const newer = await receive(1);
  const first = await inbox.read('/notifications?limit=2');
  await receive(1);
  const last = await inbox.read(
    `/notifications?limit=2&cursor=${first.nextCursor}`,
  );

  expect([...first.items, ...last.items].map(item => item.refId)).toEqual([
    ...newer,
    ...older,
  ]);
  expect(first.unreadCount).toBe(4);
  expect(last).toMatchObject({unreadCount: 5, nextCursor: null});
});

test.each([
  ['cursor', 'elsewhere'],
  ['limit', '0'],
  ['limit', '1001'],
])('a %s of %s is refused', async (field, value) => {
  expect(
    await inbox.doctor.get(`/notifications?${field}=${value}`),
  ).toMatchObject(invalidOn(field));
});

test('reading one, even twice, lowers the count by one and reaches other phones', async () => {
  await receive(2);
  const [latest] = await inbox.items('/notifications');
  const {revision} = await inbox.read('/changes');
  const read = {...latest, read: true};
  expect(expectOk(await markRead(latest))).toEqual(read);
  expect(expectOk(await markRead(latest))).toEqual(read);

  expect(await inbox.read('/notifications')).toMatchObject({
    items: [read, {read: false}],
    unreadCount: 1,
  });
  const tablet = await inbox.server.signIn(inbox.doctor.id);
  expect(await inbox.read(`/changes?after=${revision}`, tablet)).toMatchObject({
    changed: {notifications: [read]},
    unreadCount: 1,
  });
});

test("a colleague neither counts nor reads another's notification", async () => {
  await receive(1);
  const [notification] = await inbox.items('/notifications');
  const colleague = await inbox.server.doctor(inbox.harbor);
  expect(await inbox.read('/notifications', colleague)).toMatchObject({
    items: [],
    unreadCount: 0,
  });
  expect(
    await inbox.refused(() => markRead(notification, colleague)),
  ).toMatchObject({status: 404});
});
