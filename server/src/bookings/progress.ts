import {
  NO_SHOW_AFTER_MINUTES,
  canChangeStatus,
  canMark,
  type Booking,
  type StatusChange,
} from '@doctor-companion/domain';
import type {ProviderWrite} from '../db/writes';
import {conflict, invalidField} from '../http/errors';
import {ownBooking} from './queries';
import {statusInWords, toBooking} from './rows';
import {saveBooking, statusFields} from './save';

export async function markBooking(
  write: ProviderWrite,
  id: string,
  {status, expectedUpdatedAt}: StatusChange,
): Promise<Booking> {
  const row = await ownBooking(write.db, write, id);
  const current = toBooking(row);
  if (row.updatedAt !== Date.parse(expectedUpdatedAt)) {
    throw conflict('This booking was updated.', current);
  }
  if (!canChangeStatus(row.status, status)) {
    throw conflict(
      `This booking is ${statusInWords(row.status)}, so it cannot be marked ${statusInWords(status)}.`,
      current,
    );
  }
  if (!canMark(current, status, write.now)) {
    throw invalidField(
      'status',
      'too_early',
      `A no-show can be marked from ${NO_SHOW_AFTER_MINUTES} minutes after the start.`,
    );
  }
  return toBooking(
    await saveBooking(write, row, statusFields(write, status, row)),
  );
}

/** The note is the doctor's alone, so it neither checks nor changes `updatedAt`. */
export async function savePrivateNote(
  write: ProviderWrite,
  id: string,
  providerNote: string,
): Promise<Booking> {
  const row = await ownBooking(write.db, write, id);
  return toBooking(
    await saveBooking(write, row, {providerNote, updatedAt: row.updatedAt}),
  );
}
