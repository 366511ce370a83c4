import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  changedElsewhere,
  selectBookingActions,
} from '../../shared/redux/bookings';
import {useAppSelector} from '../../shared/redux/hooks';
import {colors, space, tones} from '../../styles';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';
import Text from '../common/Text';

/**
 * Says that the server's copy won: it changed since the screen opened, or a
 * change of the doctor's met a newer one. Dismissing it starts afresh.
 */
export default function UpdatedBanner({bookingId}: {bookingId: string}) {
  const {t} = useTranslation();
  const booking = useAppSelector(
    state => state.cache.bookings.entities[bookingId],
  );
  const conflictId = useAppSelector(
    state =>
      selectBookingActions(state, bookingId).find(
        ({setAside}) => setAside?.cause === 'conflict',
      )?.id,
  );
  const [seen, setSeen] = useState<{
    booking: typeof booking;
    conflictId?: string;
  }>({booking});
  const changed = useAppSelector(
    state =>
      booking && seen.booking && changedElsewhere(state, seen.booking, booking),
  );
  if (!changed && (!conflictId || conflictId === seen.conflictId)) {
    return null;
  }

  return (
    <View style={styles.banner}>
      <Icon name="update" color={tones.underWay.text} />
      <Text role="alert" aria-live="polite" style={styles.text}>
        {t('bookingDetail.updated')}
      </Text>
      <IconButton
        icon="close"
        label={t('common.dismiss')}
        onPress={() => setSeen({booking, conflictId})}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingStart: space.lg,
    paddingEnd: space.xs,
    backgroundColor: colors.noticeFill,
  },
  text: {flex: 1},
});
