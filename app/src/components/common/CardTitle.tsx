import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../styles';
import Text from './Text';

/** A card's first line, with its chip at the end. */
export default function CardTitle({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}) {
  return (
    <View style={styles.row}>
      <Text variant="title" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  title: {flexShrink: 1},
});
