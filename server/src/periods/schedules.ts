import {
  DAY_MS,
  toIso,
  type Interval,
  type Schedule,
  type ZonedPeriod,
} from '@doctor-companion/domain';
import type {Db} from '../db/tables';
import {toPeriod} from './rows';

/** No zone's date is more than a day from the date in UTC. */
const utcDateAt = (instant: number) => toIso(instant).slice(0, 10);

/** A provider's pending and approved periods whose dates may touch `near`. */
export async function blockingPeriods(
  db: Db,
  providerId: string,
  near: Interval,
): Promise<ZonedPeriod[]> {
  const rows = await db
    .selectFrom('periods')
    .innerJoin('facilities', 'facilities.id', 'facilityId')
    .selectAll('periods')
    .select(['timezone', 'name'])
    .where('providerId', '=', providerId)
    .where('endDate', '>=', utcDateAt(near.start - DAY_MS))
    .where('startDate', '<=', utcDateAt(near.end + DAY_MS))
    .where('status', 'in', ['pending', 'approved'])
    .execute();
  return rows.map(row => ({
    ...toPeriod(row),
    timezone: row.timezone,
    facilityName: row.name,
  }));
}

/** The approved hours at one facility whose dates may touch `near`. */
export async function approvedSchedules(
  db: Db,
  providerId: string,
  facilityId: string,
  near: Interval,
): Promise<Schedule[]> {
  const periods = await blockingPeriods(db, providerId, near);
  return periods.filter(
    period => period.status === 'approved' && period.facilityId === facilityId,
  );
}
