import {isUrgent} from '@doctor-companion/domain';
import {useTranslation} from 'react-i18next';
import {SectionList, StyleSheet} from 'react-native';
import BookingRow from '../../components/Bookings/BookingRow';
import DateHeading from '../../components/Bookings/DateHeading';
import UpcomingFilters from '../../components/Bookings/UpcomingFilters';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import Screen from '../../components/common/Screen';
import {usePullToRefresh} from '../../components/common/usePullToRefresh';
import {useNow} from '../../shared/hooks/useNow';
import {space} from '../../styles';
import {NO_FILTERS, useUpcoming} from './useUpcoming';

/** The screen in view, and two more on each side of it. */
const SCREENS_RENDERED = 5;

function UpcomingList() {
  const {t} = useTranslation();
  const now = useNow();
  const {sections, filters, setFilters} = useUpcoming(now);

  return (
    <SectionList
      sections={sections}
      renderSectionHeader={({section}) => (
        <DateHeading date={section.key} count={section.data.length} />
      )}
      renderItem={({item}) => (
        <BookingRow booking={item} urgent={isUrgent(item, now)} />
      )}
      ListHeaderComponent={
        <UpcomingFilters filters={filters} onChange={setFilters} />
      }
      ListEmptyComponent={
        <EmptyState icon="calendar-month-outline" text={t('upcoming.empty')}>
          {(filters.status || filters.facilityId) && (
            <Button
              mode="outlined"
              label={t('upcoming.clearFilters')}
              onPress={() => setFilters(NO_FILTERS)}
            />
          )}
        </EmptyState>
      }
      stickySectionHeadersEnabled
      windowSize={SCREENS_RENDERED}
      refreshControl={usePullToRefresh()}
      contentContainerStyle={styles.content}
    />
  );
}

export default function UpcomingScreen() {
  const {t} = useTranslation();
  return (
    <Screen root title={t('tabs.Upcoming')}>
      <UpcomingList />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, padding: space.lg},
});
