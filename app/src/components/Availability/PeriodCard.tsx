import {
  WEEKDAYS,
  formatDate,
  formatDatesOf,
  formatHours,
  formatWeekday,
  formatWindow,
  type Hours,
  type PeriodStatus,
} from '@doctor-companion/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, radius, space} from '../../styles';
import Card from '../common/Card';
import IconLine from '../common/IconLine';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import PeriodStatusChip from './PeriodStatusChip';

interface Props {
  period: Hours & {
    facilityName: string;
    status: PeriodStatus;
    replacesId?: string | null;
  };
  onPress(): void;
  /** Below the card's own button, so it may hold others. */
  children?: ReactNode;
}

export default function PeriodCard({period, onPress, children}: Props) {
  const {t} = useTranslation();
  const {facilityName, status, endedFrom} = period;
  return (
    <Card>
      <Touchable
        aria-label={`${facilityName}, ${t(`period.status.${status}`)}, ${formatHours(period)}`}
        onPress={onPress}
        style={styles.facts}>
        <View style={[styles.row, styles.head]}>
          <Text variant="value" style={styles.name}>
            {facilityName}
          </Text>
          <PeriodStatusChip status={status} />
        </View>
        <View style={styles.row}>
          <IconLine icon="calendar-range" text={formatDatesOf(period)} />
          <IconLine icon="clock-outline" text={formatWindow(period)} />
        </View>
        <View aria-hidden style={[styles.row, styles.week]}>
          {WEEKDAYS.map(weekday => {
            const works = period.weekdays.includes(weekday);
            return (
              <View key={weekday} style={[styles.dot, works && styles.works]}>
                <Text
                  variant="caption"
                  color={works ? colors.onPrimary : undefined}>
                  {formatWeekday(weekday, 'short').charAt(0)}
                </Text>
              </View>
            );
          })}
        </View>
        {period.replacesId && status !== 'approved' ? (
          <IconLine icon="swap-horizontal" text={t('availability.isChange')} />
        ) : null}
        {endedFrom ? (
          <IconLine
            icon="calendar-end"
            text={t('availability.endedFrom', {
              date: formatDate(endedFrom, 'withYear'),
            })}
          />
        ) : null}
      </Touchable>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  facts: {gap: space.xs, alignItems: 'stretch'},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
  },
  head: {justifyContent: 'space-between'},
  name: {flexShrink: 1},
  week: {columnGap: space.xs, rowGap: space.xs, marginTop: space.xs},
  dot: {
    minWidth: 26,
    minHeight: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.inset,
  },
  works: {backgroundColor: colors.primary},
});
