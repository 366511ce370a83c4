import {expectOk, invalidOn} from '../../test/clinic';
import {NOW} from '../../test/harness';
import {inboxForEachTest, withClientId} from '../../test/inbox';

const inbox = inboxForEachTest();
const {server} = inbox;
const messagesOf = ({id}) => inbox.items(`/threads/${id}/messages`);

test('a thread starts with its first message, and waits for the facility', async () => {
  expect(await inbox.items('/threads')).toEqual([]);
  const thread = await inbox.startThread(
    {subject: ' Rooms '},
    withClientId('first'),
  );
  expect(thread).toMatchObject({
    subject: 'Rooms',
    lastMessageAt: NOW,
    unreadForProvider: 0,
  });
  expect(await messagesOf(thread)).toMatchObject([
    {
      senderRole: 'provider',
      text: 'Which room is mine?',
      pending: false,
      clientId: 'first',
    },
  ]);
  expect(await inbox.items('/platform/threads', inbox.harbor.staff)).toEqual([
    {...thread, providerName: 'Dr. Sample', lastSenderRole: 'provider'},
  ]);
  expect(await inbox.items('/notifications')).toEqual([]);
});

test('messages page newest first, even when the clock goes back', async () => {
  const thread = await inbox.startThread({text: 'one'});
  server.clock.advance(-5000);
  await inbox.answer(thread, 'two');
  await inbox.send(thread, 'three');
  const url = `/threads/${thread.id}/messages?limit=2`;
  const first = await inbox.read(url);
  expect(first.items).toMatchObject([{text: 'three'}, {text: 'two'}]);
  expect(await inbox.read(`${url}&cursor=${first.nextCursor}`)).toMatchObject({
    items: [{text: 'one'}],
    nextCursor: null,
  });
});

test('the thread with the latest message comes first', async () => {
  const older = await inbox.startThread();
  const newer = await inbox.startThread();
  server.clock.advance(1000);
  const {sentAt} = expectOk(await inbox.answer(older));
  expect(await inbox.items('/threads')).toMatchObject([
    {id: older.id, lastMessageAt: sentAt},
    {id: newer.id},
  ]);
});

describe('a client id', () => {
  test('is echoed, and stores one message for repeats at once and from a later session', async () => {
    const thread = await inbox.startThread();
    const send = async () =>
      expectOk(await inbox.send(thread, 'Hello', withClientId('queued')));
    const replies = await Promise.all([send(), send(), send()]);
    Object.assign(inbox.doctor, await server.signIn(inbox.doctor.id));
    replies.push(await send());

    const [stored, ...earlier] = await messagesOf(thread);
    expect(stored).toMatchObject({text: 'Hello', clientId: 'queued'});
    expect(earlier).toHaveLength(1);
    expect(replies).toEqual(Array(4).fill(stored));
  });

  test('starts one thread, and counts and announces one answer', async () => {
    const thread = await inbox.startThread({}, withClientId('once'));
    await inbox.startThread({}, withClientId('once'));
    const answer = () =>
      inbox.answer(thread, 'Room 4.', inbox.harbor.staff, withClientId('once'));
    (await Promise.all([answer(), answer()])).forEach(expectOk);
    expect(await inbox.items('/threads')).toMatchObject([
      {unreadForProvider: 1},
    ]);
    expect(await inbox.items('/notifications')).toHaveLength(1);
  });

  test('cannot be used again for other words', async () => {
    const thread = await inbox.startThread();
    expectOk(await inbox.send(thread, 'Hello', withClientId('used')));
    expect(
      await inbox.refused(() =>
        inbox.send(thread, 'Bye', withClientId('used')),
      ),
    ).toMatchObject(invalidOn('Idempotency-Key', 'key_reused'));
  });
});

describe('unread answers', () => {
  test('are all counted when they come at once, and writing reads none', async () => {
    const thread = await inbox.startThread();
    await Promise.all(['a', 'b', 'c'].map(text => inbox.answer(thread, text)));
    expectOk(await inbox.send(thread, 'Anyone?'));
    expect(await inbox.items('/threads')).toMatchObject([
      {unreadForProvider: 3},
    ]);
  });

  test('are announced without their words', async () => {
    const thread = await inbox.startThread({subject: 'Mei Tanaka'});
    const {revision} = await inbox.read('/changes');
    const message = expectOk(await inbox.answer(thread, 'Mei Tanaka called.'));
    const {changed} = await inbox.read(`/changes?after=${revision}`);
    expect(changed).toMatchObject({
      messages: [message],
      threads: [{id: thread.id, unreadForProvider: 1}],
      notifications: [{kind: 'message', refType: 'thread', refId: thread.id}],
    });
    expect(JSON.stringify(changed.notifications)).not.toContain('Tanaka');
  });

  test('are cleared with their notifications, for the thread that was read only', async () => {
    const [read, unread] = [
      await inbox.startThread(),
      await inbox.startThread(),
    ];
    for (const thread of [read, read, unread]) {
      server.clock.advance(1000);
      await inbox.answer(thread);
    }
    const {revision} = await inbox.read('/changes');
    expectOk(await inbox.doctor.post(`/threads/${read.id}/read`));
    expect(await inbox.items('/threads')).toMatchObject([
      {id: unread.id, unreadForProvider: 1},
      {id: read.id, unreadForProvider: 0},
    ]);
    expect(await inbox.read(`/changes?after=${revision}`)).toMatchObject({
      changed: {
        threads: [{id: read.id}],
        notifications: [{read: true}, {read: true}],
      },
      unreadCount: 1,
    });
  });
});

test.each([
  ['subject', 120],
  ['text', 2000],
])("a new thread's %s holds %i code points", async (field, most) => {
  const start = value =>
    inbox.refused(() => inbox.tryToStartThread({[field]: value}));
  expect(await start('🩺'.repeat(most + 1))).toMatchObject(
    invalidOn(field, 'too_long'),
  );
  expect(await start(' \n')).toMatchObject(invalidOn(field, 'required'));
  const thread = await inbox.startThread({[field]: '🩺'.repeat(most)});
  const [message] = await messagesOf(thread);
  expect({...thread, ...message}[field]).toBe('🩺'.repeat(most));
});

test.each(['send', 'answer'])(
  '%s takes 2000 code points, and only storable ones',
  async write => {
    const thread = await inbox.startThread();
    const refusals = {
      too_long: 'e\u0301'.repeat(1000) + '!',
      required: ' ',
      bad_character: 'a\0b',
    };
    for (const [code, text] of Object.entries(refusals)) {
      expect(
        await inbox.refused(() => inbox[write](thread, text)),
      ).toMatchObject(invalidOn('text', code));
    }
    expectOk(await inbox[write](thread, '🩺'.repeat(2000)));
    expect((await messagesOf(thread))[0].text).toBe('🩺'.repeat(2000));
  },
);
