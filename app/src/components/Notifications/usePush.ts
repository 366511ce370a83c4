import {useEffect} from 'react';
import {pushChannel} from '../../services/push';
import {useAppDispatch, useAppSelector} from '../../shared/redux/hooks';
import {registerForPush} from '../../shared/redux/inbox';
import {refresh} from '../../shared/redux/requests';
import {selectOnline} from '../../shared/redux/selectors';
import {useOpenNotification} from './useOpenNotification';

/** Connects the push channel for as long as a doctor is signed in. */
export function usePush() {
  const dispatch = useAppDispatch();
  const online = useAppSelector(selectOnline);
  const open = useOpenNotification();

  useEffect(() => {
    if (online) {
      dispatch(registerForPush());
    }
  }, [dispatch, online]);
  useEffect(() => pushChannel.onMessage(() => dispatch(refresh())), [dispatch]);
  useEffect(() => pushChannel.onOpen(open), [open]);
}
