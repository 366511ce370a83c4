import {useIsFocused} from '@react-navigation/native';
import {selectBookings} from '../../shared/redux/bookings';
import {useAppSelector} from '../../shared/redux/hooks';

/** For a long list. It stands still under other screens, so that it cannot slow their taps. */
export function useBookingsInView() {
  const inView = useIsFocused();
  return useAppSelector(selectBookings, (a, b) => a === b || !inView);
}
