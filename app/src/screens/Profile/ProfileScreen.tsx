import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSignOut} from '../../components/Account/useSignOut';
import AffectedLink from '../../components/Bookings/AffectedLink';
import Button from '../../components/common/Button';
import MenuRow from '../../components/common/MenuRow';
import Page from '../../components/common/Page';
import Screen from '../../components/common/Screen';
import {usePullToRefresh} from '../../components/common/usePullToRefresh';
import ProviderCard from '../../components/Profile/ProviderCard';
import {useAppSelector} from '../../shared/redux/hooks';
import {selectQueue} from '../../shared/redux/queue/selectors';

export default function ProfileScreen() {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const signOut = useSignOut();
  const profile = useAppSelector(({cache}) => cache.profile);
  const unsent = useAppSelector(state => selectQueue(state).length);
  const unread = useAppSelector(({cache}) =>
    Object.values(cache.threads.entities).reduce(
      (sum, thread) => sum + thread.unreadForProvider,
      0,
    ),
  );

  return (
    <Screen
      root
      needs="today"
      title={t('tabs.Profile')}
      // In the header, so that it works even when nothing else will load.
      actions={
        <Button
          compact
          danger
          mode="outlined"
          icon="logout"
          label={t('signOut.label')}
          onPress={signOut}
        />
      }>
      <Page refreshControl={usePullToRefresh()}>
        {profile && <ProviderCard {...profile} />}
        <MenuRow
          icon="message-outline"
          label={t('profile.messages')}
          alert={unread > 0 && t('profile.unread', {count: unread})}
          onPress={() => navigate('Messages')}
        />
        <MenuRow
          icon="comment-alert-outline"
          label={t('profile.feedback')}
          onPress={() => navigate('Feedback')}
        />
        <MenuRow
          icon="alarm-light-outline"
          label={t('profile.emergency')}
          onPress={() => navigate('Emergency')}
        />
        <AffectedLink />
        {unsent > 0 && (
          <MenuRow
            icon="cloud-upload-outline"
            label={t('unsent.title')}
            alert={t('profile.unsent', {count: unsent})}
            onPress={() => navigate('UnsentChanges')}
          />
        )}
        <MenuRow
          icon="lock-outline"
          label={t('password.change.title')}
          onPress={() => navigate('ChangePassword')}
        />
        <MenuRow
          icon="cellphone-link"
          label={t('devices.title')}
          onPress={() => navigate('Devices')}
        />
      </Page>
    </Screen>
  );
}
