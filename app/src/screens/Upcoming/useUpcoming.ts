import {UPCOMING, bookingsOnDays, groupByDate} from '@doctor-companion/domain';
import {useMemo, useState} from 'react';
import type {Filters} from '../../components/Bookings/UpcomingFilters';
import {useBookingsInView} from '../../components/Bookings/useBookingsInView';
import {useAppSelector} from '../../shared/redux/hooks';
import {selectFacilities} from '../../shared/redux/selectors';

export const NO_FILTERS: Filters = {status: null, facilityId: null};

export function useUpcoming(now: number) {
  const [chosen, setFilters] = useState(NO_FILTERS);
  const facilities = useAppSelector(selectFacilities);
  const all = useBookingsInView();
  const {status} = chosen;
  // The chosen facility may since have withdrawn.
  const facilityId =
    facilities.find(({id}) => id === chosen.facilityId)?.id ?? null;

  const sections = useMemo(() => {
    const matching = bookingsOnDays(all, facilities, UPCOMING, now).filter(
      booking =>
        (!status || booking.status === status) &&
        (!facilityId || booking.facilityId === facilityId),
    );
    return groupByDate(matching, facilities).map(({date, bookings}) => ({
      key: date,
      data: bookings,
    }));
  }, [all, facilities, now, status, facilityId]);

  return {sections, filters: {status, facilityId}, setFilters};
}
