import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {nanoid} from 'nanoid';
import {now} from '../../../services/clock';
import type {Change} from './changes';

const REMEMBERED_IDS = 200;

/** Why an action is no longer being sent. `message` is the server's, if it gave one. */
export interface SetAside {
  cause: 'conflict' | 'gone' | 'refused' | 'fault' | 'tooOld' | 'afterRefused';
  message?: string;
}

export type QueuedAction = Change & {
  /** The client id. */
  id: string;
  queuedAt: number;
  setAside?: SetAside;
};

export interface QueueState {
  /** In the order of the doctor's taps. */
  actions: QueuedAction[];
  /** The latest client ids that were accepted, to know our own changes by. */
  sentIds: string[];
}

const initialState: QueueState = {actions: [], sentIds: []};

/** The status changes that were made on top of this one. */
function dependentsOf({actions}: QueueState, id: string) {
  const [first, ...later] = actions.slice(
    actions.findIndex(action => action.id === id),
  );
  return later.flatMap(action =>
    first?.kind === 'bookingStatus' &&
    action.kind === 'bookingStatus' &&
    action.bookingId === first.bookingId &&
    !action.setAside
      ? [action]
      : [],
  );
}

export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    enqueued: {
      prepare: (change: Change, id: string = nanoid()) => ({
        payload: {...change, id, queuedAt: now()},
      }),
      reducer(queue, {payload}: PayloadAction<QueuedAction>) {
        queue.actions.push(payload);
      },
    },
    accepted(
      queue,
      {
        payload: {id, updatedAt = ''},
      }: PayloadAction<{id: string; updatedAt?: string}>,
    ) {
      for (const dependent of dependentsOf(queue, id)) {
        if (dependent.expectedUpdatedAt < updatedAt) {
          dependent.expectedUpdatedAt = updatedAt;
        }
      }
      queue.actions = queue.actions.filter(action => action.id !== id);
      queue.sentIds = [...queue.sentIds, id].slice(-REMEMBERED_IDS);
    },
    wasSetAside(
      queue,
      {payload: {id, ...why}}: PayloadAction<SetAside & {id: string}>,
    ) {
      for (const dependent of dependentsOf(queue, id)) {
        dependent.setAside = {cause: 'afterRefused'};
      }
      queue.actions = queue.actions.map(action =>
        action.id === id ? {...action, setAside: why} : action,
      );
    },
    /** Sends a set-aside action again as it is, after those now waiting. */
    retried: {
      prepare: (id: string) => ({payload: {id, queuedAt: now()}}),
      reducer(queue, {payload}: PayloadAction<{id: string; queuedAt: number}>) {
        const action = queue.actions.find(({id}) => id === payload.id);
        if (action) {
          queue.actions = queue.actions.filter(({id}) => id !== payload.id);
          queue.actions.push({...action, ...payload, setAside: undefined});
        }
      },
    },
    discarded(queue, {payload: id}: PayloadAction<string>) {
      queue.actions = queue.actions.filter(action => action.id !== id);
    },
  },
});

export const {enqueued, accepted, wasSetAside, retried, discarded} =
  queueSlice.actions;
