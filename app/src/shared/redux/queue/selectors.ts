import {createSelector} from '@reduxjs/toolkit';
import type {RootState} from '../store';

export const selectQueue = (state: RootState) => state.queue.actions;

/** The actions still to be sent, which screens draw over the cache. */
export const selectWaiting = createSelector([selectQueue], actions =>
  actions.filter(action => !action.setAside),
);

export const selectSetAside = createSelector([selectQueue], actions =>
  actions.filter(action => action.setAside),
);

export function isOwnClientId(
  {queue}: RootState,
  clientId: string | null,
): boolean {
  return (
    clientId !== null &&
    (queue.sentIds.includes(clientId) ||
      queue.actions.some(({id}) => id === clientId))
  );
}
