import MaterialDesignIcons, {
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import {colors, iconSize} from '../../styles';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decoration, hidden from screen readers: its meaning must be in the text too. */
export default function Icon({
  name,
  size = iconSize.bar,
  color = colors.primary,
}: Props) {
  return (
    <MaterialDesignIcons aria-hidden name={name} size={size} color={color} />
  );
}
