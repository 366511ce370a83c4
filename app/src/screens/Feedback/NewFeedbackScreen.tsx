import {
  FEEDBACK_TYPES,
  MAX_FEEDBACK_BODY_LENGTH,
  MAX_FEEDBACK_SUBJECT_LENGTH,
  newFeedbackSchema,
  type NewFeedback,
} from '@doctor-companion/domain';
import {useTranslation} from 'react-i18next';
import Choices from '../../components/common/Choices';
import FacilityChoice, {
  useOnlyFacilityId,
} from '../../components/common/FacilityChoice';
import Page from '../../components/common/Page';
import Screen from '../../components/common/Screen';
import SendButton from '../../components/common/SendButton';
import TextField from '../../components/common/TextField';
import {useLeaveGuard} from '../../components/common/useLeaveGuard';
import type {ScreenProps} from '../../routes/params';
import {fileFeedbackRequest} from '../../services/api/feedback';
import {useForm} from '../../shared/hooks/useForm';
import {useAppDispatch} from '../../shared/redux/hooks';
import {requestRecord} from '../../shared/redux/requests';

export default function NewFeedbackScreen({
  navigation,
}: ScreenProps<'NewFeedback'>) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const form = useForm<NewFeedback>({
    schema: newFeedbackSchema,
    initialValues: {
      type: 'complaint',
      facilityId: useOnlyFacilityId(),
      subject: '',
      body: '',
    },
    async onSubmit(values) {
      await dispatch(requestRecord('feedback', fileFeedbackRequest(values)));
      allowLeaving();
      navigation.goBack();
    },
  });
  const allowLeaving = useLeaveGuard(
    form.values.subject + form.values.body !== '',
  );

  return (
    <Screen ground="surface" title={t('feedback.new')}>
      <Page>
        <Choices
          label={t('feedback.type')}
          options={FEEDBACK_TYPES.map(value => ({
            value,
            label: t(`feedback.types.${value}`),
          }))}
          value={form.values.type}
          onChange={type => form.setFieldValue('type', type)}
        />
        <FacilityChoice {...form.field('facilityId')} />
        <TextField
          label={t('messages.subject')}
          maxCharacters={MAX_FEEDBACK_SUBJECT_LENGTH}
          {...form.field('subject')}
        />
        <TextField
          multiline
          numberOfLines={6}
          label={t('feedback.body')}
          maxCharacters={MAX_FEEDBACK_BODY_LENGTH}
          {...form.field('body')}
        />
        <SendButton label={t('feedback.submit')} form={form} />
      </Page>
    </Screen>
  );
}
