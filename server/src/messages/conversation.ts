import type {Message, NewThread, Thread} from '@doctor-companion/domain';
import {readFacility} from '../accounts/facilities';
import type {PlatformKey} from '../accounts/keys';
import {checkOwnFacility} from '../accounts/scope';
import {newId} from '../db/ids';
import type {ProviderWrite} from '../db/writes';
import {markThreadNotificationsRead} from '../notifications/inbox';
import {notify} from '../notifications/notify';
import {facilityThread, ownThread, toMessage, toThread} from './queries';
import type {MessageRow, ThreadRow} from './tables';

/** Stores the message that the thread's own row describes as its last. */
async function insertLastMessage(
  write: ProviderWrite,
  thread: ThreadRow,
  text: string,
): Promise<Message> {
  const message: MessageRow = {
    id: newId(),
    threadId: thread.id,
    providerId: thread.providerId,
    facilityId: thread.facilityId,
    senderRole: thread.lastSenderRole,
    text,
    sentAt: thread.lastMessageAt,
    clientId: write.clientId,
  };
  await write.db.insertInto('messages').values(message).execute();
  write.changed('messages', message.id);
  write.changed('threads', thread.id);
  return toMessage(message);
}

async function appendMessage(
  write: ProviderWrite,
  thread: ThreadRow,
  senderRole: Message['senderRole'],
  text: string,
): Promise<Message> {
  const latest = {
    // A conversation keeps its order even when two servers' clocks differ.
    lastMessageAt: Math.max(write.now, thread.lastMessageAt + 1),
    lastSenderRole: senderRole,
    unreadForProvider:
      thread.unreadForProvider + Number(senderRole === 'admin'),
  };
  await write.db
    .updateTable('threads')
    .set(latest)
    .where('id', '=', thread.id)
    .execute();
  return insertLastMessage(write, {...thread, ...latest}, text);
}

export async function startThread(
  write: ProviderWrite,
  {facilityId, subject, text}: NewThread,
): Promise<Thread> {
  checkOwnFacility(write, facilityId);
  const thread: ThreadRow = {
    id: newId(),
    providerId: write.providerId,
    facilityId,
    subject,
    lastMessageAt: write.now,
    lastSenderRole: 'provider',
    unreadForProvider: 0,
  };
  await write.db.insertInto('threads').values(thread).execute();
  await insertLastMessage(write, thread, text);
  return toThread(thread);
}

export async function sendMessage(
  write: ProviderWrite,
  threadId: string,
  text: string,
): Promise<Message> {
  const thread = await ownThread(write.db, write, threadId);
  return appendMessage(write, thread, 'provider', text);
}

export async function answerThread(
  write: ProviderWrite,
  key: PlatformKey,
  threadId: string,
  text: string,
): Promise<Message> {
  const thread = await facilityThread(write.db, key, threadId);
  const facility = await readFacility(write.db, thread.facilityId);
  // A subject or a message may name a patient, so neither is quoted.
  await notify(write, {
    kind: 'message',
    refType: 'thread',
    refId: thread.id,
    facilityId: facility.id,
    title: 'New message',
    body: `${facility.name} wrote to you.`,
  });
  return appendMessage(write, thread, 'admin', text);
}

/** Reading a thread also settles the notifications that announced its messages. */
export async function markThreadRead(
  write: ProviderWrite,
  threadId: string,
): Promise<Thread> {
  const thread = await ownThread(write.db, write, threadId);
  await write.db
    .updateTable('threads')
    .set({unreadForProvider: 0})
    .where('id', '=', thread.id)
    .execute();
  write.changed('threads', thread.id);
  await markThreadNotificationsRead(write, thread.id);
  return toThread({...thread, unreadForProvider: 0});
}
