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
  // The browser reports a half-typed value as empty. It stays here until it is whole.
  const [halfTyped, setHalfTyped] = useState(false);
  return (
    <input
      type={mode}
      aria-label={label}
      disabled={disabled}
      min={mode === 'date' ? '2000-01-01' : undefined}
      max={mode === 'date' ? '2199-12-31' : undefined}
      value={halfTyped ? '' : value}
      onBlur={() => setHalfTyped(false)}
      onChange={({target}) => {
        setHalfTyped(target.value === '');
        if (target.value !== '') {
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
