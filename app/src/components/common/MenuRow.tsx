import {StyleSheet, View} from 'react-native';
import {colors, space} from '../../styles';
import Card from './Card';
import Icon, {type IconName} from './Icon';
import Text from './Text';

interface Props {
  icon: IconName;
  label: string;
  /** What needs attention there. */
  alert?: string | false;
  onPress(): void;
}

export default function MenuRow({icon, label, alert, onPress}: Props) {
  return (
    <Card
      label={alert ? `${label}, ${alert}` : label}
      onPress={onPress}
      style={styles.row}>
      <Icon name={icon} />
      <View style={styles.words}>
        <Text variant="lead" style={styles.label}>
          {label}
        </Text>
        {alert ? (
          <Text variant="chip" color={colors.danger}>
            {alert}
          </Text>
        ) : null}
      </View>
      <Icon name="chevron-right" color={colors.textMuted} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  label: {flexShrink: 1},
});
