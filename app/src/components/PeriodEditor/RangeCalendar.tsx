import {
  WEEKDAYS,
  dateOfDayNumber,
  firstOfMonth,
  formatDate,
  formatWeekday,
  type Clash,
  type PeriodFields,
} from '@doctor-companion/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Calendar} from 'react-native-calendars';
import {colors} from '../../styles';
import Stepper from '../Availability/Stepper';
import Text from '../common/Text';
import CalendarDay, {DayMarksContext} from './CalendarDay';

interface Props {
  fields: PeriodFields;
  today: string;
  clashes: Clash[];
  onChange(change: Partial<PeriodFields>): void;
}

const THEME = {calendarBackground: colors.transparent, weekVerticalMargin: 2};

function WeekdayNames() {
  return (
    <View aria-hidden style={styles.names}>
      {WEEKDAYS.map(weekday => (
        <Text
          key={weekday}
          variant="chip"
          color={colors.primary}
          centered
          style={styles.name}>
          {formatWeekday(weekday, 'short').charAt(0)}
        </Text>
      ))}
    </View>
  );
}

/** Taps alternate between the first day and the last. The month follows the start date. */
export default function RangeCalendar({
  fields,
  today,
  clashes,
  onChange,
}: Props) {
  const {t} = useTranslation();
  const {startDate, endDate} = fields;
  const [pickingEnd, setPickingEnd] = useState(false);
  const [paged, setPaged] = useState({startDate, months: 0});
  const months = paged.startDate === startDate ? paged.months : 0;
  const month = firstOfMonth(startDate, months);
  const clashDates = new Set(
    clashes
      .flatMap(clash => clash.meetings)
      .map(meeting => dateOfDayNumber(meeting.ours.dayNumber)),
  );

  function onPick(date: string) {
    const isEnd = pickingEnd && date >= startDate;
    onChange(
      isEnd
        ? {endDate: date}
        : {startDate: date, endDate: date > endDate ? date : endDate},
    );
    setPickingEnd(!isEnd);
  }

  return (
    <View>
      <Stepper
        title={formatDate(month, 'month')}
        previousLabel={t('editor.previousMonth')}
        nextLabel={t('editor.nextMonth')}
        onStep={by => setPaged({startDate, months: months + by})}
      />
      <View testID="calendar">
        <DayMarksContext value={{fields, today, clashDates, onPick}}>
          <Calendar
            key={month}
            initialDate={month}
            firstDay={1}
            hideExtraDays
            customHeader={WeekdayNames}
            dayComponent={CalendarDay}
            theme={THEME}
            style={styles.calendar}
          />
        </DayMarksContext>
      </View>
      <Text variant="meta" centered aria-live="polite">
        {t(pickingEnd ? 'editor.pickEnd' : 'editor.pickStart')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: {paddingLeft: 0, paddingRight: 0},
  names: {flexDirection: 'row'},
  name: {flex: 1},
});
