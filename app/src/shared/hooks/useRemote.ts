import {useEffect, useState} from 'react';
import type {ApiRequest} from '../../services/http/transport';
import {failureText} from '../../utils/errors';
import {useAppDispatch, useAppSelector} from '../redux/hooks';
import {ask} from '../redux/requests';
import {selectOnline} from '../redux/selectors';

interface Outcome<Reply> {
  request?: ApiRequest<Reply>;
  data?: Reply;
  failure?: string;
}

/**
 * A reply that is not cached, such as a preview. It is asked for again when
 * `request` (memoize it) or the cache changes, and on a reconnect.
 */
export function useRemote<Reply>(request: ApiRequest<Reply> | null) {
  const dispatch = useAppDispatch();
  const revision = useAppSelector(state => state.cache.revision);
  const online = useAppSelector(selectOnline);
  const [outcome, setOutcome] = useState<Outcome<Reply>>({});
  const [tries, setTries] = useState(0);

  useEffect(() => {
    let wanted = true;
    if (request) {
      dispatch(ask(request)).then(
        data => wanted && setOutcome({request, data}),
        error => wanted && setOutcome({request, failure: failureText(error)}),
      );
    }
    return () => {
      wanted = false;
    };
  }, [dispatch, request, revision, online, tries]);

  const {data, failure}: Outcome<Reply> =
    outcome.request === request ? outcome : {};
  return {data, failure, reload: () => setTries(count => count + 1)};
}
