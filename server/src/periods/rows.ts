import {
  toIso,
  toIsoOrNull,
  type Period,
  type PeriodEvent,
} from '@doctor-companion/domain';
import {nextUpdatedAt, type ProviderWrite} from '../db/writes';
import {conflict} from '../http/errors';
import type {PeriodRow} from './tables';

export function toPeriod(row: PeriodRow): Period {
  return {
    id: row.id,
    providerId: row.providerId,
    facilityId: row.facilityId,
    startDate: row.startDate,
    endDate: row.endDate,
    weekdays: JSON.parse(row.weekdays),
    dailyStart: row.dailyStart,
    dailyEnd: row.dailyEnd,
    slotMinutes: row.slotMinutes,
    replacesId: row.replacesId,
    status: row.status,
    reviewerReason: row.reviewerReason,
    endedFrom: row.endedFrom,
    submittedAt: toIsoOrNull(row.submittedAt),
    decidedAt: toIsoOrNull(row.decidedAt),
    updatedAt: toIso(row.updatedAt),
    history: JSON.parse(row.history),
  };
}

export function historyWith(
  write: ProviderWrite,
  earlier: PeriodEvent[],
  action: PeriodEvent['action'],
): string {
  const event = {at: toIso(write.now), action, ...write.author};
  return JSON.stringify([...earlier, event]);
}

/** Saves a change. With `action`, the history says who made it. */
export async function updatePeriod(
  write: ProviderWrite,
  row: PeriodRow,
  change: Partial<PeriodRow>,
  action?: PeriodEvent['action'],
): Promise<Period> {
  const saved = {
    ...change,
    updatedAt: nextUpdatedAt(write, row),
    history: action
      ? historyWith(write, JSON.parse(row.history), action)
      : row.history,
  };
  await write.db
    .updateTable('periods')
    .set(saved)
    .where('id', '=', row.id)
    .execute();
  write.changed('periods', row.id);
  return toPeriod({...row, ...saved});
}

/** Refuses a step that the period's status does not allow. */
export function requireStatus(
  row: PeriodRow,
  status: Period['status'],
  step: string,
): void {
  if (row.status !== status) {
    throw conflict(
      `Only ${status} periods can be ${step}, and this one's status is ${row.status}.`,
      toPeriod(row),
    );
  }
}
