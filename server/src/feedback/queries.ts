import {toIso, type Feedback, type PageQuery} from '@doctor-companion/domain';
import type {PlatformKey} from '../accounts/keys';
import {providerName, reachedBy, seenBy} from '../accounts/scope';
import type {Viewer} from '../accounts/standing';
import {readPage, type Order} from '../db/pages';
import type {Db} from '../db/tables';
import {found} from '../http/errors';
import type {FeedbackRow} from './tables';

const NEWEST_FIRST: Order<FeedbackRow> = {
  column: 'createdAt',
  type: 'number',
  direction: 'desc',
};

export function toFeedback<Row extends FeedbackRow>({createdAt, ...row}: Row) {
  return {...row, createdAt: toIso(createdAt)};
}

function feedbackOf(db: Db, viewer: Viewer) {
  return db.selectFrom('feedback').selectAll().where(seenBy(viewer));
}

function feedbackFor(db: Db, key: PlatformKey) {
  return db
    .selectFrom('feedback')
    .selectAll()
    .select(providerName)
    .where(reachedBy(key));
}

export function listFeedback(db: Db, viewer: Viewer, page: PageQuery) {
  return readPage(feedbackOf(db, viewer), NEWEST_FIRST, page, toFeedback);
}

export async function readFeedback(db: Db, viewer: Viewer, ids: string[]) {
  const rows = await feedbackOf(db, viewer).where('id', 'in', ids).execute();
  return rows.map(toFeedback);
}

export function listFacilityFeedback(
  db: Db,
  key: PlatformKey,
  {status, ...page}: PageQuery & {status?: Feedback['status']},
) {
  const all = feedbackFor(db, key);
  const wanted = status ? all.where('status', '=', status) : all;
  return readPage(wanted, NEWEST_FIRST, page, toFeedback);
}

export async function facilityFeedback(db: Db, key: PlatformKey, id: string) {
  const query = feedbackFor(db, key).where('id', '=', id);
  return toFeedback(found(await query.executeTakeFirst(), 'feedback item'));
}
