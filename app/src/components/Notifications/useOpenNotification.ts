import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {readNotificationRequest} from '../../services/api/notifications';
import type {PushEvent} from '../../services/push/PushChannel';
import {useAppDispatch} from '../../shared/redux/hooks';
import {requestRecord} from '../../shared/redux/requests';
import {bestEffort} from '../../utils/bestEffort';

/** Opens what a notification is about, and marks it read. Offline, it stays unread. */
export function useOpenNotification() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  return useCallback(
    ({id, refType, refId, read}: PushEvent & {read?: boolean}) => {
      if (!read) {
        bestEffort(
          dispatch(requestRecord('notifications', readNotificationRequest(id))),
        );
      }
      switch (refType) {
        case 'booking':
          return navigation.navigate('BookingDetail', {bookingId: refId});
        case 'period':
          return navigation.navigate('Period', {periodId: refId});
        case 'thread':
          return navigation.navigate('Thread', {threadId: refId});
        case 'feedback':
          return navigation.navigate('Feedback');
      }
    },
    [dispatch, navigation],
  );
}
