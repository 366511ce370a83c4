import type {ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {colors, radius, shadows, space} from '../../styles';
import Touchable from './Touchable';

interface Props {
  children: ReactNode;
  /** Makes the whole card one button, so it must hold no other. */
  onPress?(): void;
  /** What a screen reader says for the button. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export default function Card({children, onPress, label, style}: Props) {
  return onPress ? (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.card, style]}>
      {children}
    </Touchable>
  ) : (
    <View style={[styles.card, style]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...shadows.row,
    backgroundColor: colors.surface,
    borderRadius: radius.card,
    padding: space.lg,
    gap: space.sm,
  },
});
