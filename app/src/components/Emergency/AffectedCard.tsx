import {formatMoment, type Booking} from '@doctor-companion/domain';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {selectZonesDiffer} from '../../shared/redux/bookings';
import {useAppSelector} from '../../shared/redux/hooks';
import {selectFacility} from '../../shared/redux/selectors';
import {colors} from '../../styles';
import Card from '../common/Card';
import Icon from '../common/Icon';
import IconLine from '../common/IconLine';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import ResolutionPanel from './ResolutionPanel';

export default function AffectedCard({booking}: {booking: Booking}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const facility = useAppSelector(state =>
    selectFacility(state, booking.facilityId),
  );
  const zonesDiffer = useAppSelector(selectZonesDiffer);
  if (!facility) {
    return null;
  }
  const {name, timezone} = facility;
  const when = formatMoment(Date.parse(booking.startAt), timezone);

  return (
    <Card>
      <Touchable
        aria-label={`${t('resolution.open', {name: booking.patientName})}, ${when}, ${name}`}
        onPress={() =>
          navigation.navigate('BookingDetail', {bookingId: booking.id})
        }
        style={styles.head}>
        <View style={styles.visit}>
          <Text variant="title">{booking.patientName}</Text>
          <IconLine icon="clock-outline" text={when} />
          <IconLine
            icon="map-marker-outline"
            text={zonesDiffer ? `${name} · ${timezone}` : name}
          />
        </View>
        <Icon name="chevron-right" color={colors.textMuted} />
      </Touchable>
      <ResolutionPanel booking={booking} timezone={timezone} />
    </Card>
  );
}

const styles = StyleSheet.create({
  head: {flexDirection: 'row', alignItems: 'center'},
  visit: {flex: 1},
});
