import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../styles';
import Text from './Text';

interface Props {
  label: string;
  value?: string;
  /** Drawn after the value, or in its place. */
  children?: ReactNode;
}

export default function DetailRow({label, value, children}: Props) {
  return (
    <View style={styles.row}>
      <Text variant="label">{label}</Text>
      <View style={styles.end}>
        {value ? (
          <Text variant="value" selectable style={styles.value}>
            {value}
          </Text>
        ) : null}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.lg,
    paddingHorizontal: space.xs,
  },
  end: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: space.xs,
  },
  value: {flexShrink: 1},
});
