import {
  dateAt,
  formatDate,
  intervalOf,
  timeAt,
  type Booking,
  type Facility,
} from '@doctor-companion/domain';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {selectZonesDiffer} from '../../shared/redux/bookings';
import {useAppSelector} from '../../shared/redux/hooks';
import DetailRow from '../common/DetailRow';

interface Props extends Pick<Booking, 'startAt' | 'endAt' | 'visitType'> {
  facility: Facility;
}

function VisitFacts({startAt, endAt, visitType, facility}: Props) {
  const {t} = useTranslation();
  const zonesDiffer = useAppSelector(selectZonesDiffer);
  const {start, end} = intervalOf({startAt, endAt});
  const {timezone} = facility;
  return (
    <>
      <DetailRow
        label={t('bookingDetail.date')}
        value={formatDate(dateAt(start, timezone), 'long')}
      />
      <DetailRow
        label={t('bookingDetail.time')}
        value={`${timeAt(start, timezone)}–${timeAt(end, timezone)}`}
      />
      {zonesDiffer && (
        <DetailRow label={t('bookingDetail.zone')} value={timezone} />
      )}
      <DetailRow label={t('bookingDetail.facility')} value={facility.name} />
      <DetailRow
        label={t('bookingDetail.visitType')}
        value={t(`booking.visitType.${visitType}`)}
      />
    </>
  );
}

export default memo(VisitFacts);
