import type {BookingStatus} from '@doctor-companion/domain';
import {useTranslation} from 'react-i18next';
import StatusChip from '../common/StatusChip';
import {STATUS_TONES} from './looks';

export default function BookingStatusChip({status}: {status: BookingStatus}) {
  const {t} = useTranslation();
  return (
    <StatusChip
      label={t(`booking.status.${status}`)}
      tone={STATUS_TONES[status]}
    />
  );
}
