import {
  endsEarlier,
  formatDate,
  isOver,
  type Period,
} from '@doctor-companion/domain';
import {readFacility} from '../accounts/facilities';
import type {ProviderWrite} from '../db/writes';
import {conflict, invalidField} from '../http/errors';
import {announceDecision, markEnded, markRejected} from './outcomes';
import {readRow} from './queries';
import {requireStatus, toPeriod, updatePeriod} from './rows';
import type {PeriodRow} from './tables';

/** Ends the replaced period where its replacement starts, unless it ends sooner. */
async function endReplaced(write: ProviderWrite, id: string, from: string) {
  const replaced = await readRow(write.db, id);
  if (endsEarlier(replaced, from)) {
    await updatePeriod(write, replaced, {endedFrom: from}, 'ended');
  }
}

export async function approvePeriod(
  write: ProviderWrite,
  row: PeriodRow,
): Promise<Period> {
  requireStatus(row, 'pending', 'approved');
  const facility = await readFacility(write.db, row.facilityId);
  if (isOver({...toPeriod(row), timezone: facility.timezone}, write.now)) {
    throw conflict("All of this period's dates have passed.", toPeriod(row));
  }

  const change = {status: 'approved', decidedAt: write.now} as const;
  const period = await updatePeriod(write, row, change, 'approved');
  if (row.replacesId) {
    await endReplaced(write, row.replacesId, row.startDate);
  }
  const remark = row.replacesId ? 'It replaces your earlier hours.' : '';
  await announceDecision(write, period, facility, 'approved', remark);
  return period;
}

export async function rejectPeriod(
  write: ProviderWrite,
  row: PeriodRow,
  reason: string,
): Promise<Period> {
  requireStatus(row, 'pending', 'rejected');
  const facility = await readFacility(write.db, row.facilityId);
  return markRejected(write, row, facility, reason);
}

export async function endPeriod(
  write: ProviderWrite,
  row: PeriodRow,
  from: string,
): Promise<Period> {
  requireStatus(row, 'approved', 'ended');
  if (!endsEarlier(row, from)) {
    throw row.endedFrom
      ? conflict(
          `This period is already ended from ${formatDate(row.endedFrom, 'withYear')}, and that date can only move earlier.`,
          toPeriod(row),
        )
      : invalidField(
          'from',
          'after_end',
          `Use a date up to the period's last, ${formatDate(row.endDate, 'withYear')}.`,
        );
  }
  const facility = await readFacility(write.db, row.facilityId);
  return markEnded(write, row, facility, from);
}
