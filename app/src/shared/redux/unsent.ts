import {selectUnsavedEdit} from './periods';
import {selectQueue} from './queue/selectors';
import type {RootState} from './store';

/** How many pieces of the doctor's work exist only on this phone. */
export function selectUnsentCount(state: RootState): number {
  return selectQueue(state).length + (selectUnsavedEdit(state) ? 1 : 0);
}
