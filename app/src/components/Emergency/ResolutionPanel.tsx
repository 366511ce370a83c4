import {
  awaitsDecision,
  formatMoment,
  isUnresolved,
  isUrgent,
  type Booking,
} from '@doctor-companion/domain';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {resolveRequest} from '../../services/api/bookings';
import {useNow} from '../../shared/hooks/useNow';
import {useTask} from '../../shared/hooks/useTask';
import {useAppDispatch, useAppSelector} from '../../shared/redux/hooks';
import {requestRecord} from '../../shared/redux/requests';
import {selectOnline} from '../../shared/redux/selectors';
import {space, type Tone} from '../../styles';
import BookingStatusChip from '../Bookings/BookingStatusChip';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import {useConfirm} from '../common/Confirmation';
import ConnectionNotice from '../common/ConnectionNotice';
import Notice from '../common/Notice';
import StatusChip from '../common/StatusChip';
import Text from '../common/Text';

const TONES: Record<Booking['resolution'], Tone> = {
  none: 'neutral',
  reschedule_proposed: 'underWay',
  cancel_requested: 'underWay',
  resolved_rescheduled: 'good',
  resolved_cancelled: 'done',
};

function ResolutionActions({booking}: {booking: Booking}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const online = useAppSelector(selectOnline);
  const cancelling = useTask();

  async function requestCancellation() {
    const question = {
      title: t('resolution.cancelTitle'),
      message: t('resolution.cancelMessage', {name: booking.patientName}),
      confirm: t('resolution.cancelConfirm'),
      cancel: t('resolution.keep'),
      danger: true,
    };
    if (await confirm(question)) {
      const request = resolveRequest(booking.id, {action: 'cancel'});
      await cancelling.run(() => dispatch(requestRecord('bookings', request)));
    }
  }

  return (
    <>
      <ConnectionNotice failure={cancelling.failure} />
      <ButtonRow>
        <Button
          compact
          mode="outlined"
          label={t('resolution.propose')}
          disabled={!online}
          onPress={() =>
            navigation.navigate('ProposeTime', {bookingId: booking.id})
          }
        />
        {booking.resolution !== 'cancel_requested' && (
          <Button
            compact
            danger
            mode="outlined"
            label={t('resolution.cancel')}
            busy={cancelling.busy}
            disabled={!online}
            onPress={requestCancellation}
          />
        )}
      </ButtonRow>
    </>
  );
}

/** Where an affected booking stands, and the doctor's two ways to resolve it. */
export default function ResolutionPanel({
  booking,
  timezone,
}: {
  booking: Booking;
  timezone: string;
}) {
  const {t} = useTranslation();
  const urgent = isUrgent(booking, useNow());
  const {resolution, proposedStartAt} = booking;
  const open = isUnresolved(booking);
  const tookPlace = !open && !resolution.startsWith('resolved');
  const proposal =
    proposedStartAt &&
    t('resolution.proposed', {
      time: formatMoment(Date.parse(proposedStartAt), timezone),
    });

  return (
    <View style={styles.panel}>
      <View style={styles.state}>
        {tookPlace ? (
          <BookingStatusChip status={booking.status} />
        ) : (
          <StatusChip
            label={t(`resolution.states.${resolution}`)}
            tone={urgent ? 'bad' : TONES[resolution]}
          />
        )}
      </View>
      {awaitsDecision(booking) && (
        <Text>
          {[proposal, t('resolution.awaiting')].filter(Boolean).join(' ')}
        </Text>
      )}
      <Notice kind="error" text={urgent && t('resolution.urgent')} />
      {open && <ResolutionActions booking={booking} />}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {gap: space.sm},
  state: {flexDirection: 'row'},
});
