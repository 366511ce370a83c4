import {
  toIso,
  type BookingEvent,
  type BookingStatus,
} from '@doctor-companion/domain';
import {nextUpdatedAt, type ProviderWrite} from '../db/writes';
import type {BookingRow} from './tables';

/** Writes the fields, raises `updatedAt` and tells the doctor's phones. */
export async function saveBooking<
  Row extends Pick<BookingRow, 'id' | 'updatedAt'>,
>(write: ProviderWrite, row: Row, fields: Partial<BookingRow>): Promise<Row> {
  const saved = {updatedAt: nextUpdatedAt(write, row), ...fields};
  await write.db
    .updateTable('bookings')
    .set(saved)
    .where('id', '=', row.id)
    .execute();
  write.changed('bookings', row.id);
  return {...row, ...saved};
}

/** The fields that set a status and add it to the history. A new booking has no `row`. */
export function statusFields(
  {now, author, clientId}: ProviderWrite,
  status: BookingStatus,
  row?: BookingRow,
): Pick<BookingRow, 'status' | 'history'> {
  const earlier: BookingEvent[] = row ? JSON.parse(row.history) : [];
  const event: BookingEvent = {
    at: toIso(now),
    from: row?.status ?? null,
    to: status,
    ...author,
    clientId,
  };
  return {status, history: JSON.stringify([...earlier, event])};
}
