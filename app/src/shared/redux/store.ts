import {
  combineReducers,
  configureStore,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {persistStore} from 'redux-persist';
import type {ApiClient} from '../../services/http/ApiClient';
import {oneAtATime} from '../../utils/oneAtATime';
import {cacheSlice} from './cache';
import {editorSlice} from './editor';
import type {ProviderStorage} from './persistence';
import {QueueSender} from './queue/QueueSender';
import {queueSlice} from './queue/slice';
import {reachabilityFound, statusSlice, storageChecked} from './status';
import {syncCache} from './sync';

function persistedReducer(
  storage: ProviderStorage,
  onHealth: (part: string, failing: boolean) => void,
) {
  return combineReducers({
    cache: storage.persist('cache', cacheSlice.reducer, onHealth),
    queue: storage.persist('queue', queueSlice.reducer, onHealth),
    editor: storage.persist('editor', editorSlice.reducer, onHealth),
    // Apart from the cache, which would otherwise be rewritten at every poll.
    status: storage.persist('status', statusSlice.reducer, onHealth, [
      'syncedAt',
      'pushBannerDismissed',
    ]),
  });
}

interface ThunkServices {
  client: ApiClient;
  catchUp(): Promise<boolean>;
}

export type RootState = ReturnType<ReturnType<typeof persistedReducer>>;
export type AppDispatch = ThunkDispatch<
  RootState,
  ThunkServices,
  UnknownAction
>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkServices,
  UnknownAction
>;

export interface AppStore {
  getState(): RootState;
  dispatch: AppDispatch;
}

/**
 * One signed-in provider's store, and the work that keeps it in step with the
 * server. Closing it settles late replies: they land in a store that nothing
 * shows and nothing saves.
 */
export function openProviderStore(storage: ProviderStorage, client: ApiClient) {
  let closed = false;
  const catchUp: () => Promise<boolean> = oneAtATime(async () => {
    await restored;
    return !closed && dispatch(syncCache());
  });

  const store = configureStore({
    reducer: persistedReducer(storage, (part, failing) =>
      dispatch(storageChecked({part, failing})),
    ),
    middleware: defaults =>
      defaults({
        thunk: {extraArgument: {client, catchUp}},
        // Both walk the whole cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
    devTools: false,
  });
  const dispatch: AppDispatch = store.dispatch;
  client.onReachability = reachable => dispatch(reachabilityFound(reachable));

  let markRestored: () => void;
  const restored = new Promise<void>(resolve => (markRestored = resolve));
  const persistor = persistStore(store, null, () => markRestored());

  const sender = new QueueSender(store, client, catchUp);
  const sendQueue = () => restored.then(sender.drain);
  let queued = store.getState().queue.actions;
  store.subscribe(() => {
    const {actions} = store.getState().queue;
    if (actions !== queued) {
      queued = actions;
      sendQueue();
    }
  });

  return {
    store,
    persistor,
    client,
    restored,
    catchUp,
    sendQueue,
    async flush() {
      await persistor.flush();
      await storage.flush();
    },
    async close() {
      closed = true;
      sender.stop();
      await persistor.flush();
      await storage.close();
    },
  };
}

export type ProviderStore = ReturnType<typeof openProviderStore>;
