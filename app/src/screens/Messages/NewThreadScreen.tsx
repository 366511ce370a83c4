import {
  MAX_MESSAGE_LENGTH,
  MAX_THREAD_SUBJECT_LENGTH,
  newThreadSchema,
} from '@doctor-companion/domain';
import {useTranslation} from 'react-i18next';
import FacilityChoice, {
  useOnlyFacilityId,
} from '../../components/common/FacilityChoice';
import Page from '../../components/common/Page';
import Screen from '../../components/common/Screen';
import SendButton from '../../components/common/SendButton';
import TextField from '../../components/common/TextField';
import {useLeaveGuard} from '../../components/common/useLeaveGuard';
import type {ScreenProps} from '../../routes/params';
import {startThreadRequest} from '../../services/api/messages';
import {useForm} from '../../shared/hooks/useForm';
import {useAppDispatch} from '../../shared/redux/hooks';
import {requestRecord} from '../../shared/redux/requests';

export default function NewThreadScreen({
  navigation,
}: ScreenProps<'NewThread'>) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const form = useForm({
    schema: newThreadSchema,
    initialValues: {facilityId: useOnlyFacilityId(), subject: '', text: ''},
    async onSubmit(values) {
      const thread = await dispatch(
        requestRecord('threads', startThreadRequest(values)),
      );
      allowLeaving();
      navigation.replace('Thread', {threadId: thread.id});
    },
  });
  const allowLeaving = useLeaveGuard(
    form.values.subject + form.values.text !== '',
  );

  return (
    <Screen ground="surface" title={t('messages.new')}>
      <Page>
        <FacilityChoice {...form.field('facilityId')} />
        <TextField
          label={t('messages.subject')}
          maxCharacters={MAX_THREAD_SUBJECT_LENGTH}
          {...form.field('subject')}
        />
        <TextField
          multiline
          numberOfLines={6}
          label={t('messages.text')}
          maxCharacters={MAX_MESSAGE_LENGTH}
          {...form.field('text')}
        />
        <SendButton label={t('messages.send')} form={form} />
      </Page>
    </Screen>
  );
}
