import {formatMoment, type BookingEvent} from '@doctor-companion/domain';
import {useTranslation} from 'react-i18next';
import type {BookingAction} from '../../shared/redux/bookings';
import DetailRow from '../common/DetailRow';
import IconLine from '../common/IconLine';
import SectionStrip from '../common/SectionStrip';

interface Props {
  history: BookingEvent[];
  waiting: BookingAction[];
  timezone: string;
}

export default function StatusHistory({history, waiting, timezone}: Props) {
  const {t} = useTranslation();
  const unrecorded = waiting
    .filter(action => action.kind === 'bookingStatus')
    .filter(({id}) => !history.some(({clientId}) => clientId === id));
  return (
    <>
      <SectionStrip title={t('bookingDetail.history')} />
      {history.map(({to, at, by}) => (
        <DetailRow key={to} label={t(`booking.status.${to}`)}>
          <IconLine
            icon="clock-outline"
            text={`${formatMoment(Date.parse(at), timezone)} · ${by}`}
          />
        </DetailRow>
      ))}
      {unrecorded.map(({id, status}) => (
        <DetailRow key={id} label={t(`booking.status.${status}`)}>
          <IconLine icon="cloud-upload-outline" text={t('booking.waiting')} />
        </DetailRow>
      ))}
    </>
  );
}
