import {
  bookingStatusSchema,
  type BookingStatus,
} from '@doctor-companion/domain';
import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../shared/redux/hooks';
import {selectFacilities} from '../../shared/redux/selectors';
import BandCard from '../common/BandCard';
import Choices from '../common/Choices';

/** Null lets everything through. */
export interface Filters {
  status: BookingStatus | null;
  facilityId: string | null;
}

interface Props {
  filters: Filters;
  onChange(filters: Filters): void;
}

export default function UpcomingFilters({filters, onChange}: Props) {
  const {t} = useTranslation();
  const facilities = useAppSelector(selectFacilities);
  return (
    <BandCard>
      <Choices
        label={t('upcoming.status')}
        options={[
          {value: null, label: t('upcoming.anyStatus')},
          ...bookingStatusSchema.options.map(value => ({
            value,
            label: t(`booking.status.${value}`),
          })),
        ]}
        value={filters.status}
        onChange={status => onChange({...filters, status})}
      />
      <Choices
        label={t('upcoming.facility')}
        options={[
          {value: null, label: t('upcoming.anyFacility')},
          ...facilities.map(({id, name}) => ({value: id, label: name})),
        ]}
        value={filters.facilityId}
        onChange={facilityId => onChange({...filters, facilityId})}
      />
    </BandCard>
  );
}
