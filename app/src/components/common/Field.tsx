import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, space} from '../../styles';
import Text from './Text';

export interface FieldProps {
  label: string;
  error?: string;
}

interface Props extends Partial<FieldProps> {
  /** Drawn at the end, below the control. */
  hint?: string;
  children: ReactNode;
}

/** A control with its label above it and its error below. */
export default function Field({label, error, hint, children}: Props) {
  return (
    <View style={styles.field}>
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      {error || hint ? (
        <View style={styles.foot}>
          {error ? (
            <Text
              role="alert"
              aria-live="polite"
              color={colors.danger}
              style={styles.error}>
              {error}
            </Text>
          ) : null}
          {hint ? <Text variant="caption">{hint}</Text> : null}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: space.xs},
  foot: {flexDirection: 'row', justifyContent: 'flex-end', gap: space.md},
  error: {flex: 1},
});
