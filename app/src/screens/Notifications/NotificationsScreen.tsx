import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import LoadMore from '../../components/common/LoadMore';
import Notice from '../../components/common/Notice';
import {pageStyles} from '../../components/common/Page';
import Screen from '../../components/common/Screen';
import {usePullToRefresh} from '../../components/common/usePullToRefresh';
import NotificationCard from '../../components/Notifications/NotificationCard';
import {useAppDispatch, useAppSelector} from '../../shared/redux/hooks';
import {
  loadOlderNotifications,
  selectNotifications,
} from '../../shared/redux/inbox';
import {pushBannerDismissed} from '../../shared/redux/status';

export default function NotificationsScreen() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const notifications = useAppSelector(selectNotifications);
  const hasOlder = useAppSelector(({cache}) => cache.inboxCursor !== null);
  const showBanner = useAppSelector(
    ({status}) => status.pushDenied && !status.pushBannerDismissed,
  );

  const banner = (
    <Notice
      kind="warning"
      icon="bell-off-outline"
      text={t('notifications.denied')}>
      <Button
        compact
        mode="outlined"
        label={t('common.dismiss')}
        onPress={() => dispatch(pushBannerDismissed())}
      />
    </Notice>
  );
  const older = (
    <LoadMore
      label={t('notifications.older')}
      load={() => dispatch(loadOlderNotifications())}
    />
  );

  return (
    <Screen root title={t('tabs.Notifications')}>
      <FlatList
        data={notifications}
        renderItem={({item}) => <NotificationCard notification={item} />}
        ListHeaderComponent={showBanner ? banner : null}
        ListFooterComponent={hasOlder ? older : null}
        ListEmptyComponent={
          <EmptyState icon="bell-outline" text={t('notifications.empty')} />
        }
        refreshControl={usePullToRefresh()}
        contentContainerStyle={pageStyles.content}
      />
    </Screen>
  );
}
