import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import {colors, iconSize, radius, size, space} from '../../styles';
import Icon, {type IconName} from './Icon';
import Text from './Text';
import Touchable from './Touchable';

interface Props {
  label: string;
  onPress(): void;
  mode?: 'filled' | 'outlined' | 'text';
  danger?: boolean;
  compact?: boolean;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** For screen readers, where the label alone would be ambiguous. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** Paper's own button cuts its label to one line, which large text cannot afford. */
export default function Button({
  label,
  mode = 'filled',
  danger,
  compact,
  icon,
  busy,
  spokenLabel,
  style,
  onPress,
  disabled,
}: Props) {
  const accent = danger ? colors.danger : colors.primary;
  const ink = mode === 'filled' ? colors.onPrimary : accent;
  const paint = {
    filled: {backgroundColor: accent, borderColor: accent},
    outlined: {backgroundColor: colors.surface, borderColor: accent},
    text: styles.text,
  }[mode];
  return (
    <Touchable
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => !busy && onPress()}
      style={[styles.button, !compact && styles.large, paint, style]}>
      {busy && (
        <ActivityIndicator aria-hidden size={iconSize.row} color={ink} />
      )}
      {icon && !busy && <Icon name={icon} size={iconSize.field} color={ink} />}
      <Text
        variant={compact ? 'label' : 'button'}
        color={ink}
        centered
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    maxWidth: '100%',
  },
  large: {minHeight: size.button},
  text: {borderWidth: 0, paddingHorizontal: space.xs},
  label: {flexShrink: 1},
});
