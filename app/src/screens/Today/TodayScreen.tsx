import {
  TODAY,
  bookingsOnDays,
  dateAt,
  isUrgent,
} from '@doctor-companion/domain';
import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import AffectedLink from '../../components/Bookings/AffectedLink';
import BookingRow from '../../components/Bookings/BookingRow';
import DayCounters from '../../components/Bookings/DayCounters';
import EmergencyBanner from '../../components/Bookings/EmergencyBanner';
import {useBookingsInView} from '../../components/Bookings/useBookingsInView';
import EmptyState from '../../components/common/EmptyState';
import IconButton from '../../components/common/IconButton';
import Screen from '../../components/common/Screen';
import {usePullToRefresh} from '../../components/common/usePullToRefresh';
import {useNow} from '../../shared/hooks/useNow';
import {useAppSelector} from '../../shared/redux/hooks';
import {selectFacilities, selectHomeZone} from '../../shared/redux/selectors';
import {space} from '../../styles';

function TodayList() {
  const {t} = useTranslation();
  const now = useNow();
  const zone = useAppSelector(selectHomeZone);
  const facilities = useAppSelector(selectFacilities);
  const all = useBookingsInView();
  const bookings = useMemo(
    () => bookingsOnDays(all, facilities, TODAY, now),
    [all, facilities, now],
  );

  return (
    <FlatList
      data={bookings}
      renderItem={({item}) => (
        <BookingRow booking={item} urgent={isUrgent(item, now)} />
      )}
      ListHeaderComponent={
        <>
          <DayCounters date={dateAt(now, zone)} bookings={bookings} />
          <EmergencyBanner now={now} />
          <AffectedLink />
        </>
      }
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={
        <EmptyState icon="calendar-check-outline" text={t('today.empty')} />
      }
      refreshControl={usePullToRefresh()}
      contentContainerStyle={styles.content}
      tabIndex={0}
    />
  );
}

export default function TodayScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      root
      needs="today"
      title={t('tabs.Today')}
      actions={
        <IconButton
          icon="message-outline"
          label={t('today.messages')}
          onPress={() => navigation.navigate('Messages')}
        />
      }>
      <TodayList />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, padding: space.lg},
  header: {gap: space.sm},
});
