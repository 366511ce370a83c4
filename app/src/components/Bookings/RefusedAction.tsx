import {canMark, type Booking} from '@doctor-companion/domain';
import {useTranslation} from 'react-i18next';
import {useNow} from '../../shared/hooks/useNow';
import {markBooking, type BookingAction} from '../../shared/redux/bookings';
import {useAppDispatch} from '../../shared/redux/hooks';
import {discarded, retried} from '../../shared/redux/queue/slice';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import {useConfirm} from '../common/Confirmation';
import Notice from '../common/Notice';
import Text from '../common/Text';

interface Props {
  booking: Booking;
  action: BookingAction;
}

/** Why an action was set aside, and a way to apply it again where it still may be. */
export default function RefusedAction({booking, action}: Props) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const now = useNow();
  if (!action.setAside) {
    return null;
  }
  const {cause, message} = action.setAside;
  const isNote = action.kind === 'bookingNote';

  const applyAgain = () =>
    isNote
      ? dispatch(retried(action.id))
      : dispatch(markBooking(booking.id, action.status));

  async function discard() {
    const question = {
      title: t('unsent.discardTitle'),
      message: t('unsent.discardMessage'),
      confirm: t('unsent.discard'),
      danger: true,
    };
    if (!isNote || (await confirm(question))) {
      dispatch(discarded(action.id));
    }
  }

  return (
    <Notice
      kind="error"
      text={t('bookingDetail.refused', {
        change: t(`unsent.kind.${isNote ? action.kind : action.status}`),
        reason: (cause === 'refused' && message) || t(`unsent.cause.${cause}`),
      })}>
      {isNote && <Text selectable>{action.note}</Text>}
      <ButtonRow>
        <Button
          compact
          danger
          mode="outlined"
          label={t('unsent.discard')}
          onPress={discard}
        />
        {(isNote || canMark(booking, action.status, now)) && (
          <Button
            compact
            label={t('bookingDetail.applyAgain')}
            onPress={applyAgain}
          />
        )}
      </ButtonRow>
    </Notice>
  );
}
