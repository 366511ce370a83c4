import {
  addDays,
  dateAt,
  formatDate,
  formatDateRange,
  mondayOf,
  weekOf,
} from '@doctor-companion/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Stepper from '../../components/Availability/Stepper';
import WeekDay from '../../components/Availability/WeekDay';
import Button from '../../components/common/Button';
import IconLine from '../../components/common/IconLine';
import Page from '../../components/common/Page';
import Screen from '../../components/common/Screen';
import {useNow} from '../../shared/hooks/useNow';
import {useAppSelector} from '../../shared/redux/hooks';
import {selectPeriods} from '../../shared/redux/periods';
import {selectHomeZone} from '../../shared/redux/selectors';

export default function WeekScreen() {
  const {t} = useTranslation();
  const zone = useAppSelector(selectHomeZone);
  const periods = useAppSelector(selectPeriods);
  const today = dateAt(useNow(), zone);
  const [weeksAhead, setWeeksAhead] = useState(0);
  const monday = addDays(mondayOf(today), 7 * weeksAhead);

  return (
    <Screen
      title={t('week.title')}
      actions={
        weeksAhead !== 0 && (
          <Button
            compact
            mode="text"
            label={t('week.thisWeek')}
            onPress={() => setWeeksAhead(0)}
          />
        )
      }>
      <Page>
        <Stepper
          title={formatDateRange(monday, addDays(monday, 6))}
          previousLabel={t('week.previous')}
          nextLabel={t('week.next')}
          onStep={by => setWeeksAhead(weeksAhead + by)}
        />
        {periods.some(period => period.timezone !== zone) && (
          <IconLine icon="earth" text={t('week.zones')} />
        )}
        {weekOf(monday, periods).map(day => {
          const date = formatDate(day.date, 'withWeekday');
          return (
            <WeekDay
              key={day.date}
              title={day.date === today ? t('week.today', {date}) : date}
              periods={day.periods}
            />
          );
        })}
      </Page>
    </Screen>
  );
}
