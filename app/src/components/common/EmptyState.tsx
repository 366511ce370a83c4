import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, iconSize, space} from '../../styles';
import Icon, {type IconName} from './Icon';
import Text from './Text';

interface Props {
  icon: IconName;
  text: string;
  /** What to do next. */
  children?: ReactNode;
}

export default function EmptyState({icon, text, children}: Props) {
  return (
    <View style={styles.frame}>
      <Icon name={icon} size={iconSize.picture} color={colors.band} />
      <Text variant="lead" color={colors.textMuted} centered>
        {text}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xl,
  },
});
