import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {selectUnresolvedCount} from '../../shared/redux/bookings';
import {useAppSelector} from '../../shared/redux/hooks';
import MenuRow from '../common/MenuRow';

/** Stays while any booking is unresolved, even after the emergency has ended. */
export default function AffectedLink() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const count = useAppSelector(selectUnresolvedCount);
  return count === 0 ? null : (
    <MenuRow
      icon="calendar-alert"
      label={t('resolution.title')}
      alert={t('resolution.unresolved', {count})}
      onPress={() => navigation.navigate('AffectedBookings')}
    />
  );
}
