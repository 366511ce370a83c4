import {StyleSheet, View} from 'react-native';
import {colors, radius, space} from '../../styles';
import Text from './Text';

/** Opens a section of a white page. */
export default function SectionStrip({
  title,
  aside,
}: {
  title: string;
  aside?: string;
}) {
  return (
    <View style={styles.strip}>
      <Text variant="title" role="heading" style={styles.text}>
        {title}
      </Text>
      {aside ? (
        <Text variant="meta" style={styles.text}>
          {aside}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.mint,
  },
  text: {flexShrink: 1},
});
