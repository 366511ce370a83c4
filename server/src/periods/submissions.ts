import {checkPeriod, fieldsOf, type Period} from '@doctor-companion/domain';
import {readFacility} from '../accounts/facilities';
import type {ProviderWrite} from '../db/writes';
import {invalid} from '../http/errors';
import {readOwnRow} from './queries';
import {requireStatus, toPeriod, updatePeriod} from './rows';
import {blockingPeriods} from './schedules';

export async function submitPeriod(
  write: ProviderWrite,
  id: string,
): Promise<Period> {
  const row = await readOwnRow(write.db, write, id);
  requireStatus(row, 'draft', 'submitted');

  const {timezone} = await readFacility(write.db, row.facilityId);
  const others = await blockingPeriods(write.db, write.providerId);
  const {valid, errors} = checkPeriod(fieldsOf(toPeriod(row)), {
    now: write.now,
    timezone,
    others: others.filter(other =>
      write.facilityIds.includes(other.facilityId),
    ),
  });
  if (!valid) {
    throw invalid(errors);
  }
  const change = {status: 'pending', submittedAt: write.now} as const;
  return updatePeriod(write, row, change, 'submitted');
}

export async function withdrawPeriod(
  write: ProviderWrite,
  id: string,
): Promise<Period> {
  const row = await readOwnRow(write.db, write, id);
  requireStatus(row, 'pending', 'withdrawn');
  return updatePeriod(write, row, {status: 'withdrawn'}, 'withdrawn');
}
