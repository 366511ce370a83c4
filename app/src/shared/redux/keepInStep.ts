import {SECOND_MS} from '@doctor-companion/domain';
import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import {now} from '../../services/clock';
import {followLiveFeed} from '../../services/liveFeed';
import {API_URL} from '../../services/settings';
import {synced} from './status';
import type {ProviderStore} from './store';
import {isDueForReload} from './sync';

const TICK_MS = 5 * SECOND_MS;
const POLL_MS = 8 * SECOND_MS;
/** Longer than the feed's heartbeat, so this much silence means a dead socket. */
const FEED_SILENCE_MS = 35 * SECOND_MS;

// NetInfo is only a hint, and by default it would ask Google.
NetInfo.configure({
  reachabilityUrl: `${API_URL}/health`,
  reachabilityMethod: 'GET',
  reachabilityTest: async reply => reply.status === 200,
});

/**
 * Turns every sign that something may have changed (the live feed, a poll, a
 * reconnect, the foreground) into a catch-up and a try at the queue.
 */
export function keepInStep({
  store,
  client,
  catchUp,
  sendQueue,
  flush,
}: ProviderStore): () => void {
  let heardAt = 0;
  let askedAt = 0;

  function exchange() {
    askedAt = Date.now();
    catchUp();
    sendQueue();
  }

  const isBehind = () => {
    const {status, cache} = store.getState();
    return !status.online || status.syncFailed || isDueForReload(cache);
  };

  const follow = () =>
    followLiveFeed(API_URL, {
      accessToken: () => client.accessToken,
      onRevision(revision) {
        heardAt = Date.now();
        if (isBehind() || revision !== store.getState().cache.revision) {
          exchange();
        } else {
          store.dispatch(synced(now()));
        }
      },
      onLost() {
        heardAt = 0;
        exchange();
      },
    });
  let unfollow = follow();

  function reconnect() {
    unfollow();
    heardAt = 0;
    unfollow = follow();
    exchange();
  }

  const ticker = setInterval(() => {
    if (AppState.currentState === 'background') {
      sendQueue();
    } else if (heardAt > 0 && Date.now() - heardAt > FEED_SILENCE_MS) {
      reconnect();
    } else if (
      isBehind() ||
      (heardAt === 0 && Date.now() - askedAt > POLL_MS)
    ) {
      exchange();
    } else {
      sendQueue();
    }
  }, TICK_MS);

  let wasConnected: boolean | null = null;
  const unwatchNetwork = NetInfo.addEventListener(({isConnected}) => {
    if (wasConnected !== null && isConnected !== wasConnected) {
      reconnect();
    }
    wasConnected = isConnected;
  });
  const foreground = AppState.addEventListener('change', state =>
    state === 'active' ? reconnect() : flush(),
  );

  exchange();
  return () => {
    clearInterval(ticker);
    unfollow();
    unwatchNetwork();
    foreground?.remove();
  };
}
