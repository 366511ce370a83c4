import {
  changesSchema,
  doneSchema,
  profileSchema,
} from '@doctor-companion/domain';
import {get} from './requests';

export const healthRequest = () => get('/health', doneSchema);

export const profileRequest = () => get('/me', profileSchema);

export const changesRequest = (after: number | null) =>
  get('/changes', changesSchema, {after});
