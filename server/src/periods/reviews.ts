import {
  MAX_VISIT_MS,
  fieldsOf,
  impactOf,
  spanOf,
  summaryOf,
  toIso,
  type Page,
  type Period,
  type PeriodReview,
  type ReviewQuery,
} from '@doctor-companion/domain';
import {sql} from 'kysely';
import {reaches, type PlatformKey} from '../accounts/keys';
import {readPage} from '../db/pages';
import type {Db} from '../db/tables';
import {unindexed} from '../db/unindexed';
import {notFound} from '../http/errors';
import {SOONEST_FIRST, readRow} from './queries';
import {toPeriod} from './rows';
import {blockingPeriods} from './schedules';
import type {PeriodRow} from './tables';

/** Drafts are the doctor's own, so no key reaches them. */
export async function readReachableRow(
  db: Db,
  key: PlatformKey,
  id: string,
): Promise<PeriodRow> {
  const row = await readRow(db, id);
  if (row.status === 'draft' || !reaches(key, row.facilityId)) {
    throw notFound('period');
  }
  return row;
}

async function replacementOf(
  db: Db,
  period: Period,
  now: number,
): Promise<PeriodReview['replacement']> {
  if (period.status !== 'pending' || !period.replacesId) {
    return null;
  }
  const periods = await blockingPeriods(db, period.providerId);
  const replaced = periods.find(({id}) => id === period.replacesId);
  if (!replaced) {
    return null;
  }
  const span = spanOf(replaced);
  const rows = await db
    .selectFrom('bookings')
    .select(['id', 'facilityId', 'status', 'startAt', 'endAt'])
    .where('providerId', '=', period.providerId)
    .where('startAt', '>', Math.max(span.start, now) - MAX_VISIT_MS)
    .where('startAt', '<', span.end)
    .orderBy('startAt')
    .execute();
  const bookings = rows.map(row => ({
    ...row,
    startAt: toIso(row.startAt),
    endAt: toIso(row.endAt),
  }));
  const impact = impactOf(fieldsOf(period), replaced, {now, periods, bookings});
  return {
    replaces: toPeriod(await readRow(db, replaced.id)),
    droppedDates: impact.droppedDates,
    bookingsOutside: impact.bookingsOutside.map(({id, startAt, endAt}) => ({
      id,
      startAt,
      endAt,
    })),
  };
}

function selectForReview(db: Db) {
  return db
    .selectFrom('periods')
    .selectAll()
    .select(eb => {
      const facility = eb
        .selectFrom('facilities')
        .whereRef('facilities.id', '=', 'periods.facilityId');
      const provider = eb
        .selectFrom('providers')
        .whereRef('providers.id', '=', 'periods.providerId');
      return [
        provider.select('fullName').$asScalar().$notNull().as('providerName'),
        facility.select('name').$asScalar().$notNull().as('facilityName'),
        facility.select('timezone').$asScalar().$notNull().as('timezone'),
      ];
    });
}

type Named = Pick<PeriodReview, 'providerName' | 'facilityName' | 'timezone'>;

async function toReview(
  db: Db,
  row: PeriodRow & Named,
  now: number,
): Promise<PeriodReview> {
  const {providerName, facilityName, timezone} = row;
  const period = toPeriod(row);
  const summary = summaryOf({...period, timezone});
  return {
    ...period,
    providerName,
    facilityName,
    timezone,
    dayCount: summary?.days ?? 0,
    slotCount: summary?.slots ?? 0,
    replacement: await replacementOf(db, period, now),
  };
}

export async function readReview(
  db: Db,
  id: string,
  now: number,
): Promise<PeriodReview> {
  const query = selectForReview(db).where('id', '=', id);
  return toReview(db, await query.executeTakeFirstOrThrow(), now);
}

export async function listReviews(
  db: Db,
  key: PlatformKey,
  {status, providerId, facilityId: wanted, ...page}: ReviewQuery,
  now: number,
): Promise<Page<PeriodReview>> {
  if (wanted && !reaches(key, wanted)) {
    throw notFound('facility');
  }
  if (status === 'draft') {
    return {items: [], nextCursor: null};
  }
  const facilityId = wanted ?? key.facilityId ?? undefined;
  const query = selectForReview(db)
    .where('status', '!=', 'draft')
    .where(eb => {
      const equals = (column: 'status' | 'facilityId', value?: string) =>
        value
          ? [eb(providerId ? unindexed(column) : sql.ref(column), '=', value)]
          : [];
      return eb.and([
        eb.and({providerId}),
        ...equals('status', status),
        ...equals('facilityId', facilityId),
      ]);
    });
  const rows = await readPage(query, SOONEST_FIRST, page, row => row);
  const items: PeriodReview[] = [];
  for (const row of rows.items) {
    items.push(await toReview(db, row, now));
  }
  return {...rows, items};
}
