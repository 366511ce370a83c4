import {
  DONE,
  fieldsOf,
  type Done,
  type DraftChange,
  type Period,
  type PeriodFields,
} from '@doctor-companion/domain';
import {newId} from '../db/ids';
import type {ProviderWrite} from '../db/writes';
import {conflict, invalidField} from '../http/errors';
import {readOwnRow} from './queries';
import {historyWith, requireStatus, toPeriod, updatePeriod} from './rows';
import type {PeriodRow} from './tables';

function columnsOf(write: ProviderWrite, fields: PeriodFields) {
  if (!write.facilityIds.includes(fields.facilityId)) {
    throw invalidField(
      'facilityId',
      'unknown_facility',
      'Choose one of your facilities.',
    );
  }
  return {
    ...fieldsOf(fields),
    weekdays: JSON.stringify(fields.weekdays),
    replacesId: fields.replacesId ?? null,
  };
}

export async function createDraft(
  write: ProviderWrite,
  fields: PeriodFields,
): Promise<Period> {
  const row: PeriodRow = {
    id: newId(),
    providerId: write.providerId,
    ...columnsOf(write, fields),
    status: 'draft',
    reviewerReason: null,
    endedFrom: null,
    submittedAt: null,
    decidedAt: null,
    updatedAt: write.now,
    history: historyWith(write, [], 'created'),
  };
  await write.db.insertInto('periods').values(row).execute();
  write.changed('periods', row.id);
  return toPeriod(row);
}

export async function changeDraft(
  write: ProviderWrite,
  id: string,
  {expectedUpdatedAt, ...fields}: DraftChange,
): Promise<Period> {
  const row = await readOwnRow(write.db, write, id);
  requireStatus(row, 'draft', 'edited');
  if (expectedUpdatedAt && Date.parse(expectedUpdatedAt) !== row.updatedAt) {
    throw conflict('This draft was changed elsewhere.', toPeriod(row));
  }
  return updatePeriod(write, row, columnsOf(write, fields));
}

export async function deleteDraft(
  write: ProviderWrite,
  id: string,
): Promise<Done> {
  requireStatus(await readOwnRow(write.db, write, id), 'draft', 'deleted');
  await write.db.deleteFrom('periods').where('id', '=', id).execute();
  write.changed('periods', id);
  return DONE;
}
