import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {selectUnresolvedCount} from '../../shared/redux/bookings';
import {useAppSelector} from '../../shared/redux/hooks';
import {colors, space, tones} from '../../styles';
import Card from '../common/Card';
import Icon from '../common/Icon';
import Text from '../common/Text';

/** Stays while any booking is unresolved, even after the emergency has ended. */
export default function AffectedLink() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const count = useAppSelector(selectUnresolvedCount);
  if (count === 0) {
    return null;
  }
  const title = t('today.affected');
  const unresolved = t('today.unresolved', {count});

  return (
    <Card
      style={styles.card}
      label={`${title}, ${unresolved}`}
      onPress={() => navigation.navigate('AffectedBookings')}>
      <Icon name="calendar-alert" color={tones.underWay.text} />
      <View style={styles.text}>
        <Text variant="value">{title}</Text>
        <Text variant="meta">{unresolved}</Text>
      </View>
      <Icon name="chevron-right" color={colors.textMuted} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
  },
  text: {flex: 1},
});
