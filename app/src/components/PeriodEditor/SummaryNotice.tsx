import {formatDate, summaryOf, type Schedule} from '@doctor-companion/domain';
import {useTranslation} from 'react-i18next';
import Notice from '../common/Notice';
import Text from '../common/Text';

/** What the hours would produce, as they are edited. */
export default function SummaryNotice({schedule}: {schedule: Schedule}) {
  const {t} = useTranslation();
  const summary = summaryOf(schedule);
  if (!summary?.slots) {
    return null;
  }
  const slots = (count: number) => t('editor.slots', {count});
  const total = t('editor.total', {
    days: t('editor.workingDays', {count: summary.days}),
    slots: slots(summary.slots),
  });

  return (
    <Notice
      icon="calendar-check"
      text={
        <>
          <Text variant="value">{total}</Text>{' '}
          {t('editor.perDay', {
            count: summary.slotsPerDay,
            time: summary.lastSlotAt,
          })}
        </>
      }>
      {summary.leftoverMinutes > 0 && (
        <Text>{t('editor.leftover', {count: summary.leftoverMinutes})}</Text>
      )}
      {summary.clockChanges.map(day => (
        <Text key={day.date}>
          {t('editor.clockChange', {
            date: formatDate(day.date, 'withWeekday'),
            slots: slots(day.slots),
          })}
        </Text>
      ))}
    </Notice>
  );
}
