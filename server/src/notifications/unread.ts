import type {Viewer} from '../accounts/standing';
import type {Db} from '../db/tables';

export async function countUnread(db: Db, viewer: Viewer): Promise<number> {
  const {count} = await db
    .selectFrom('notifications')
    .select(eb => eb.fn.countAll<number>().as('count'))
    .where('providerId', '=', viewer.providerId)
    .where('facilityId', 'in', viewer.facilityIds)
    .where('readAt', 'is', null)
    .executeTakeFirstOrThrow();
  return count;
}
