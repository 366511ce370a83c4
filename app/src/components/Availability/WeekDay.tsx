import {
  MINUTES_A_DAY,
  formatWindow,
  minutesOf,
  type ZonedPeriod,
} from '@doctor-companion/domain';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, radius, space, tones} from '../../styles';
import Card from '../common/Card';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import PeriodStatusChip, {PERIOD_TONES} from './PeriodStatusChip';

const shareOfDay = (time: string) => (100 * minutesOf(time)) / MINUTES_A_DAY;

/** One date's hours, as a bar from midnight to midnight and as a list. */
export default function WeekDay({
  title,
  periods,
}: {
  title: string;
  periods: ZonedPeriod[];
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <View style={styles.row}>
        <Text variant="value" role="heading" style={styles.text}>
          {title}
        </Text>
        {periods.length === 0 && <Text variant="meta">{t('week.free')}</Text>}
      </View>
      {periods.length > 0 && (
        <View aria-hidden style={styles.track}>
          {periods.map(({id, status, dailyStart, dailyEnd}) => (
            <View
              key={id}
              style={[
                styles.block,
                {
                  start: `${shareOfDay(dailyStart)}%`,
                  end: `${100 - shareOfDay(dailyEnd)}%`,
                  backgroundColor: tones[PERIOD_TONES[status]].edge,
                },
              ]}
            />
          ))}
        </View>
      )}
      {periods.map(period => (
        <Touchable
          key={period.id}
          onPress={() => navigation.navigate('Period', {periodId: period.id})}
          style={styles.row}>
          <View style={styles.text}>
            <Text variant="value">{formatWindow(period)}</Text>
            <Text variant="meta">{period.facilityName}</Text>
          </View>
          <PeriodStatusChip status={period.status} />
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  text: {flexShrink: 1},
  track: {
    height: space.sm,
    borderRadius: radius.chip,
    backgroundColor: colors.inset,
  },
  block: {position: 'absolute', top: 0, bottom: 0, borderRadius: radius.chip},
});
