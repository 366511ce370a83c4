import type {Booking} from '@doctor-companion/domain';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Button from '../common/Button';
import IconLine from '../common/IconLine';
import NoteText from './NoteText';

interface Props {
  booking: Booking;
  /** The note shown has not reached the server yet. */
  waiting: boolean;
}

export default function PrivateNote({booking, waiting}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const note = booking.providerNote;
  return (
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
        onPress={() =>
          navigation.navigate('PrivateNote', {bookingId: booking.id})
        }
      />
    </>
  );
}
