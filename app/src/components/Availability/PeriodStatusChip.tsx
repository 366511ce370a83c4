import type {PeriodStatus} from '@doctor-companion/domain';
import {useTranslation} from 'react-i18next';
import type {Tone} from '../../styles';
import StatusChip from '../common/StatusChip';

export const PERIOD_TONES: Record<PeriodStatus, Tone> = {
  draft: 'neutral',
  pending: 'underWay',
  approved: 'good',
  rejected: 'bad',
  withdrawn: 'neutral',
};

export default function PeriodStatusChip({status}: {status: PeriodStatus}) {
  const {t} = useTranslation();
  return (
    <StatusChip
      label={t(`period.status.${status}`)}
      tone={PERIOD_TONES[status]}
    />
  );
}
