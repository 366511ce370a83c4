import {signInSchema} from '@doctor-companion/domain';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  KeyboardAvoidingView,
  StyleSheet,
  View,
  type TextInput,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import IdentifierField from '../../components/Account/IdentifierField';
import SignInNotice, {
  type FailedSignIn,
} from '../../components/Account/SignInNotice';
import Button from '../../components/common/Button';
import Icon from '../../components/common/Icon';
import Page from '../../components/common/Page';
import Text from '../../components/common/Text';
import TextField from '../../components/common/TextField';
import type {ScreenProps} from '../../routes/params';
import {now} from '../../services/clock';
import {useForm} from '../../shared/hooks/useForm';
import {useSession, useSessionState} from '../../shared/session/context';
import {colors, iconSize, radius, space} from '../../styles';

export default function SignInScreen({
  navigation,
  route,
}: ScreenProps<'SignIn'>) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const session = useSession();
  const state = useSessionState();
  const password = useRef<TextInput>(null);
  const [failed, setFailed] = useState<FailedSignIn>();
  const resetFor = route.params?.resetFor;

  const form = useForm({
    schema: signInSchema,
    initialValues: {
      identifier: resetFor ?? ('identifier' in state ? state.identifier : ''),
      password: '',
    },
    onSubmit(values) {
      setFailed(undefined);
      return session
        .signIn(values)
        .catch(error => setFailed({error, at: now()}));
    },
  });

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Page contentContainerStyle={styles.content}>
        <View style={[styles.top, {marginTop: insets.top}]}>
          <Icon name="stethoscope" size={iconSize.picture} />
          <Text variant="display" role="heading">
            {t('signIn.title')}
          </Text>
        </View>
        <View style={[styles.panel, {paddingBottom: space.lg + insets.bottom}]}>
          <Text variant="lead" color={colors.textMuted}>
            {t('signIn.lead')}
          </Text>
          <IdentifierField
            enterKeyHint="next"
            onSubmitEditing={() => password.current?.focus()}
            {...form.field('identifier')}
          />
          <TextField
            password
            ref={password}
            label={t('signIn.password')}
            autoComplete="current-password"
            enterKeyHint="go"
            onSubmitEditing={() => form.submitForm()}
            {...form.field('password')}
          />
          <Button
            compact
            mode="text"
            label={t('signIn.forgot')}
            style={styles.forgot}
            onPress={() =>
              navigation.navigate('RequestReset', {
                identifier: form.values.identifier,
              })
            }
          />
          <SignInNotice failed={failed} afterReset={resetFor !== undefined} />
          <Button
            label={t('signIn.title')}
            busy={form.isSubmitting}
            onPress={form.submitForm}
          />
        </View>
      </Page>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.mint},
  content: {flexGrow: 1},
  top: {minHeight: 200, justifyContent: 'flex-end', padding: space.xl},
  panel: {
    flexGrow: 1,
    gap: space.md,
    padding: space.lg,
    borderTopStartRadius: radius.panel,
    borderTopEndRadius: radius.panel,
    backgroundColor: colors.surface,
  },
  forgot: {alignSelf: 'flex-end'},
});
