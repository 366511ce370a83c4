import {formatDate} from '@doctor-companion/domain';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, space} from '../../styles';
import Text from '../common/Text';

export default function DateHeading({
  date,
  count,
}: {
  date: string;
  count: number;
}) {
  const {t} = useTranslation();
  return (
    <View style={styles.heading}>
      <Text variant="title" role="heading" style={styles.date}>
        {formatDate(date, 'long')}
      </Text>
      <Text variant="meta">{t('upcoming.count', {count})}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    paddingTop: space.md,
    paddingBottom: space.xs,
    backgroundColor: colors.mint,
  },
  date: {flexShrink: 1},
});
