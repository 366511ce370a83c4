import {changePasswordSchema} from '@doctor-companion/domain';
import {useTranslation} from 'react-i18next';
import Intro from '../../components/Account/Intro';
import NewPasswordFields, {
  withRepeat,
} from '../../components/Account/NewPasswordFields';
import {useSignOut} from '../../components/Account/useSignOut';
import Button from '../../components/common/Button';
import Frame from '../../components/common/Frame';
import Notice from '../../components/common/Notice';
import Page from '../../components/common/Page';
import {useForm} from '../../shared/hooks/useForm';
import {useSession} from '../../shared/session/context';

const schema = withRepeat(changePasswordSchema);

/** The change that a temporary password forces. */
export default function FirstPasswordScreen() {
  const {t} = useTranslation();
  const session = useSession();
  const signOut = useSignOut();
  const form = useForm({
    schema,
    initialValues: {newPassword: '', repeat: ''},
    onSubmit: ({newPassword}) => session.changePassword({newPassword}),
  });

  return (
    <Frame
      root
      ground="surface"
      title={t('password.first.title')}
      actions={
        <Button mode="text" label={t('signOut.label')} onPress={signOut} />
      }>
      <Page>
        <Intro
          icon="lock-reset"
          heading={t('password.first.heading')}
          lead={t('password.first.lead')}
        />
        <NewPasswordFields form={form} />
        <Notice kind="error" text={form.failure} />
        <Button
          label={t('password.first.save')}
          busy={form.isSubmitting}
          onPress={form.submitForm}
        />
      </Page>
    </Frame>
  );
}
