import {StyleSheet, View} from 'react-native';
import {radius, space, tones, type Tone} from '../../styles';
import Text from './Text';

export default function StatusChip({label, tone}: {label: string; tone: Tone}) {
  const {fill, edge, text} = tones[tone];
  return (
    <View style={[styles.chip, {backgroundColor: fill, borderColor: edge}]}>
      <Text variant="chip" color={text} centered>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    minWidth: 74,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.chip,
    borderStartWidth: 4,
  },
});
