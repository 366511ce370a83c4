import {normalizePassword} from '@doctor-companion/domain';
import i18next from 'i18next';
import {useRef, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import {z} from 'zod';
import type {TextFieldBinding} from '../../shared/hooks/useForm';
import TextField from '../common/TextField';
import PasswordChecklist from './PasswordChecklist';

/** A request's schema, with the second typing of its new password. */
export function withRepeat(schema: z.ZodType<{newPassword: string}>) {
  return schema.and(
    z
      .object({newPassword: z.string(), repeat: z.string()})
      .refine(
        typed =>
          normalizePassword(typed.newPassword) ===
          normalizePassword(typed.repeat),
        {
          path: ['repeat'],
          error: () => i18next.t('password.differs'),
        },
      ),
  );
}

interface Props {
  form: {
    field(name: 'newPassword' | 'repeat'): TextFieldBinding;
    submitForm(): unknown;
  };
  /** The first of the two fields. */
  ref?: Ref<TextInput>;
}

export default function NewPasswordFields({form, ref}: Props) {
  const {t} = useTranslation();
  const repeat = useRef<TextInput>(null);
  const password = form.field('newPassword');
  return (
    <>
      <TextField
        password
        ref={ref}
        label={t('password.new')}
        autoComplete="new-password"
        enterKeyHint="next"
        onSubmitEditing={() => repeat.current?.focus()}
        {...password}
      />
      <PasswordChecklist password={password.value} />
      <TextField
        password
        ref={repeat}
        label={t('password.repeat')}
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={() => form.submitForm()}
        {...form.field('repeat')}
      />
    </>
  );
}
