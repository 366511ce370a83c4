import {isUnresolved, timeAt, type Booking} from '@doctor-companion/domain';
import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {selectZonesDiffer} from '../../shared/redux/bookings';
import {useAppSelector} from '../../shared/redux/hooks';
import {selectFacilities} from '../../shared/redux/selectors';
import {colors, radius, space, tones, type} from '../../styles';
import Card from '../common/Card';
import IconLine from '../common/IconLine';
import Text from '../common/Text';
import BookingStatusChip from './BookingStatusChip';
import {VISIT_ICONS} from './looks';

interface Props {
  booking: Booking;
  urgent: boolean;
}

function BookingRow({booking, urgent}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const facilities = useAppSelector(selectFacilities);
  const zonesDiffer = useAppSelector(selectZonesDiffer);
  const {name, timezone = 'UTC'} =
    facilities.find(({id}) => id === booking.facilityId) ?? {};

  const time = timeAt(Date.parse(booking.startAt), timezone);
  const visitType = t(`booking.visitType.${booking.visitType}`);
  const place = zonesDiffer
    ? `${name} · ${timezone}`
    : facilities.length > 1 && name;
  const flag =
    isUnresolved(booking) && t(urgent ? 'booking.urgent' : 'booking.affected');
  const status = t(`booking.status.${booking.status}`);

  return (
    <Card
      style={styles.card}
      label={[time, booking.patientName, visitType, place, flag, status]
        .filter(Boolean)
        .join(', ')}
      onPress={() =>
        navigation.navigate('BookingDetail', {bookingId: booking.id})
      }>
      <View style={[styles.time, urgent && styles.urgent]}>
        <Text variant="value" color={colors.onPrimary}>
          {time}
        </Text>
      </View>
      <View style={styles.who}>
        <Text variant="value">{booking.patientName}</Text>
        <IconLine icon={VISIT_ICONS[booking.visitType]} text={visitType} />
        {place ? <IconLine icon="map-marker-outline" text={place} /> : null}
        {flag ? (
          <IconLine
            icon="alert-outline"
            text={flag}
            color={urgent ? colors.danger : tones.underWay.text}
          />
        ) : null}
      </View>
      <BookingStatusChip status={booking.status} />
    </Card>
  );
}

export default memo(BookingRow);

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    padding: space.md,
    marginTop: space.sm,
  },
  time: {
    padding: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.primary,
  },
  urgent: {backgroundColor: colors.danger},
  who: {flexGrow: 1, flexShrink: 1, flexBasis: 6 * type.value.fontSize},
});
