import type {Page, RecordKind, RecordOf} from '@doctor-companion/domain';
import {refusalOf} from '../../services/http/failure';
import type {ApiRequest} from '../../services/http/transport';
import {recordsReceived} from './cache';
import type {AppThunk} from './store';

/** Catches up with the server now. Resolves to whether that succeeded. */
export const refresh =
  (): AppThunk<Promise<boolean>> =>
  (_dispatch, _getState, {catchUp}) =>
    catchUp();

/** A request whose reply is not for the cache. Rejects with a `RequestFailure`. */
export const ask =
  <Reply>(request: ApiRequest<Reply>): AppThunk<Promise<Reply>> =>
  (_dispatch, _getState, {client}) =>
    client.send(request);

/**
 * Reads or writes one record, and caches the reply. On a 409 or a 404 the
 * server wins: the cache has caught up by the time that this rejects.
 */
export const requestRecord =
  <Kind extends RecordKind>(
    kind: Kind,
    request: ApiRequest<RecordOf<Kind>>,
  ): AppThunk<Promise<RecordOf<Kind>>> =>
  async (dispatch, _getState, {client, catchUp}) => {
    const {reply, replayed} = await client
      .exchange(request)
      .catch(async error => {
        if ([404, 409].includes(refusalOf(error)?.status ?? 0)) {
          await catchUp();
        }
        throw error;
      });
    if (replayed) {
      await catchUp();
      return reply;
    }
    dispatch(recordsReceived({[kind]: [reply]}));
    if (request.method !== 'GET') {
      // A write can change other records too.
      catchUp();
    }
    return reply;
  };

/** Reads every page of a list into the cache. */
export const requestList =
  <Kind extends RecordKind>(
    kind: Kind,
    request: ApiRequest<Page<RecordOf<Kind>>>,
  ): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {client}) => {
    dispatch(recordsReceived({[kind]: await client.sendForAll(request)}));
  };
