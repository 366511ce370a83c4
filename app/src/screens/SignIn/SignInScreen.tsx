import {signInSchema} from '@doctor-companion/domain';
import {useTranslation} from 'react-i18next';
import Button from '../../components/common/Button';
import Frame from '../../components/common/Frame';
import Notice from '../../components/common/Notice';
import Page from '../../components/common/Page';
import TextField from '../../components/common/TextField';
import {useForm} from '../../shared/hooks/useForm';
import {useSession} from '../../shared/session/context';

export default function SignInScreen() {
  const {t} = useTranslation();
  const session = useSession();
  const form = useForm({
    schema: signInSchema,
    initialValues: {identifier: '', password: ''},
    onSubmit: values => session.signIn(values),
  });
  return (
    <Frame root ground="surface" title={t('signIn.title')}>
      <Page>
        <TextField
          label={t('signIn.identifier')}
          {...form.field('identifier')}
        />
        <TextField
          password
          label={t('signIn.password')}
          {...form.field('password')}
        />
        <Notice kind="error" text={form.failure} />
        <Button
          label={t('signIn.title')}
          busy={form.isSubmitting}
          onPress={form.submitForm}
        />
      </Page>
    </Frame>
  );
}
