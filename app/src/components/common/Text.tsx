import {Text as NativeText, type TextProps} from 'react-native';
import {type, type TypeVariant} from '../../styles';

interface Props extends TextProps {
  variant?: TypeVariant;
  color?: string;
  centered?: boolean;
}

export default function Text({
  variant = 'body',
  color,
  centered,
  style,
  ...props
}: Props) {
  const overrides = {
    ...(color && {color}),
    ...(centered && {textAlign: 'center' as const}),
  };
  return <NativeText {...props} style={[type[variant], overrides, style]} />;
}
