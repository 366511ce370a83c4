import {
  dateAt,
  formatDate,
  intervalOf,
  timeAt,
  type Booking,
  type Facility,
} from '@doctor-companion/domain';
import {useTranslation} from 'react-i18next';
import {selectZonesDiffer} from '../../shared/redux/bookings';
import {useAppSelector} from '../../shared/redux/hooks';
import DetailRow from '../common/DetailRow';
import SectionStrip from '../common/SectionStrip';
import BookingStatusChip from './BookingStatusChip';

interface Props {
  booking: Booking;
  facility: Facility;
}

export default function VisitFacts({booking, facility}: Props) {
  const {t} = useTranslation();
  const zonesDiffer = useAppSelector(selectZonesDiffer);
  const {start, end} = intervalOf(booking);
  const {timezone} = facility;
  return (
    <>
      <SectionStrip title={t('bookingDetail.visit')} />
      <DetailRow label={t('bookingDetail.status')}>
        <BookingStatusChip status={booking.status} />
      </DetailRow>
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
        value={t(`booking.visitType.${booking.visitType}`)}
      />
    </>
  );
}
