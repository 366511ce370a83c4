import {formatMoment} from '@doctor-companion/domain';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  selectEmergencyAt,
  selectZonesDiffer,
} from '../../shared/redux/bookings';
import {useAppSelector} from '../../shared/redux/hooks';
import {selectHomeZone} from '../../shared/redux/selectors';
import Button from '../common/Button';
import Notice from '../common/Notice';

export default function EmergencyBanner({now}: {now: number}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const emergency = useAppSelector(state => selectEmergencyAt(state, now));
  const zone = useAppSelector(selectHomeZone);
  const zonesDiffer = useAppSelector(selectZonesDiffer);
  if (!emergency) {
    return null;
  }
  const start = formatMoment(Date.parse(emergency.startAt), zone);
  const end = formatMoment(Date.parse(emergency.endAt), zone);

  return (
    <Notice
      kind="error"
      text={t('today.emergency', {
        start,
        end: zonesDiffer ? `${end} (${zone})` : end,
      })}>
      <Button
        compact
        danger
        mode="outlined"
        label={t('today.manageEmergency')}
        onPress={() => navigation.navigate('Emergency')}
      />
    </Notice>
  );
}
