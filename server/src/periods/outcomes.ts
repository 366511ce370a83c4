import {
  formatDate,
  formatHours,
  type Facility,
  type Period,
} from '@doctor-companion/domain';
import {audit} from '../audit/record';
import type {ProviderWrite} from '../db/writes';
import {notify} from '../notifications/notify';
import {toPeriod, updatePeriod} from './rows';
import type {PeriodRow} from './tables';

/** Tells the doctor and the audit log, in the decision's own transaction. */
export async function announceDecision(
  write: ProviderWrite,
  period: Period,
  facility: Facility,
  decision: 'approved' | 'rejected' | 'ended',
  remark = '',
): Promise<void> {
  await notify(write, {
    facilityId: facility.id,
    kind: 'period_decided',
    refType: 'period',
    refId: period.id,
    title: `Period ${decision}`,
    body: `${facility.name}: ${formatHours(period)}. ${remark}`.trimEnd(),
  });
  await audit(write, {
    action: `period_${decision}`,
    providerId: period.providerId,
    facilityId: facility.id,
    detail: period.id,
  });
}

export async function markRejected(
  write: ProviderWrite,
  row: PeriodRow,
  facility: Facility,
  reason: string,
): Promise<Period> {
  const period = await updatePeriod(
    write,
    row,
    {status: 'rejected', reviewerReason: reason, decidedAt: write.now},
    'rejected',
  );
  // The reviewer's words stay off the lock screen, as they may name a patient.
  const remark = 'Open it to see the reason.';
  await announceDecision(write, period, facility, 'rejected', remark);
  return period;
}

export async function markEnded(
  write: ProviderWrite,
  row: PeriodRow,
  facility: Facility,
  endedFrom: string,
): Promise<Period> {
  const period = await updatePeriod(write, row, {endedFrom}, 'ended');
  const remark = `It gives no slots from ${formatDate(endedFrom, 'withYear')}. Existing bookings stay.`;
  await announceDecision(write, toPeriod(row), facility, 'ended', remark);
  return period;
}
