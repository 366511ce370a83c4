import {MAX_MESSAGE_LENGTH, newMessageSchema} from '@doctor-companion/domain';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useForm} from '../../shared/hooks/useForm';
import {useAppDispatch} from '../../shared/redux/hooks';
import {enqueued} from '../../shared/redux/queue/slice';
import {colors, space} from '../../styles';
import IconButton from '../common/IconButton';
import TextField from '../common/TextField';
import {useLeaveGuard} from '../common/useLeaveGuard';

/** Sends through the queue, so it works offline. */
export default function Composer({threadId}: {threadId: string}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const form = useForm({
    schema: newMessageSchema,
    initialValues: {text: ''},
    onSubmit({text}) {
      dispatch(enqueued({kind: 'message', threadId, text: text.trim()}));
      form.resetForm();
    },
  });
  const written = form.values.text.trim() !== '';
  useLeaveGuard(written);

  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <TextField
          multiline
          hideLabel
          label={t('messages.text')}
          placeholder={t('messages.text')}
          maxCharacters={MAX_MESSAGE_LENGTH}
          style={styles.input}
          {...form.field('text')}
        />
      </View>
      <IconButton
        icon="send"
        label={t('messages.send')}
        color={colors.primary}
        disabled={!written}
        onPress={form.submitForm}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-start', gap: space.xs},
  field: {flex: 1},
  input: {maxHeight: 140},
});
