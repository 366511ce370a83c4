import {
  toIso,
  type Message,
  type PageQuery,
  type PlatformThread,
  type Thread,
} from '@doctor-companion/domain';
import type {PlatformKey} from '../accounts/keys';
import {providerName, reachedBy, seenBy} from '../accounts/scope';
import type {Viewer} from '../accounts/standing';
import {readPage, type Order} from '../db/pages';
import type {Db} from '../db/tables';
import {found} from '../http/errors';
import type {MessageRow, ThreadRow} from './tables';

const LATEST_FIRST: Order<ThreadRow> = {
  column: 'lastMessageAt',
  type: 'number',
  direction: 'desc',
};

export function toThread(row: ThreadRow): Thread {
  return {
    id: row.id,
    providerId: row.providerId,
    facilityId: row.facilityId,
    subject: row.subject,
    lastMessageAt: toIso(row.lastMessageAt),
    unreadForProvider: row.unreadForProvider,
  };
}

export function toMessage(row: MessageRow): Message {
  return {
    id: row.id,
    threadId: row.threadId,
    facilityId: row.facilityId,
    senderRole: row.senderRole,
    text: row.text,
    sentAt: toIso(row.sentAt),
    pending: false,
    clientId: row.clientId,
  };
}

const threads = (db: Db) => db.selectFrom('threads').selectAll();

export function listThreads(db: Db, viewer: Viewer, page: PageQuery) {
  return readPage(
    threads(db).where(seenBy(viewer)),
    LATEST_FIRST,
    page,
    toThread,
  );
}

export async function ownThread(db: Db, viewer: Viewer, id: string) {
  const query = threads(db).where(seenBy(viewer)).where('id', '=', id);
  return found(await query.executeTakeFirst(), 'thread');
}

export async function readThreads(db: Db, viewer: Viewer, ids: string[]) {
  const query = threads(db).where(seenBy(viewer)).where('id', 'in', ids);
  return (await query.execute()).map(toThread);
}

function threadsFor(db: Db, key: PlatformKey) {
  return threads(db).select(providerName).where(reachedBy(key));
}

export function toPlatformThread(
  row: ThreadRow & {providerName: string},
): PlatformThread {
  return {...row, ...toThread(row)};
}

export function listFacilityThreads(db: Db, key: PlatformKey, page: PageQuery) {
  return readPage(threadsFor(db, key), LATEST_FIRST, page, toPlatformThread);
}

export async function facilityThread(db: Db, key: PlatformKey, id: string) {
  const query = threadsFor(db, key).where('id', '=', id);
  return found(await query.executeTakeFirst(), 'thread');
}

export function listMessages(db: Db, thread: ThreadRow, page: PageQuery) {
  return readPage(
    db.selectFrom('messages').selectAll().where('threadId', '=', thread.id),
    {column: 'sentAt', type: 'number', direction: 'desc'},
    page,
    toMessage,
  );
}

export async function readMessages(db: Db, viewer: Viewer, ids: string[]) {
  const rows = await db
    .selectFrom('messages')
    .selectAll()
    .where(seenBy(viewer))
    .where('id', 'in', ids)
    .execute();
  return rows.map(toMessage);
}
