import {StyleSheet} from 'react-native';
import {colors} from '../../styles';
import Icon, {type IconName} from './Icon';
import Touchable from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: string;
  disabled?: boolean;
}

export default function IconButton({
  icon,
  label,
  color = colors.textStrong,
  ...props
}: Props) {
  return (
    <Touchable {...props} aria-label={label} style={styles.button}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center'},
});
