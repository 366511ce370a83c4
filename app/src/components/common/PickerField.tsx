import {StyleSheet, View} from 'react-native';
import {colors, radius, size} from '../../styles';
import Field, {type FieldProps} from './Field';
import Picker, {type PickerProps} from './Picker';

interface Props extends FieldProps, PickerProps {
  /** Marks the field when its error is told elsewhere. */
  invalid?: boolean;
}

/** A wall-clock date or time, picked with the platform's own picker. */
export default function PickerField({error, invalid, ...picker}: Props) {
  return (
    <Field label={picker.label} error={error}>
      <View
        style={[styles.frame, (invalid || Boolean(error)) && styles.invalid]}>
        <Picker {...picker} />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: size.field,
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.surface,
  },
  invalid: {
    borderColor: colors.danger,
    boxShadow: `0 0 0 1px ${colors.danger}`,
  },
});
