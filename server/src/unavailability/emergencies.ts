import {
  EXPECTED_STATUSES,
  emergencyWindowErrors,
  intervalOf,
  type EmergencyPreview,
  type EmergencyWindow,
  type Interval,
  type NewUnavailability,
  type Unavailability,
} from '@doctor-companion/domain';
import type {Viewer} from '../accounts/standing';
import {audit} from '../audit/record';
import {bookingsMeeting} from '../bookings/queries';
import {saveBooking} from '../bookings/save';
import type {BookingRow} from '../bookings/tables';
import {newId} from '../db/ids';
import type {Db} from '../db/tables';
import type {ProviderWrite} from '../db/writes';
import {conflict, found, invalid} from '../http/errors';
import {
  activeEmergency,
  affectedOf,
  emergenciesOf,
  toUnavailability,
} from './queries';
import type {UnavailabilityRow} from './tables';

function checkedWindow(times: EmergencyWindow, now: number): Interval {
  const window = intervalOf(times);
  const errors = emergencyWindowErrors(window, now);
  if (Object.keys(errors).length > 0) {
    throw invalid(errors);
  }
  return window;
}

function expectedDuring(db: Db, providerId: string, window: Interval) {
  return bookingsMeeting(db, providerId, window, EXPECTED_STATUSES)
    .select(['id', 'facilityId', 'updatedAt'])
    .orderBy('startAt')
    .execute();
}

/** The fields of a booking that an emergency has just come to affect. */
export function affectedBy(emergency: {id: string}) {
  return {
    affectedBy: emergency.id,
    resolution: 'none',
    proposedStartAt: null,
  } as const;
}

export async function previewEmergency(
  db: Db,
  {providerId, facilityIds}: Viewer,
  times: EmergencyWindow,
  now: number,
): Promise<EmergencyPreview> {
  const window = checkedWindow(times, now);
  const bookings = await expectedDuring(db, providerId, window);
  return {
    count: bookings.filter(row => facilityIds.includes(row.facilityId)).length,
  };
}

export async function activateEmergency(
  write: ProviderWrite,
  fields: NewUnavailability,
): Promise<Unavailability> {
  const {db, providerId, now} = write;
  const window = checkedWindow(fields, now);
  const active = await activeEmergency(db, providerId, now);
  if (active) {
    throw conflict(
      'Emergency unavailability is already active. End it first.',
      toUnavailability(active, write, now),
    );
  }

  const bookings = await expectedDuring(db, providerId, window);
  const row: UnavailabilityRow = {
    id: newId(),
    providerId,
    startAt: window.start,
    endAt: window.end,
    reasonCategory: fields.reasonCategory,
    note: fields.note ?? '',
    affected: JSON.stringify(
      bookings.map(({id, facilityId}) => ({id, facilityId})),
    ),
    endedAt: null,
    createdAt: now,
  };
  await db.insertInto('unavailability').values(row).execute();
  write.changed('unavailability', row.id);
  for (const booking of bookings) {
    await saveBooking(write, booking, affectedBy(row));
  }
  await audit(write, {action: 'emergency_activated', providerId});
  return toUnavailability(row, write, now);
}

async function saveEmergency(
  write: ProviderWrite,
  row: UnavailabilityRow,
  fields: Partial<UnavailabilityRow>,
): Promise<UnavailabilityRow> {
  await write.db
    .updateTable('unavailability')
    .set(fields)
    .where('id', '=', row.id)
    .execute();
  write.changed('unavailability', row.id);
  return {...row, ...fields};
}

/** Lists a booking that staff forced into the window after activation. */
export async function addAffected(
  write: ProviderWrite,
  row: UnavailabilityRow,
  {id, facilityId}: Pick<BookingRow, 'id' | 'facilityId'>,
): Promise<void> {
  const others = affectedOf(row).filter(booking => booking.id !== id);
  await saveEmergency(write, row, {
    affected: JSON.stringify([...others, {id, facilityId}]),
  });
}

/** The bookings that it has affected stay affected. */
export async function endEmergency(
  write: ProviderWrite,
  id: string,
): Promise<Unavailability> {
  const {db, providerId, now} = write;
  const row = found(
    await emergenciesOf(db, providerId).where('id', '=', id).executeTakeFirst(),
    'emergency unavailability',
  );
  const current = toUnavailability(row, write, now);
  if (current.status !== 'active') {
    throw conflict(`This has already ${current.status}.`, current);
  }
  const ended = await saveEmergency(write, row, {endedAt: now});
  await audit(write, {action: 'emergency_ended', providerId});
  return toUnavailability(ended, write, now);
}
