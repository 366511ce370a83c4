import {resetPasswordSchema} from '@doctor-companion/domain';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import Intro from '../../components/Account/Intro';
import NewPasswordFields, {
  withRepeat,
} from '../../components/Account/NewPasswordFields';
import Button from '../../components/common/Button';
import Frame from '../../components/common/Frame';
import Notice from '../../components/common/Notice';
import Page from '../../components/common/Page';
import TextField from '../../components/common/TextField';
import type {ScreenProps} from '../../routes/params';
import {resetCodeRequest, resetPasswordRequest} from '../../services/api/auth';
import {useForm} from '../../shared/hooks/useForm';
import {useTask} from '../../shared/hooks/useTask';
import {useSession} from '../../shared/session/context';

const schema = withRepeat(resetPasswordSchema);

export default function ResetPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ResetPassword'>) {
  const {t} = useTranslation();
  const session = useSession();
  const {identifier} = route.params;
  const password = useRef<TextInput>(null);
  const resending = useTask();
  const [resent, setResent] = useState(false);

  const form = useForm({
    schema,
    initialValues: {identifier, code: '', newPassword: '', repeat: ''},
    async onSubmit({code, newPassword}) {
      await session.ask(resetPasswordRequest({identifier, code, newPassword}));
      navigation.reset({
        routes: [{name: 'SignIn', params: {resetFor: identifier}}],
      });
    },
  });
  const resend = () =>
    resending.run(async () => {
      setResent(false);
      await session.ask(resetCodeRequest(identifier));
      setResent(true);
    });

  return (
    <Frame ground="surface" title={t('password.reset.title')}>
      <Page>
        <Intro
          icon="email-check-outline"
          heading={t('password.reset.heading')}
          lead={t('password.reset.lead', {identifier})}
        />
        <TextField
          label={t('password.reset.code')}
          autoComplete="one-time-code"
          inputMode="numeric"
          enterKeyHint="next"
          onSubmitEditing={() => password.current?.focus()}
          {...form.field('code')}
        />
        <NewPasswordFields ref={password} form={form} />
        <Notice kind="error" text={form.failure ?? resending.failure} />
        <Button
          label={t('password.reset.save')}
          busy={form.isSubmitting}
          onPress={form.submitForm}
        />
        <Button
          mode="outlined"
          label={t('password.reset.resend')}
          busy={resending.busy}
          onPress={resend}
        />
        <Notice text={resent && t('password.reset.resent')} />
      </Page>
    </Frame>
  );
}
