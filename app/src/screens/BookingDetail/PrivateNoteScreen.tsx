import {MAX_NOTE_LENGTH, privateNoteSchema} from '@doctor-companion/domain';
import {useTranslation} from 'react-i18next';
import Button from '../../components/common/Button';
import IconLine from '../../components/common/IconLine';
import Page from '../../components/common/Page';
import Screen from '../../components/common/Screen';
import TextField from '../../components/common/TextField';
import {useLeaveGuard} from '../../components/common/useLeaveGuard';
import type {ScreenProps} from '../../routes/params';
import {useForm} from '../../shared/hooks/useForm';
import {selectBooking} from '../../shared/redux/bookings';
import {useAppDispatch, useAppSelector} from '../../shared/redux/hooks';
import {enqueued} from '../../shared/redux/queue/slice';

export default function PrivateNoteScreen({
  navigation,
  route,
}: ScreenProps<'PrivateNote'>) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {bookingId} = route.params;
  const booking = useAppSelector(state => selectBooking(state, bookingId));
  const form = useForm({
    schema: privateNoteSchema,
    initialValues: {note: booking?.providerNote ?? ''},
    onSubmit({note}) {
      // A second tap can land while the screen is sliding away.
      if (navigation.isFocused()) {
        dispatch(enqueued({kind: 'bookingNote', bookingId, note}));
        allowLeaving();
        navigation.goBack();
      }
    },
  });
  const allowLeaving = useLeaveGuard(form.dirty);

  return (
    <Screen
      needs="today"
      ground="surface"
      title={booking?.patientName ?? t('bookingDetail.title')}
      footer={
        <Button label={t('bookingDetail.saveNote')} onPress={form.submitForm} />
      }>
      <Page>
        <IconLine icon="lock-outline" text={t('bookingDetail.privateHint')} />
        <TextField
          autoFocus
          multiline
          numberOfLines={8}
          label={t('bookingDetail.privateNote')}
          maxCharacters={MAX_NOTE_LENGTH}
          {...form.field('note')}
        />
      </Page>
    </Screen>
  );
}
