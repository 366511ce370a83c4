import type {Page, PageQuery, Period} from '@doctor-companion/domain';
import type {Viewer} from '../accounts/standing';
import {readPage} from '../db/pages';
import type {Db} from '../db/tables';
import {unindexed} from '../db/unindexed';
import {found} from '../http/errors';
import {toPeriod} from './rows';
import type {PeriodRow} from './tables';

export const SOONEST_FIRST = {
  column: 'startDate',
  type: 'text',
  direction: 'asc',
} as const;

function selectOwn(db: Db, {providerId, facilityIds}: Viewer) {
  return db
    .selectFrom('periods')
    .selectAll()
    .where('providerId', '=', providerId)
    .where(unindexed('facilityId'), 'in', facilityIds);
}

export function listOwnPeriods(
  db: Db,
  viewer: Viewer,
  page: PageQuery,
): Promise<Page<Period>> {
  return readPage(selectOwn(db, viewer), SOONEST_FIRST, page, toPeriod);
}

export async function readOwnRow(
  db: Db,
  viewer: Viewer,
  id: string,
): Promise<PeriodRow> {
  const query = selectOwn(db, viewer).where('id', '=', id);
  return found(await query.executeTakeFirst(), 'period');
}

export async function readPeriodsById(
  db: Db,
  viewer: Viewer,
  ids: string[],
): Promise<Period[]> {
  const rows = await selectOwn(db, viewer).where('id', 'in', ids).execute();
  return rows.map(toPeriod);
}

export async function readRow(db: Db, id: string): Promise<PeriodRow> {
  const query = db.selectFrom('periods').selectAll().where('id', '=', id);
  return found(await query.executeTakeFirst(), 'period');
}
