import {isUnresolved} from '@doctor-companion/domain';
import {createSelector} from '@reduxjs/toolkit';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import EmptyState from '../../components/common/EmptyState';
import {pageStyles} from '../../components/common/Page';
import Screen from '../../components/common/Screen';
import {usePullToRefresh} from '../../components/common/usePullToRefresh';
import AffectedCard from '../../components/Emergency/AffectedCard';
import {selectBookings} from '../../shared/redux/bookings';
import {useAppSelector} from '../../shared/redux/hooks';

/** The unresolved ones, soonest first; then the rest, latest first. */
const selectAffected = createSelector([selectBookings], bookings => {
  const affected = bookings
    .filter(booking => booking.affectedBy !== null)
    .sort((a, b) => Date.parse(a.startAt) - Date.parse(b.startAt));
  return [
    ...affected.filter(isUnresolved),
    ...affected.filter(booking => !isUnresolved(booking)).reverse(),
  ];
});

export default function AffectedBookingsScreen() {
  const {t} = useTranslation();
  const bookings = useAppSelector(selectAffected);
  return (
    <Screen title={t('resolution.title')}>
      <FlatList
        data={bookings}
        renderItem={({item}) => <AffectedCard booking={item} />}
        ListEmptyComponent={
          <EmptyState
            icon="calendar-check-outline"
            text={t('resolution.empty')}
          />
        }
        refreshControl={usePullToRefresh()}
        contentContainerStyle={pageStyles.content}
      />
    </Screen>
  );
}
