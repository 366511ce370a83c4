import {useTranslation} from 'react-i18next';
import Screen from '../../components/common/Screen';
import ActiveEmergency from '../../components/Emergency/ActiveEmergency';
import EmergencyForm from '../../components/Emergency/EmergencyForm';
import type {ScreenProps} from '../../routes/params';
import {useNow} from '../../shared/hooks/useNow';
import {selectEmergencyAt} from '../../shared/redux/bookings';
import {useAppSelector} from '../../shared/redux/hooks';

export default function EmergencyScreen({
  navigation,
}: ScreenProps<'Emergency'>) {
  const {t} = useTranslation();
  const now = useNow();
  const emergency = useAppSelector(state => selectEmergencyAt(state, now));
  return (
    <Screen ground="surface" title={t('emergency.title')}>
      {emergency ? (
        <ActiveEmergency emergency={emergency} />
      ) : (
        <EmergencyForm
          onActivated={() => navigation.replace('AffectedBookings')}
        />
      )}
    </Screen>
  );
}
