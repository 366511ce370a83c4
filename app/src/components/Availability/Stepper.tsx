import {StyleSheet, View} from 'react-native';
import {colors} from '../../styles';
import IconButton from '../common/IconButton';
import Text from '../common/Text';

interface Props {
  title: string;
  previousLabel: string;
  nextLabel: string;
  onStep(by: 1 | -1): void;
}

/** A month's or a week's name between two chevrons. */
export default function Stepper({
  title,
  previousLabel,
  nextLabel,
  onStep,
}: Props) {
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        color={colors.primary}
        label={previousLabel}
        onPress={() => onStep(-1)}
      />
      <Text variant="value" centered aria-live="polite" style={styles.title}>
        {title}
      </Text>
      <IconButton
        icon="chevron-right"
        color={colors.primary}
        label={nextLabel}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  title: {flex: 1},
});
