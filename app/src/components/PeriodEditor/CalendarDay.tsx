import {formatDate, worksOn, type PeriodFields} from '@doctor-companion/domain';
import {createContext, useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import type {DateData} from 'react-native-calendars';
import {colors, iconSize, radius, size} from '../../styles';
import Icon from '../common/Icon';
import Text from '../common/Text';

export interface DayMarks {
  fields: PeriodFields;
  today: string;
  clashDates: Set<string>;
  onPick(date: string): void;
}

/** The calendar memoizes its cells, so they read the period from here. */
export const DayMarksContext = createContext<DayMarks | null>(null);

/** A working day is a filled disc, and a clashing one also carries a warning sign. */
export default function CalendarDay({date: day}: {date?: DateData}) {
  const {t} = useTranslation();
  const marks = useContext(DayMarksContext);
  if (!marks || !day) {
    return null;
  }
  const {fields, today, clashDates, onPick} = marks;
  const date = day.dateString;
  const inRange = date >= fields.startDate && date <= fields.endDate;
  const works = worksOn(fields, date);
  const clashes = clashDates.has(date);
  const past = date < today;
  const meaning = clashes
    ? 'clash'
    : works
      ? 'working'
      : inRange
        ? 'inRange'
        : 'outside';

  return (
    <Pressable
      role="button"
      aria-label={t(`editor.day.${meaning}`, {date: formatDate(date, 'long')})}
      disabled={past}
      onPress={() => onPick(date)}
      style={({pressed}) => [
        styles.cell,
        inRange && styles.inRange,
        pressed && styles.pressed,
        past && styles.past,
      ]}>
      <View
        style={[
          styles.disc,
          date === today && styles.today,
          works && styles.works,
          clashes && styles.clashes,
        ]}>
        <Text
          maxFontSizeMultiplier={1.5}
          color={works ? colors.onPrimary : undefined}>
          {day.day}
        </Text>
      </View>
      {clashes && (
        <View style={styles.sign}>
          <Icon name="alert-circle" size={iconSize.row} color={colors.danger} />
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cell: {
    alignSelf: 'stretch',
    minHeight: size.target - 4,
    alignItems: 'center',
    justifyContent: 'center',
  },
  inRange: {backgroundColor: colors.mint},
  pressed: {backgroundColor: colors.pressed},
  past: {opacity: 0.45},
  disc: {
    minWidth: 34,
    minHeight: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  today: {borderWidth: 1, borderColor: colors.primary},
  works: {backgroundColor: colors.primary},
  clashes: {backgroundColor: colors.danger},
  sign: {
    position: 'absolute',
    top: 0,
    end: 0,
    borderRadius: radius.round,
    backgroundColor: colors.surface,
  },
});
