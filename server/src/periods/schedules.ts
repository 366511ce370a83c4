import {
  DAY_MS,
  toIso,
  type Interval,
  type Schedule,
  type ZonedPeriod,
} from '@doctor-companion/domain';
import type {Db} from '../db/tables';
import {toPeriod} from './rows';
import type {PeriodRow} from './tables';

/** No zone's date is more than a day from the date in UTC. */
const utcDateAt = (instant: number) => toIso(instant).slice(0, 10);

function selectBlocking(db: Db, providerId: string) {
  return db
    .selectFrom('periods')
    .innerJoin('facilities', 'facilities.id', 'facilityId')
    .selectAll('periods')
    .select(['timezone', 'name'])
    .where('providerId', '=', providerId)
    .where('status', 'in', ['pending', 'approved']);
}

function toZoned(
  row: PeriodRow & {timezone: string; name: string},
): ZonedPeriod {
  return {...toPeriod(row), timezone: row.timezone, facilityName: row.name};
}

/** A provider's pending and approved periods, soonest first. */
export async function blockingPeriods(
  db: Db,
  providerId: string,
): Promise<ZonedPeriod[]> {
  const rows = await selectBlocking(db, providerId)
    .orderBy('startDate')
    .orderBy('periods.id')
    .execute();
  return rows.map(toZoned);
}

/** The approved hours at one facility whose dates may touch `near`. */
export async function approvedSchedules(
  db: Db,
  providerId: string,
  facilityId: string,
  near: Interval,
): Promise<Schedule[]> {
  const rows = await selectBlocking(db, providerId)
    .where('endDate', '>=', utcDateAt(near.start - DAY_MS))
    .where('startDate', '<=', utcDateAt(near.end + DAY_MS))
    .execute();
  // Filtered here, so that no planner prefers the facility's far larger index.
  return rows
    .filter(row => row.status === 'approved' && row.facilityId === facilityId)
    .map(toZoned);
}
