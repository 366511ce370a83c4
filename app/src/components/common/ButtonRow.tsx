import {Children, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../styles';

/** Controls side by side, which stack when they no longer fit. */
export default function ButtonRow({children}: {children: ReactNode}) {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child => child && <View style={styles.cell}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: space.md},
  cell: {flexGrow: 1, maxWidth: '100%'},
});
