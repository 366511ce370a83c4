import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, size, space} from '../../styles';
import IconButton from './IconButton';
import Text from './Text';

export interface HeaderProps {
  title: string;
  /** A stack's or the tab bar's first screen, which has no way back. */
  root?: boolean;
  /** Drawn at the header's end. */
  actions?: ReactNode;
}

export default function Header({title, root, actions}: HeaderProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={[styles.start, !root && styles.withArrow]}>
        {!root && (
          <IconButton
            icon="arrow-left"
            label={t('common.back')}
            onPress={navigation.goBack}
          />
        )}
        <Text variant="title" role="heading" style={styles.title}>
          {title}
        </Text>
      </View>
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
    minHeight: size.header,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  start: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: space.xs,
  },
  withArrow: {marginStart: -space.md},
  title: {flexShrink: 1},
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
  },
});
