import {changePasswordSchema} from '@doctor-companion/domain';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import NewPasswordFields, {
  withRepeat,
} from '../../components/Account/NewPasswordFields';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import Notice from '../../components/common/Notice';
import Page from '../../components/common/Page';
import Screen from '../../components/common/Screen';
import SendButton from '../../components/common/SendButton';
import TextField from '../../components/common/TextField';
import type {ScreenProps} from '../../routes/params';
import {useForm} from '../../shared/hooks/useForm';
import {useSession} from '../../shared/session/context';

const schema = withRepeat(changePasswordSchema);

export default function ChangePasswordScreen({
  navigation,
}: ScreenProps<'ChangePassword'>) {
  const {t} = useTranslation();
  const session = useSession();
  const newPassword = useRef<TextInput>(null);
  const [changed, setChanged] = useState(false);
  const form = useForm({
    schema,
    initialValues: {currentPassword: '', newPassword: '', repeat: ''},
    async onSubmit(values) {
      await session.changePassword(changePasswordSchema.parse(values));
      setChanged(true);
    },
  });

  return (
    <Screen ground="surface" needs="today" title={t('password.change.title')}>
      {changed ? (
        <EmptyState icon="lock-check-outline" text={t('password.change.done')}>
          <Button label={t('common.done')} onPress={navigation.goBack} />
        </EmptyState>
      ) : (
        <Page>
          <TextField
            password
            label={t('password.current')}
            autoComplete="current-password"
            enterKeyHint="next"
            onSubmitEditing={() => newPassword.current?.focus()}
            {...form.field('currentPassword')}
          />
          <NewPasswordFields ref={newPassword} form={form} />
          <Notice text={t('password.change.lead')} />
          <SendButton label={t('password.change.save')} form={form} />
        </Page>
      )}
    </Screen>
  );
}
