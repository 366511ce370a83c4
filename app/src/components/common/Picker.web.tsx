import {useState} from 'react';
import {colors, size, space, type} from '../../styles';
import type {PickerProps} from './Picker';

export default function Picker({
  label,
  mode,
  value,
  onChange,
  disabled,
}: PickerProps) {
  // A half-typed value, such as the year 0020, stays here until it is whole.
  const [halfTyped, setHalfTyped] = useState<string>();
  return (
    <input
      type={mode}
      aria-label={label}
      disabled={disabled}
      min={mode === 'date' ? '2000-01-01' : undefined}
      max={mode === 'date' ? '2199-12-31' : undefined}
      value={halfTyped ?? value}
      onBlur={() => setHalfTyped(undefined)}
      onChange={({target}) => {
        const whole = target.value !== '' && target.validity.valid;
        setHalfTyped(whole ? undefined : target.value);
        if (whole) {
          onChange(target.value);
        }
      }}
      style={style}
    />
  );
}

const style = {
  fontFamily: type.lead.fontFamily,
  fontSize: type.lead.fontSize,
  color: colors.text,
  background: colors.transparent,
  border: 0,
  boxSizing: 'border-box',
  width: '100%',
  minHeight: size.button,
  paddingInline: space.md,
} as const;
