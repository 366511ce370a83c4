import {
  SECOND_MS,
  canChangeStatus,
  canMark,
  dateAt,
  formatMoment,
  noShowFrom,
  timeAt,
  type Booking,
} from '@doctor-companion/domain';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useNow} from '../../shared/hooks/useNow';
import {markBooking} from '../../shared/redux/bookings';
import {useAppDispatch} from '../../shared/redux/hooks';
import {space} from '../../styles';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import {useConfirm} from '../common/Confirmation';
import Text from '../common/Text';

interface Props {
  booking: Booking;
  timezone: string;
}

function NoShowAction({booking, timezone}: Props) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const now = useNow(SECOND_MS);
  const allowed = canMark(booking, 'no_show', now);
  const from = noShowFrom(booking);
  const format =
    dateAt(from, timezone) === dateAt(now, timezone) ? timeAt : formatMoment;

  async function mark() {
    const question = {
      title: t('bookingDetail.noShowTitle'),
      message: t('bookingDetail.noShowMessage', {name: booking.patientName}),
      confirm: t('bookingDetail.noShowConfirm'),
      danger: true,
    };
    if (await confirm(question)) {
      dispatch(markBooking(booking.id, 'no_show'));
    }
  }

  return (
    <View style={styles.noShow}>
      <Button
        compact
        danger
        mode="outlined"
        label={t('booking.mark.no_show')}
        disabled={!allowed}
        onPress={mark}
        style={styles.button}
      />
      {!allowed && (
        <Text variant="meta" style={styles.reason}>
          {t('bookingDetail.noShowFrom', {time: format(from, timezone)})}
        </Text>
      )}
    </View>
  );
}

/** The two steps keep their places, so that a double tap cannot take both. */
export default function StatusActions({booking, timezone}: Props) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <>
      {canChangeStatus(booking.status, 'no_show') && (
        <NoShowAction booking={booking} timezone={timezone} />
      )}
      <ButtonRow>
        {(['arrived', 'completed'] as const).map(status => (
          <Button
            key={status}
            label={t(`booking.mark.${status}`)}
            disabled={!canChangeStatus(booking.status, status)}
            onPress={() => dispatch(markBooking(booking.id, status))}
          />
        ))}
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  noShow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
  },
  button: {flexGrow: 1},
  reason: {flexShrink: 1},
});
