import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, iconSize, radius, space, tones} from '../../styles';
import Icon, {type IconName} from './Icon';
import Text from './Text';

const KINDS = {
  info: {
    fill: colors.mint,
    accent: colors.primary,
    ink: colors.text,
    icon: 'information-outline',
  },
  warning: {
    fill: colors.noticeFill,
    accent: tones.underWay.text,
    ink: colors.text,
    icon: 'alert-outline',
  },
  error: {
    fill: colors.dangerFill,
    accent: colors.danger,
    ink: colors.danger,
    icon: 'alert-circle',
  },
} as const;

interface Props {
  /** Without it, nothing is drawn. */
  text: ReactNode;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  /** Keeps screen readers from announcing each change of the text. */
  quiet?: boolean;
  /** Actions, below the text. */
  children?: ReactNode;
}

export default function Notice({
  text,
  kind = 'info',
  icon,
  quiet,
  children,
}: Props) {
  if (!text) {
    return null;
  }
  const look = KINDS[kind];
  return (
    <View style={[styles.notice, {backgroundColor: look.fill}]}>
      <Icon
        name={icon ?? look.icon}
        size={iconSize.field}
        color={look.accent}
      />
      <View style={styles.body}>
        <Text
          role={kind === 'error' ? 'alert' : undefined}
          aria-live={quiet ? 'off' : 'polite'}
          color={look.ink}>
          {text}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.control,
  },
  body: {flex: 1, gap: space.sm},
});
