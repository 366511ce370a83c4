import {useIsFocused} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';
import {readThreadRequest} from '../../services/api/messages';
import {useAppDispatch, useAppSelector} from '../../shared/redux/hooks';
import {loadMessages, selectMessages} from '../../shared/redux/inbox';
import {requestRecord} from '../../shared/redux/requests';
import {selectOnline} from '../../shared/redux/selectors';
import {bestEffort} from '../../utils/bestEffort';

/** A thread from the cache. Online, it also loads its latest page and is marked read. */
export function useThread(threadId: string) {
  const dispatch = useAppDispatch();
  const focused = useIsFocused();
  const online = useAppSelector(selectOnline);
  const loadedAt = useAppSelector(({cache}) => cache.loadedAt);
  const thread = useAppSelector(({cache}) => cache.threads.entities[threadId]);
  const messages = useAppSelector(state => selectMessages(state, threadId));
  const [earlier, setEarlier] = useState<string | null>(null);

  const load = useCallback(
    (cursor?: string) =>
      dispatch(loadMessages(threadId, cursor)).then(setEarlier),
    [dispatch, threadId],
  );
  useEffect(() => {
    if (online) {
      bestEffort(load());
    }
  }, [load, online, loadedAt]);

  const unread = thread?.unreadForProvider ?? 0;
  useEffect(() => {
    if (unread > 0 && online && focused) {
      bestEffort(
        dispatch(requestRecord('threads', readThreadRequest(threadId))),
      );
    }
  }, [dispatch, threadId, unread, online, focused]);

  return {
    thread,
    messages,
    online,
    loadEarlier: earlier === null ? null : () => load(earlier),
  };
}
