import {expectOk, invalidOn} from '../../test/clinic';
import {NOW} from '../../test/harness';
import {inboxForEachTest, withClientId} from '../../test/inbox';

const inbox = inboxForEachTest();
const news = async () =>
  (await inbox.items('/notifications')).map(({body}) => body).reverse();

test('an item starts as submitted, whatever is sent, and is filed once', async () => {
  expect(await inbox.items('/feedback')).toEqual([]);
  const file = () =>
    inbox.fileFeedback(
      {status: 'closed', adminReply: 'Done.'},
      withClientId('once'),
    );
  const [item] = await Promise.all([file(), file()]);
  expect(item).toMatchObject({
    type: 'complaint',
    status: 'submitted',
    adminReply: null,
    createdAt: NOW,
  });
  expect(await inbox.items('/feedback')).toEqual([item]);
  expect(await news()).toEqual([]);
});

test('a reply reaches the doctor with a notification, and is audited', async () => {
  const {id} = await inbox.fileFeedback();
  const {staff} = inbox.harbor;
  const {revision} = await inbox.read('/changes');
  expectOk(
    await inbox.review(
      {id},
      {status: 'closed', adminReply: ' Repaired. '},
      staff,
    ),
  );

  expect(await inbox.read(`/changes?after=${revision}`)).toMatchObject({
    changed: {
      feedback: [{id, status: 'closed', adminReply: 'Repaired.'}],
      notifications: [
        {kind: 'feedback_update', refType: 'feedback', refId: id},
      ],
    },
    unreadCount: 1,
  });
  expect((await inbox.items('/platform/audit', staff))[0]).toMatchObject({
    action: 'feedback_updated',
    by: 'Scheduling office',
  });
});

test('each change is told once, and a reply stays until it is taken back', async () => {
  const item = await inbox.fileFeedback();
  const replyAfter = async (status, adminReply) =>
    expectOk(await inbox.review(item, {status, adminReply})).adminReply;
  expect(await replyAfter('in_review')).toBeNull();
  expect(await replyAfter('in_review', 'Soon.')).toBe('Soon.');
  expect(await replyAfter('in_review', 'Soon.')).toBe('Soon.');
  expect(await replyAfter('closed')).toBe('Soon.');
  expect(await replyAfter('closed', ' ')).toBeNull();
  expect(await news()).toEqual([
    'Harbor Clinic is reviewing your complaint.',
    'Harbor Clinic replied to your complaint.',
    'Harbor Clinic closed your complaint.',
    'Harbor Clinic took back its reply to your complaint.',
  ]);
});

test('items page newest first, and the facility can pick a status', async () => {
  const older = await inbox.fileFeedback();
  const newer = await inbox.fileFeedback({type: 'suggestion'});
  const {items, nextCursor} = await inbox.read('/feedback?limit=1');
  expect(items).toEqual([newer]);
  expect(await inbox.items(`/feedback?cursor=${nextCursor}`)).toEqual([older]);

  await inbox.review(newer, {status: 'closed'});
  expect(
    await inbox.items(
      '/platform/feedback?status=submitted',
      inbox.harbor.staff,
    ),
  ).toEqual([{...older, providerName: 'Dr. Sample'}]);
});

test.each([
  ['subject', 120],
  ['body', 2000],
])('the %s holds %i code points', async (field, most) => {
  const file = value =>
    inbox.refused(() => inbox.tryToFileFeedback({[field]: value}));
  expect(await file('🩺'.repeat(most + 1))).toMatchObject(
    invalidOn(field, 'too_long'),
  );
  expect(await file(' ')).toMatchObject(invalidOn(field, 'required'));
  await inbox.fileFeedback({[field]: '🩺'.repeat(most)});
  expect((await inbox.items('/feedback'))[0][field]).toBe('🩺'.repeat(most));
});

test.each([
  ['status', {status: 'lost'}],
  ['adminReply', {status: 'closed', adminReply: 'x'.repeat(2001)}],
])('an update with a bad %s is refused', async (field, update) => {
  const item = await inbox.fileFeedback();
  expect(await inbox.refused(() => inbox.review(item, update))).toMatchObject(
    invalidOn(field),
  );
});
