import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import TextField from '../common/TextField';

export default function IdentifierField(
  props: Omit<ComponentProps<typeof TextField>, 'label'>,
) {
  const {t} = useTranslation();
  return (
    <TextField
      label={t('signIn.identifier')}
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      // Not "email": a browser would then refuse a username.
      inputMode="text"
      {...props}
    />
  );
}
