import {DAY_MS, HOUR_MS} from '@doctor-companion/domain';
import {
  affectedBookingsRequest,
  bookingsRequest,
} from '../../services/api/bookings';
import {feedbackRequest} from '../../services/api/feedback';
import {messagesRequest, threadsRequest} from '../../services/api/messages';
import {inboxRequest} from '../../services/api/notifications';
import {periodsRequest} from '../../services/api/periods';
import {changesRequest, profileRequest} from '../../services/api/sync';
import {unavailabilityRequest} from '../../services/api/unavailability';
import {now} from '../../services/clock';
import type {ApiClient} from '../../services/http/ApiClient';
import {RequestFailure} from '../../services/http/failure';
import {caughtUp, loadedAfresh, todayLoaded} from './cache';
import {syncFailed, synced} from './status';
import type {AppThunk} from './store';

/** Reaches both ends of today in any zone, on a 25-hour day too. */
const TODAY_REACH_MS = 25 * HOUR_MS;
/** A fresh load drops past bookings, and brings the days that have come into view. */
const RELOAD_AFTER_MS = 3 * DAY_MS;
/** Upcoming's 60 days, today, and a spare one, still whole when the next load is due. */
const LOOK_AHEAD_MS = 62 * DAY_MS + RELOAD_AFTER_MS;
const THREADS_WITH_MESSAGES = 20;

async function loadConversations(client: ApiClient) {
  const threads = await client.sendForAll(threadsRequest());
  const pages = await Promise.all(
    threads
      .slice(0, THREADS_WITH_MESSAGES)
      .map(({id}) => client.send(messagesRequest(id))),
  );
  return {threads, messages: pages.flatMap(page => page.items)};
}

const loadAfresh =
  (revision: number): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {client}) => {
    const loadedAt = now();
    const today = {
      start: loadedAt - TODAY_REACH_MS,
      end: loadedAt + TODAY_REACH_MS,
    };
    const [profile, near] = await Promise.all([
      client.send(profileRequest()),
      client.sendForAll(bookingsRequest(today)),
    ]);
    dispatch(todayLoaded({profile, bookings: near}));

    const [
      later,
      affected,
      periods,
      unavailability,
      inbox,
      conversations,
      feedback,
    ] = await Promise.all([
      client.sendForAll(
        bookingsRequest({start: today.end, end: loadedAt + LOOK_AHEAD_MS}),
      ),
      client.sendForAll(affectedBookingsRequest()),
      client.sendForAll(periodsRequest()),
      client.sendForAll(unavailabilityRequest()),
      client.send(inboxRequest()),
      loadConversations(client),
      client.sendForAll(feedbackRequest()),
    ]);
    dispatch(
      loadedAfresh({
        revision,
        loadedAt,
        unreadCount: inbox.unreadCount,
        inboxCursor: inbox.nextCursor,
        records: {
          bookings: [...near, ...later, ...affected],
          notifications: inbox.items,
          periods,
          unavailability,
          feedback,
          ...conversations,
        },
      }),
    );
  };

export function isDueForReload({loadedAt}: {loadedAt: number}): boolean {
  return Math.abs(now() - loadedAt) > RELOAD_AFTER_MS;
}

/**
 * The one way in which the cache follows the server. Resolves to whether it
 * succeeded. Start it through the store's `catchUp`, which runs one at a time.
 */
export const syncCache =
  (): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, {client}) => {
    try {
      const {cache} = getState();
      let changes = await client.send(
        changesRequest(isDueForReload(cache) ? null : cache.revision),
      );
      while (changes.reload) {
        await dispatch(loadAfresh(changes.revision));
        changes = await client.send(changesRequest(changes.revision));
      }
      dispatch(caughtUp(changes));
      dispatch(synced(now()));
      return true;
    } catch (error) {
      dispatch(syncFailed());
      if (error instanceof RequestFailure) {
        return false;
      }
      throw error;
    }
  };
