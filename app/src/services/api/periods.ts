import {
  doneSchema,
  periodSchema,
  type PeriodFields,
} from '@doctor-companion/domain';
import {list, post, put, remove} from './requests';

export const periodsRequest = () => list('/periods', periodSchema);

/** Creates a draft, or rewrites the one with that id. */
export const saveDraftRequest = (id: string | null, fields: PeriodFields) =>
  id === null
    ? post('/periods', periodSchema, fields)
    : put(`/periods/${id}`, periodSchema, fields);

export const deleteDraftRequest = (id: string) =>
  remove(`/periods/${id}`, doneSchema);

export const submitPeriodRequest = (id: string) =>
  post(`/periods/${id}/submit`, periodSchema);

export const withdrawPeriodRequest = (id: string) =>
  post(`/periods/${id}/withdraw`, periodSchema);
