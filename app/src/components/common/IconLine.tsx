import {StyleSheet, View} from 'react-native';
import {colors, iconSize, space} from '../../styles';
import Icon, {type IconName} from './Icon';
import Text from './Text';

interface Props {
  icon: IconName;
  text: string;
  color?: string;
}

/** A small icon and a few words, as in a card. */
export default function IconLine({icon, text, color}: Props) {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={iconSize.row} color={color} />
      <Text
        variant="meta"
        color={color ?? colors.textLabel}
        style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
  },
  text: {flexShrink: 1},
});
