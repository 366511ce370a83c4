import {forgotPasswordSchema} from '@doctor-companion/domain';
import {useTranslation} from 'react-i18next';
import IdentifierField from '../../components/Account/IdentifierField';
import Intro from '../../components/Account/Intro';
import Button from '../../components/common/Button';
import Frame from '../../components/common/Frame';
import Notice from '../../components/common/Notice';
import Page from '../../components/common/Page';
import type {ScreenProps} from '../../routes/params';
import {resetCodeRequest} from '../../services/api/auth';
import {useForm} from '../../shared/hooks/useForm';
import {useSession} from '../../shared/session/context';

export default function RequestResetScreen({
  navigation,
  route,
}: ScreenProps<'RequestReset'>) {
  const {t} = useTranslation();
  const session = useSession();
  const enterCode = (identifier: string) =>
    navigation.navigate('ResetPassword', {identifier: identifier.trim()});
  const form = useForm({
    schema: forgotPasswordSchema,
    initialValues: route.params,
    async onSubmit({identifier}) {
      await session.ask(resetCodeRequest(identifier));
      enterCode(identifier);
    },
  });

  return (
    <Frame ground="surface" title={t('password.forgot.title')}>
      <Page>
        <Intro
          icon="email-outline"
          heading={t('password.forgot.heading')}
          lead={t('password.forgot.lead')}
        />
        <IdentifierField
          enterKeyHint="send"
          onSubmitEditing={() => form.submitForm()}
          {...form.field('identifier')}
        />
        <Notice kind="error" text={form.failure} />
        <Button
          label={t('password.forgot.send')}
          busy={form.isSubmitting}
          onPress={form.submitForm}
        />
        <Button
          mode="text"
          label={t('password.forgot.haveCode')}
          disabled={form.values.identifier.trim() === ''}
          onPress={() => enterCode(form.values.identifier)}
        />
      </Page>
    </Frame>
  );
}
