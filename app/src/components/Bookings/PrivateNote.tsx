import {
  MAX_NOTE_LENGTH,
  privateNoteSchema,
  type Booking,
} from '@doctor-companion/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useForm} from '../../shared/hooks/useForm';
import {useAppDispatch} from '../../shared/redux/hooks';
import {enqueued} from '../../shared/redux/queue/slice';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import {useConfirm} from '../common/Confirmation';
import IconLine from '../common/IconLine';
import TextField from '../common/TextField';
import {useLeaveGuard} from '../common/useLeaveGuard';
import NoteText from './NoteText';

function NoteEditor({booking, onClose}: {booking: Booking; onClose(): void}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const form = useForm({
    schema: privateNoteSchema,
    initialValues: {note: booking.providerNote},
    onSubmit({note}) {
      dispatch(enqueued({kind: 'bookingNote', bookingId: booking.id, note}));
      onClose();
    },
  });
  useLeaveGuard(form.dirty);

  async function cancel() {
    const question = {
      title: t('leave.title'),
      message: t('leave.message'),
      confirm: t('leave.confirm'),
      cancel: t('leave.cancel'),
      danger: true,
    };
    if (!form.dirty || (await confirm(question))) {
      onClose();
    }
  }

  return (
    <>
      <TextField
        autoFocus
        multiline
        numberOfLines={4}
        label={t('bookingDetail.privateNote')}
        placeholder={t('bookingDetail.privateHint')}
        maxCharacters={MAX_NOTE_LENGTH}
        {...form.field('note')}
      />
      <ButtonRow>
        <Button
          compact
          mode="outlined"
          label={t('common.cancel')}
          onPress={cancel}
        />
        <Button
          compact
          label={t('bookingDetail.saveNote')}
          onPress={form.submitForm}
        />
      </ButtonRow>
    </>
  );
}

interface Props {
  booking: Booking;
  /** The note shown has not reached the server yet. */
  waiting: boolean;
}

export default function PrivateNote({booking, waiting}: Props) {
  const {t} = useTranslation();
  const [editing, setEditing] = useState(false);
  const note = booking.providerNote;

  return editing ? (
    <NoteEditor booking={booking} onClose={() => setEditing(false)} />
  ) : (
    <>
      {note ? (
        <NoteText label={t('bookingDetail.privateNote')} text={note} />
      ) : null}
      {waiting && (
        <IconLine icon="cloud-upload-outline" text={t('booking.waiting')} />
      )}
      <Button
        compact
        mode="outlined"
        icon="lock-outline"
        label={t(note ? 'bookingDetail.editNote' : 'bookingDetail.addNote')}
        onPress={() => setEditing(true)}
      />
    </>
  );
}
