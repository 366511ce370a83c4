import {
  MAX_VISIT_MS,
  type Booking,
  type BookingStatus,
  type BookingsQuery,
  type Interval,
  type Page,
  type PlatformBooking,
  type PlatformBookingsQuery,
} from '@doctor-companion/domain';
import {reaches, type PlatformKey} from '../accounts/keys';
import type {Viewer} from '../accounts/standing';
import {readPage, toPage, type Order} from '../db/pages';
import {precompiled} from '../db/precompiled';
import type {Db} from '../db/tables';
import {unindexed} from '../db/unindexed';
import {found, notFound} from '../http/errors';
import {toBooking, toPlatformBooking} from './rows';
import type {BookingRow} from './tables';

const BY_START: Order<BookingRow> = {
  column: 'startAt',
  type: 'number',
  direction: 'asc',
};

function rangeOf({from, to}: BookingsQuery): Interval {
  return {
    start: from ? Date.parse(from) : 0,
    end: to ? Date.parse(to) : Number.MAX_SAFE_INTEGER,
  };
}

function startingIn(db: Db, query: BookingsQuery) {
  const {start, end} = rangeOf(query);
  return db
    .selectFrom('bookings')
    .selectAll()
    .where('startAt', '>=', start)
    .where('startAt', '<', end)
    .$if(query.affected === true, q => q.where('affectedBy', 'is not', null));
}

const firstStartingIn = precompiled<{
  providerId: string;
  start: number;
  end: number;
  limit: number;
}>()((db, arg) =>
  db
    .selectFrom('bookings')
    .selectAll()
    .where('providerId', '=', arg('providerId'))
    .where('startAt', '>=', arg('start'))
    .where('startAt', '<', arg('end'))
    .orderBy('startAt')
    .orderBy('id')
    // SQLite plans a statement anew for each call if its limit is a bare parameter.
    .limit(eb => eb.cast<number>(arg('limit'), 'integer')),
);

export async function listBookings(
  db: Db,
  {providerId, facilityIds}: Viewer,
  query: BookingsQuery,
): Promise<Page<Booking>> {
  // Nearly every call is for the first page of a doctor whom no facility has
  // withdrawn, which a precompiled query answers.
  if (!query.cursor && !query.affected) {
    const rows = await firstStartingIn(db, {
      providerId,
      ...rangeOf(query),
      limit: query.limit + 1,
    });
    if (rows.every(row => facilityIds.includes(row.facilityId))) {
      return toPage(rows, BY_START, query.limit, toBooking);
    }
  }
  const visible = startingIn(db, query)
    .where('providerId', '=', providerId)
    .where(unindexed('facilityId'), 'in', facilityIds);
  return readPage(visible, BY_START, query, toBooking);
}

export function listPlatformBookings(
  db: Db,
  key: PlatformKey,
  query: PlatformBookingsQuery,
): Promise<Page<PlatformBooking>> {
  const {providerId, resolution} = query;
  const facilityId = query.facilityId ?? key.facilityId;
  if (facilityId && !reaches(key, facilityId)) {
    throw notFound('facility');
  }
  let bookings = startingIn(
    db,
    resolution ? {...query, affected: true} : query,
  );
  if (providerId) {
    bookings = bookings.where('providerId', '=', providerId);
  }
  if (facilityId) {
    const column = providerId ? unindexed('facilityId') : 'facilityId';
    bookings = bookings.where(column, '=', facilityId);
  }
  if (resolution) {
    const column = providerId ? unindexed('resolution') : 'resolution';
    bookings = bookings.where(column, '=', resolution);
  }
  return readPage(bookings, BY_START, query, toPlatformBooking);
}

async function visibleRows(db: Db, viewer: Viewer, ids: string[]) {
  const query = db.selectFrom('bookings').selectAll().where('id', 'in', ids);
  return (await query.execute()).filter(
    row =>
      row.providerId === viewer.providerId &&
      viewer.facilityIds.includes(row.facilityId),
  );
}

export async function readBookings(db: Db, viewer: Viewer, ids: string[]) {
  return (await visibleRows(db, viewer, ids)).map(toBooking);
}

export async function ownBooking(db: Db, viewer: Viewer, id: string) {
  const [row] = await visibleRows(db, viewer, [id]);
  return found(row, 'booking');
}

export async function bookingInReach(db: Db, key: PlatformKey, id: string) {
  const query = db.selectFrom('bookings').selectAll().where('id', '=', id);
  const row = await query.executeTakeFirst();
  if (!row || !reaches(key, row.facilityId)) {
    throw notFound('booking');
  }
  return row;
}

/** A provider's bookings, at any facility, whose times intersect the window. */
export function bookingsMeeting(
  db: Db,
  providerId: string,
  window: Interval,
  statuses: readonly BookingStatus[],
) {
  return db
    .selectFrom('bookings')
    .where('providerId', '=', providerId)
    .where('startAt', '>', window.start - MAX_VISIT_MS)
    .where('startAt', '<', window.end)
    .where('endAt', '>', window.start)
    .where('status', 'in', statuses);
}
