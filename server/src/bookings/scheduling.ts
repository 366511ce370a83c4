import {
  canChangeStatus,
  intersects,
  intervalOf,
  isExpected,
  isUnresolved,
  visitErrors,
  type BookingChange,
  type Interval,
  type NewBooking,
} from '@doctor-companion/domain';
import {audit} from '../audit/record';
import {newId} from '../db/ids';
import type {ProviderWrite} from '../db/writes';
import {conflict, invalid, invalidField} from '../http/errors';
import {addAffected, affectedBy} from '../unavailability/emergencies';
import {activeEmergency} from '../unavailability/queries';
import {
  coversFreeSlots,
  meetsTakenTime,
  worksAt,
  type Seeker,
} from './freeSlots';
import {notifyOfBooking} from './notices';
import {statusInWords, timeOf, toPlatformBooking} from './rows';
import {saveBooking, statusFields} from './save';
import type {BookingRow} from './tables';

export function notFree() {
  return invalidField(
    'startAt',
    'not_free',
    'This time is not a free approved slot.',
  );
}

function wrongStatus(row: BookingRow, refused: string) {
  return conflict(
    `This booking is ${statusInWords(row.status)}, so it cannot be ${refused}.`,
    toPlatformBooking(row),
  );
}

/**
 * Checks a time for a booking. Returns the fields that put it there, marked
 * affected if staff forced it into an emergency.
 */
async function takeTime(
  write: ProviderWrite,
  booking: Required<Seeker>,
  visit: Interval,
  override = false,
) {
  const {db, providerId, now} = write;
  const errors = visitErrors(visit);
  if (errors) {
    throw invalid(errors);
  }
  if (!worksAt(write, booking.facilityId)) {
    throw invalidField(
      'providerId',
      'not_authorized',
      "This doctor's account is not authorized to take bookings here.",
    );
  }
  const times = {startAt: visit.start, endAt: visit.end};
  if (!override) {
    if (!(await coversFreeSlots(db, booking, visit, now))) {
      throw notFree();
    }
    return times;
  }

  if (await meetsTakenTime(db, booking, visit)) {
    throw invalidField(
      'startAt',
      'not_free',
      'This time meets another booking or a proposed time.',
    );
  }
  await audit(write, {
    action: 'booking_overridden',
    providerId,
    facilityId: booking.facilityId,
    detail: booking.id,
  });
  const emergency = await activeEmergency(db, providerId, now);
  if (!emergency || !intersects(timeOf(emergency), visit)) {
    return times;
  }
  await addAffected(write, emergency, booking);
  return {...times, ...affectedBy(emergency)};
}

export async function createBooking(
  write: ProviderWrite,
  {override, ...fields}: NewBooking,
): Promise<BookingRow> {
  const booking = {...fields, id: newId()};
  const row: BookingRow = {
    ...booking,
    patientNotes: fields.patientNotes ?? '',
    staffNotes: fields.staffNotes ?? '',
    providerNote: '',
    affectedBy: null,
    resolution: 'none',
    proposedStartAt: null,
    updatedAt: write.now,
    ...statusFields(write, 'booked'),
    ...(await takeTime(write, booking, intervalOf(fields), override)),
  };
  await write.db.insertInto('bookings').values(row).execute();
  write.changed('bookings', row.id);
  await notifyOfBooking(write, 'created', row);
  return row;
}

/** The fields of an affected booking that has found its new time. */
export const RESCHEDULED = {
  resolution: 'resolved_rescheduled',
  proposedStartAt: null,
} as const;

export async function changeBooking(
  write: ProviderWrite,
  row: BookingRow,
  {startAt, endAt, staffNotes = row.staffNotes, override}: BookingChange,
): Promise<BookingRow> {
  const {start, end} = timeOf(row, startAt ? Date.parse(startAt) : undefined);
  const visit = {start, end: endAt ? Date.parse(endAt) : end};

  if (visit.start !== row.startAt || visit.end !== row.endAt) {
    if (!isExpected(row)) {
      throw wrongStatus(row, 'moved');
    }
    const moved = await saveBooking(write, row, {
      staffNotes,
      ...(isUnresolved(row) && RESCHEDULED),
      ...(await takeTime(write, row, visit, override)),
    });
    await notifyOfBooking(write, 'moved', moved, row.startAt);
    return moved;
  }
  if (staffNotes !== row.staffNotes) {
    await notifyOfBooking(write, 'annotated', row);
    return saveBooking(write, row, {staffNotes});
  }
  return row;
}

export async function confirmBooking(
  write: ProviderWrite,
  row: BookingRow,
): Promise<BookingRow> {
  if (!canChangeStatus(row.status, 'confirmed')) {
    throw wrongStatus(row, 'confirmed');
  }
  await notifyOfBooking(write, 'confirmed', row);
  return saveBooking(write, row, statusFields(write, 'confirmed', row));
}

/** A cancellation also resolves an affected booking. */
export function saveCancelled(write: ProviderWrite, row: BookingRow) {
  return saveBooking(write, row, {
    ...statusFields(write, 'cancelled', row),
    ...(isUnresolved(row) && {
      resolution: 'resolved_cancelled',
      proposedStartAt: null,
    }),
  });
}

export async function cancelBooking(
  write: ProviderWrite,
  row: BookingRow,
): Promise<BookingRow> {
  if (!canChangeStatus(row.status, 'cancelled')) {
    throw wrongStatus(row, 'cancelled');
  }
  await notifyOfBooking(write, 'cancelled', row);
  return saveCancelled(write, row);
}
