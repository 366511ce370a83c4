import {formatDate, isExpected, type Booking} from '@doctor-companion/domain';
import {useTranslation} from 'react-i18next';
import {colors} from '../../styles';
import BandCard from '../common/BandCard';
import Counters from '../common/Counters';
import Text from '../common/Text';
import {STATUS_TONES} from './looks';

const COUNTED = ['arrived', 'completed', 'no_show', 'cancelled'] as const;

interface Props {
  date: string;
  bookings: Booking[];
}

/** How the day stands. No-shows get a column once there is one. */
export default function DayCounters({date, bookings}: Props) {
  const {t} = useTranslation();
  const expected = {
    label: t('today.expected'),
    count: bookings.filter(isExpected).length,
    tone: STATUS_TONES.booked,
  };
  const others = COUNTED.map(status => ({
    status,
    label: t(`booking.status.${status}`),
    count: bookings.filter(booking => booking.status === status).length,
    tone: STATUS_TONES[status],
  })).filter(({status, count}) => status !== 'no_show' || count > 0);

  return (
    <BandCard>
      <Text variant="button" color={colors.textStrong} centered>
        {formatDate(date, 'long')}
      </Text>
      <Counters counters={[expected, ...others]} />
    </BandCard>
  );
}
