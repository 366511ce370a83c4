import {
  EXPECTED_STATUSES,
  LIVE_STATUSES,
  MAX_VISIT_MS,
  SLOT_LENGTHS,
  MINUTE_MS,
  intersects,
  placesForVisit,
  slotsOf,
  withoutBusy,
  type Interval,
} from '@doctor-companion/domain';
import type {Db} from '../db/tables';
import {approvedSchedules} from '../periods/schedules';
import {activeEmergency} from '../unavailability/queries';
import {bookingsMeeting} from './queries';
import {timeOf} from './rows';

const LONGEST_SLOT_MS = Math.max(...SLOT_LENGTHS) * MINUTE_MS;

/** Whose time is asked about, and where. With `id`, a booking that never blocks itself. */
export interface Seeker {
  providerId: string;
  facilityId: string;
  id?: string;
}

/** A disabled account, or one that the facility has withdrawn, takes no visits. */
export function worksAt(
  standing: {disabled: boolean; facilityIds: string[]},
  facilityId: string,
): boolean {
  return !standing.disabled && standing.facilityIds.includes(facilityId);
}

/** Live bookings and proposed times, at every facility, in and around a window. */
async function takenTimes(
  db: Db,
  {providerId, id = ''}: Seeker,
  window: Interval,
): Promise<Interval[]> {
  const booked = await bookingsMeeting(db, providerId, window, LIVE_STATUSES)
    .select(['startAt', 'endAt'])
    .where('id', '!=', id)
    .execute();
  const proposed = await db
    .selectFrom('bookings')
    .select(['startAt', 'endAt', 'proposedStartAt'])
    .where('providerId', '=', providerId)
    .where('proposedStartAt', '>', window.start - MAX_VISIT_MS)
    .where('proposedStartAt', '<', window.end)
    .where('resolution', '=', 'reschedule_proposed')
    .where('status', 'in', EXPECTED_STATUSES)
    .where('id', '!=', id)
    .$narrowType<{proposedStartAt: number}>()
    .execute();
  return [
    ...booked.map(row => timeOf(row)),
    ...proposed.map(row => timeOf(row, row.proposedStartAt)),
  ];
}

/** The free slots that start in the range, in order. */
export async function freeSlots(
  db: Db,
  seeker: Seeker,
  range: Interval,
  now: number,
): Promise<Interval[]> {
  const {providerId, facilityId} = seeker;
  const start = Math.max(range.start, now + 1);
  const near = {start, end: range.end + LONGEST_SLOT_MS};
  const schedules = await approvedSchedules(db, providerId, facilityId, near);
  const slots = schedules
    .flatMap(schedule => slotsOf(schedule, near))
    .filter(slot => slot.start >= start && slot.start < range.end)
    .sort((a, b) => a.start - b.start);
  const taken = await takenTimes(db, seeker, near);
  const emergency = await activeEmergency(db, providerId, now);
  return withoutBusy(slots, emergency ? [...taken, timeOf(emergency)] : taken);
}

/** The times starting in the range at which a visit of this length fits free slots. */
export async function freePlaces(
  db: Db,
  seeker: Seeker,
  lengthMs: number,
  range: Interval,
  now: number,
): Promise<Interval[]> {
  const reach = {start: range.start, end: range.end + lengthMs};
  return placesForVisit(
    await freeSlots(db, seeker, reach, now),
    lengthMs,
  ).filter(place => place.start < range.end);
}

export async function coversFreeSlots(
  db: Db,
  seeker: Seeker,
  {start, end}: Interval,
  now: number,
): Promise<boolean> {
  const atStart = {start, end: start + 1};
  return (await freePlaces(db, seeker, end - start, atStart, now)).length > 0;
}

export async function meetsTakenTime(
  db: Db,
  seeker: Seeker,
  visit: Interval,
): Promise<boolean> {
  const taken = await takenTimes(db, seeker, visit);
  return taken.some(time => intersects(time, visit));
}
