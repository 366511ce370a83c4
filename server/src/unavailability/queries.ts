import {
  toIso,
  type PageQuery,
  type Unavailability,
} from '@doctor-companion/domain';
import type {Viewer} from '../accounts/standing';
import type {BookingRow} from '../bookings/tables';
import {readPage} from '../db/pages';
import type {Db} from '../db/tables';
import type {UnavailabilityRow} from './tables';

export function affectedOf(
  row: UnavailabilityRow,
): Pick<BookingRow, 'id' | 'facilityId'>[] {
  return JSON.parse(row.affected);
}

function statusOf(row: UnavailabilityRow, now: number) {
  if (row.endedAt !== null) {
    return 'ended';
  }
  return now < row.endAt ? 'active' : 'expired';
}

export function toUnavailability(
  row: UnavailabilityRow,
  {facilityIds}: Viewer,
  now: number,
): Unavailability {
  return {
    id: row.id,
    providerId: row.providerId,
    startAt: toIso(row.startAt),
    endAt: toIso(row.endAt),
    reasonCategory: row.reasonCategory,
    note: row.note,
    status: statusOf(row, now),
    affectedBookingIds: affectedOf(row)
      .filter(booking => facilityIds.includes(booking.facilityId))
      .map(booking => booking.id),
    createdAt: toIso(row.createdAt),
  };
}

export function emergenciesOf(db: Db, providerId: string) {
  return db
    .selectFrom('unavailability')
    .selectAll()
    .where('providerId', '=', providerId);
}

export function activeEmergency(db: Db, providerId: string, now: number) {
  return emergenciesOf(db, providerId)
    .where('endAt', '>', now)
    .where('endedAt', 'is', null)
    .executeTakeFirst();
}

export function listUnavailability(
  db: Db,
  viewer: Viewer,
  page: PageQuery,
  now: number,
) {
  return readPage(
    emergenciesOf(db, viewer.providerId),
    {column: 'createdAt', type: 'number', direction: 'desc'},
    page,
    row => toUnavailability(row, viewer, now),
  );
}

export async function readUnavailability(
  db: Db,
  viewer: Viewer,
  ids: string[],
  now: number,
): Promise<Unavailability[]> {
  const rows = await emergenciesOf(db, viewer.providerId)
    .where('id', 'in', ids)
    .execute();
  return rows.map(row => toUnavailability(row, viewer, now));
}
