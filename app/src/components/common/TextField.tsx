import {countCharacters} from '@doctor-companion/domain';
import {useState, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type TextInput as NativeInput} from 'react-native';
import {TextInput, type TextInputProps} from 'react-native-paper';
import {colors, size, space, type} from '../../styles';
import Field, {type FieldProps} from './Field';
import IconButton from './IconButton';

interface Props
  extends FieldProps, Omit<TextInputProps, 'label' | 'error' | 'ref'> {
  value: string;
  /** Hides the text, with a button to show it. */
  password?: boolean;
  /** Shows a counter. Longer text is kept, for the form to refuse. */
  maxCharacters?: number;
  /** Leaves the label to screen readers alone. */
  hideLabel?: boolean;
  ref?: Ref<NativeInput>;
}

export default function TextField({
  label,
  error,
  password,
  maxCharacters,
  hideLabel,
  style,
  ...input
}: Props) {
  const {t} = useTranslation();
  const [revealed, setRevealed] = useState(false);
  const counter = maxCharacters
    ? t('common.characters', {
        used: countCharacters(input.value),
        most: maxCharacters,
      })
    : undefined;

  return (
    <Field label={hideLabel ? undefined : label} error={error} hint={counter}>
      <View>
        <TextInput
          mode="outlined"
          aria-label={label}
          error={Boolean(error)}
          placeholderTextColor={colors.textMuted}
          {...(password && {
            secureTextEntry: !revealed,
            autoCapitalize: 'none',
            autoCorrect: false,
          })}
          {...input}
          style={[styles.input, !input.multiline && styles.line, style]}
          contentStyle={[
            input.multiline && styles.area,
            password && styles.besideButton,
          ]}
        />
        {password && (
          <View style={styles.reveal}>
            <IconButton
              icon={revealed ? 'eye-off-outline' : 'eye-outline'}
              label={t(
                revealed ? 'common.hidePassword' : 'common.showPassword',
              )}
              color={colors.textMuted}
              onPress={() => setRevealed(!revealed)}
            />
          </View>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {fontSize: type.lead.fontSize, backgroundColor: colors.surface},
  line: {height: Math.max(size.field, type.lead.lineHeight + space.lg)},
  area: {paddingTop: space.md, paddingBottom: space.md},
  besideButton: {paddingEnd: size.field},
  reveal: {
    position: 'absolute',
    end: space.xs,
    top: 0,
    bottom: 0,
    justifyContent: 'center',
  },
});
