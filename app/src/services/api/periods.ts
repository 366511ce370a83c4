import {periodSchema, type PeriodFields} from '@doctor-companion/domain';
import {list, post, put} from './requests';

export const periodsRequest = () => list('/periods', periodSchema);

/** Creates a draft, or rewrites the one with that id. */
export const saveDraftRequest = (id: string | null, fields: PeriodFields) =>
  id === null
    ? post('/periods', periodSchema, fields)
    : put(`/periods/${id}`, periodSchema, fields);
