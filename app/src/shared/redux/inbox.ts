import {toIso, type Message} from '@doctor-companion/domain';
import {createSelector} from '@reduxjs/toolkit';
import {Platform} from 'react-native';
import {messagesRequest} from '../../services/api/messages';
import {
  deviceTokenRequest,
  inboxRequest,
} from '../../services/api/notifications';
import {pushChannel} from '../../services/push';
import {bestEffort} from '../../utils/bestEffort';
import {inboxPageLoaded, recordsReceived} from './cache';
import {selectQueue} from './queue/selectors';
import {pushPermissionFound} from './status';
import type {AppThunk, RootState} from './store';

/** In the server's order: instants sort as text, and ids rise with time. */
function newestFirst<
  Field extends string,
  Item extends Record<Field | 'id', string>,
>(items: Item[], field: Field): Item[] {
  return items.sort((a, b) => (a[field] + a.id < b[field] + b.id ? 1 : -1));
}

export const selectNotifications = createSelector(
  [(state: RootState) => state.cache.notifications.entities],
  entities => newestFirst(Object.values(entities), 'createdAt'),
);

export const selectThreads = createSelector(
  [(state: RootState) => state.cache.threads.entities],
  entities => newestFirst(Object.values(entities), 'lastMessageAt'),
);

export const selectFeedback = createSelector(
  [(state: RootState) => state.cache.feedback.entities],
  entities => newestFirst(Object.values(entities), 'createdAt'),
);

export type ShownMessage = Pick<
  Message,
  'id' | 'senderRole' | 'text' | 'sentAt' | 'pending'
> & {setAside?: boolean};

/** Newest first. A queued message gives way to the server's copy, which has its client id. */
export const selectMessages = createSelector(
  [
    (state: RootState) => state.cache.messages.entities,
    selectQueue,
    (_state: RootState, threadId: string) => threadId,
  ],
  (entities, queue, threadId): ShownMessage[] => {
    const sent = Object.values(entities).filter(
      message => message.threadId === threadId,
    );
    const queued = queue
      .filter(action => action.kind === 'message')
      .filter(
        action =>
          action.threadId === threadId &&
          !sent.some(({clientId}) => clientId === action.id),
      )
      .map(({id, text, queuedAt, setAside}) => ({
        id,
        text,
        senderRole: 'provider' as const,
        sentAt: toIso(queuedAt),
        pending: true,
        setAside: setAside !== undefined,
      }));
    return [...queued.reverse(), ...newestFirst(sent, 'sentAt')];
  },
);

export const loadOlderNotifications =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, {client}) => {
    const {inboxCursor} = getState().cache;
    if (inboxCursor !== null) {
      const page = await client.send(inboxRequest(inboxCursor));
      dispatch(
        inboxPageLoaded({
          notifications: page.items,
          unreadCount: page.unreadCount,
          inboxCursor: page.nextCursor,
        }),
      );
    }
  };

/** Caches a page of a thread, and resolves to the cursor of the page before it. */
export const loadMessages =
  (threadId: string, cursor?: string): AppThunk<Promise<string | null>> =>
  async (dispatch, _getState, {client}) => {
    const page = await client.send(messagesRequest(threadId, cursor));
    dispatch(recordsReceived({messages: page.items}));
    return page.nextCursor;
  };

/** The inbox fills without a push, so a failure here waits for the next reconnect. */
export const registerForPush =
  (): AppThunk<Promise<void>> =>
  (dispatch, _getState, {client}) => {
    async function register() {
      const permitted = await pushChannel.requestPermission();
      dispatch(pushPermissionFound(permitted));
      if (permitted && (Platform.OS === 'ios' || Platform.OS === 'android')) {
        await client.send(
          deviceTokenRequest({
            token: await pushChannel.getToken(),
            platform: Platform.OS,
          }),
        );
      }
    }
    return bestEffort(register());
  };
