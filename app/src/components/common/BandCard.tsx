import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, shadows, size, space} from '../../styles';
import Card from './Card';

/** A tab's first card, over the teal band. It comes first in a padded page. */
export default function BandCard({children}: {children: ReactNode}) {
  return (
    <View style={styles.frame}>
      <View style={styles.band} />
      <Card style={shadows.card}>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {paddingTop: space.xs, minHeight: size.band - space.lg},
  band: {
    position: 'absolute',
    top: -space.lg,
    start: -space.lg,
    end: -space.lg,
    height: size.band,
    backgroundColor: colors.band,
  },
});
