import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, iconSize, radius, space} from '../../styles';
import Icon from '../common/Icon';
import Text from '../common/Text';

/** The reviewer's own words. */
export default function RejectionNotice({
  text,
  children,
}: {
  text: string;
  children?: ReactNode;
}) {
  return (
    <View style={styles.notice}>
      <Icon
        name="message-alert-outline"
        size={iconSize.field}
        color={colors.danger}
      />
      <View style={styles.body}>
        <Text selectable style={styles.text}>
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
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.dangerFill,
  },
  body: {flex: 1, alignItems: 'flex-start'},
  text: {maxWidth: '100%'},
});
