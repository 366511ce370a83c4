import {formatMoment} from '@doctor-companion/domain';
import {useAppSelector} from '../redux/hooks';
import {selectFacility} from '../redux/selectors';

/** A facility's name, and an instant as its clocks show it. */
export function useFacilityTime(facilityId: string, instant: string) {
  const facility = useAppSelector(state => selectFacility(state, facilityId));
  return {
    facilityName: facility?.name ?? '',
    time: formatMoment(Date.parse(instant), facility?.timezone ?? 'UTC'),
  };
}
