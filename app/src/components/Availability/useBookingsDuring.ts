import {spanOf, type Booking, type Schedule} from '@doctor-companion/domain';
import {useEffect, useMemo, useState} from 'react';
import {bookingsRequest} from '../../services/api/bookings';
import {useAppDispatch, useAppSelector} from '../../shared/redux/hooks';
import {requestList} from '../../shared/redux/requests';
import {selectOnline} from '../../shared/redux/selectors';

/** Loads a period's bookings, which may lie beyond those that the cache keeps. */
export function useBookingsDuring(schedule: Schedule) {
  const dispatch = useAppDispatch();
  const entities = useAppSelector(({cache}) => cache.bookings.entities);
  const loadedAt = useAppSelector(({cache}) => cache.loadedAt);
  const online = useAppSelector(selectOnline);
  const [state, setState] = useState<'loading' | 'loaded' | 'failed'>(
    'loading',
  );
  const {start, end} = spanOf(schedule);

  useEffect(() => {
    dispatch(
      requestList(
        'bookings',
        bookingsRequest({start, end: Math.max(start + 1, end)}),
      ),
    ).then(
      () => setState('loaded'),
      () => setState('failed'),
    );
  }, [dispatch, start, end, loadedAt, online]);

  const bookings: Booking[] = useMemo(
    () =>
      Object.values(entities).sort((a, b) => (a.startAt < b.startAt ? -1 : 1)),
    [entities],
  );
  return {bookings, state};
}
