import {
  changedAspects,
  formatDate,
  formatDatesOf,
  formatHours,
  formatMoment,
  formatWeekdays,
  formatWindow,
  impactOf,
  type Hours,
  type PeriodAspect,
  type PeriodFields,
  type ZonedPeriod,
} from '@doctor-companion/domain';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useNow} from '../../shared/hooks/useNow';
import {useAppSelector} from '../../shared/redux/hooks';
import {selectPeriods} from '../../shared/redux/periods';
import DetailRow from '../common/DetailRow';
import IconLine from '../common/IconLine';
import Notice from '../common/Notice';
import SectionStrip from '../common/SectionStrip';
import Text from '../common/Text';
import {useBookingsDuring} from './useBookingsDuring';

/** What a replacement changes, the days it drops and the bookings it leaves outside. */
export default function ChangeImpact({
  fields,
  replaced,
}: {
  fields: PeriodFields;
  replaced: ZonedPeriod;
}) {
  const {t} = useTranslation();
  const now = useNow();
  const periods = useAppSelector(selectPeriods);
  const {bookings, state} = useBookingsDuring(replaced);
  const {droppedDates, bookingsOutside} = useMemo(
    () => impactOf(fields, replaced, {now, periods, bookings}),
    [fields, replaced, now, periods, bookings],
  );
  const aspects = changedAspects(fields, replaced);
  const wording: Record<PeriodAspect, (hours: Hours) => string> = {
    dates: formatDatesOf,
    weekdays: hours => formatWeekdays(hours.weekdays) || t('period.none'),
    hours: formatWindow,
    slotMinutes: hours => t('period.minutes', {count: hours.slotMinutes}),
  };

  return (
    <>
      <SectionStrip title={t('impact.title')} />
      <Text>
        {t('impact.from', {
          date: formatDate(fields.startDate, 'short'),
          hours: formatHours(replaced),
        })}
      </Text>
      {aspects.length === 0 && (
        <Text variant="meta">{t('impact.nothing')}</Text>
      )}
      {aspects.map(aspect => (
        <DetailRow
          key={aspect}
          label={t(`period.${aspect}`)}
          value={t('impact.becomes', {
            before: wording[aspect](replaced),
            after: wording[aspect](fields),
          })}
        />
      ))}
      {droppedDates.length > 0 && (
        <Notice
          kind="warning"
          icon="calendar-remove-outline"
          text={t('impact.dropped', {
            count: droppedDates.length,
            dates: droppedDates
              .map(date => formatDate(date, 'short'))
              .join(', '),
          })}
        />
      )}
      {bookingsOutside.length > 0 ? (
        <Notice
          kind="warning"
          text={t('impact.outside', {count: bookingsOutside.length})}>
          {bookingsOutside.map(({id, startAt, patientName}) => (
            <Text
              key={id}
              variant="label">{`${formatMoment(Date.parse(startAt), replaced.timezone)} · ${patientName}`}</Text>
          ))}
        </Notice>
      ) : (
        state === 'loaded' && (
          <IconLine icon="check" text={t('impact.noneOutside')} />
        )
      )}
      {state === 'failed' && (
        <Notice kind="warning" text={t('period.bookingsUnknown')} />
      )}
    </>
  );
}
