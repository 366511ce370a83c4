import {dateAt, endsEarlier} from '@doctor-companion/domain';
import {readFacility} from '../accounts/facilities';
import {unindexed} from '../db/unindexed';
import type {ProviderWrite} from '../db/writes';
import {markEnded, markRejected} from './outcomes';

const REASON = 'The facility withdrew its authorization of this account.';

/** Ends the approved periods from today, and rejects the pending ones. */
export async function closePeriodsAtFacility(
  write: ProviderWrite,
  facilityId: string,
): Promise<void> {
  const facility = await readFacility(write.db, facilityId);
  const today = dateAt(write.now, facility.timezone);
  const rows = await write.db
    .selectFrom('periods')
    .selectAll()
    .where('providerId', '=', write.providerId)
    .where(unindexed('facilityId'), '=', facilityId)
    .where(unindexed('status'), 'in', ['pending', 'approved'])
    .execute();
  for (const row of rows) {
    if (row.status === 'pending') {
      await markRejected(write, row, facility, REASON);
    } else if (endsEarlier(row, today)) {
      await markEnded(write, row, facility, today);
    }
  }
}
