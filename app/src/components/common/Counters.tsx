import {StyleSheet, View} from 'react-native';
import {colors, space, tones, type Tone} from '../../styles';
import Text from './Text';

interface Props {
  counters: {label: string; count: number; tone: Tone}[];
}

export default function Counters({counters}: Props) {
  return (
    <View style={styles.row}>
      {counters.map(({label, count, tone}, index) => (
        <View
          key={label}
          accessible
          style={[styles.counter, index > 0 && styles.divided]}>
          <Text variant="counter" color={tones[tone].text}>
            {count}
          </Text>
          <Text variant="caption" color={tones[tone].text}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm},
  counter: {flexGrow: 1, alignItems: 'center', paddingHorizontal: space.xs},
  divided: {borderStartWidth: 1, borderColor: colors.line},
});
