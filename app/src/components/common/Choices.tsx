import {StyleSheet, View} from 'react-native';
import {colors, radius, space} from '../../styles';
import Field, {type FieldProps} from './Field';
import Text from './Text';
import Touchable from './Touchable';

interface Props<Value> extends FieldProps {
  options: readonly {value: Value; label: string}[];
  value: Value | null | undefined;
  onChange(value: Value): void;
  /** Leaves the label to screen readers alone. */
  hideLabel?: boolean;
  disabled?: boolean;
}

/** One choice of a few, as a row of buttons that wraps. */
export default function Choices<Value>({
  label,
  error,
  options,
  value,
  onChange,
  hideLabel,
  disabled,
}: Props<Value>) {
  return (
    <Field label={hideLabel ? undefined : label} error={error}>
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {options.map(option => {
          const chosen = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={chosen}
              disabled={disabled}
              onPress={() => onChange(option.value)}
              style={[styles.choice, chosen && styles.chosen]}>
              <Text
                variant="chip"
                centered
                color={chosen ? colors.onPrimary : colors.primary}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  choice: {
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
  chosen: {backgroundColor: colors.primary},
});
