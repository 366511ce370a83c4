import {
  toIso,
  type InboxPage,
  type Notification,
  type PageQuery,
} from '@doctor-companion/domain';
import {seenBy} from '../accounts/scope';
import type {Viewer} from '../accounts/standing';
import {readPage} from '../db/pages';
import type {Db} from '../db/tables';
import type {ProviderWrite} from '../db/writes';
import {found} from '../http/errors';
import type {NotificationRow} from './tables';
import {countUnread} from './unread';

function toNotification({
  readAt,
  createdAt,
  ...row
}: NotificationRow): Notification {
  return {...row, read: readAt !== null, createdAt: toIso(createdAt)};
}

function notificationsOf(db: Db, viewer: Viewer) {
  return db.selectFrom('notifications').selectAll().where(seenBy(viewer));
}

export async function listNotifications(
  db: Db,
  viewer: Viewer,
  page: PageQuery,
): Promise<InboxPage> {
  return {
    ...(await readPage(
      notificationsOf(db, viewer),
      {column: 'createdAt', type: 'number', direction: 'desc'},
      page,
      toNotification,
    )),
    unreadCount: await countUnread(db, viewer),
  };
}

export async function readNotifications(db: Db, viewer: Viewer, ids: string[]) {
  const rows = await notificationsOf(db, viewer)
    .where('id', 'in', ids)
    .execute();
  return rows.map(toNotification);
}

async function markRead(
  write: ProviderWrite,
  which: {id: string} | {refType: Notification['refType']; refId: string},
) {
  const marked = await write.db
    .updateTable('notifications')
    .set({readAt: write.now})
    .where('providerId', '=', write.providerId)
    .where('readAt', 'is', null)
    .where(eb => eb.and(which))
    .returning('id')
    .execute();
  marked.forEach(({id}) => write.changed('notifications', id));
}

export async function markNotificationRead(
  write: ProviderWrite,
  id: string,
): Promise<Notification> {
  const [visible] = await readNotifications(write.db, write, [id]);
  const notification = found(visible, 'notification');
  await markRead(write, {id});
  return {...notification, read: true};
}

export function markThreadNotificationsRead(
  write: ProviderWrite,
  threadId: string,
) {
  return markRead(write, {refType: 'thread', refId: threadId});
}
