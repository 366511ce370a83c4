import {
  countBookedSlots,
  formatDatesOf,
  formatWeekdays,
  formatWindow,
  summaryOf,
  type ZonedPeriod,
} from '@doctor-companion/domain';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import DetailRow from '../common/DetailRow';
import IconLine from '../common/IconLine';
import SectionStrip from '../common/SectionStrip';
import {useBookingsDuring} from './useBookingsDuring';

function BookedSlots({period, slots}: {period: ZonedPeriod; slots: string}) {
  const {t} = useTranslation();
  const {bookings, state} = useBookingsDuring(period);
  const count = useMemo(
    () => countBookedSlots(period, bookings),
    [period, bookings],
  );
  return (
    <>
      <DetailRow
        label={t('period.slots')}
        value={state === 'loading' ? slots : t('period.booked', {slots, count})}
      />
      {state === 'failed' && (
        <IconLine icon="cloud-off-outline" text={t('period.bookingsUnknown')} />
      )}
    </>
  );
}

export default function PeriodFacts({period}: {period: ZonedPeriod}) {
  const {t} = useTranslation();
  const summary = summaryOf(period);
  const slots = summary
    ? t('period.slotCount', {slots: summary.slots, minutes: period.slotMinutes})
    : t('period.none');
  return (
    <>
      <SectionStrip title={period.facilityName} />
      <DetailRow label={t('period.dates')} value={formatDatesOf(period)} />
      <DetailRow
        label={t('period.weekdays')}
        value={formatWeekdays(period.weekdays) || t('period.none')}
      />
      <DetailRow
        label={t('period.hours')}
        value={`${formatWindow(period)}, ${period.timezone}`}
      />
      {period.status === 'approved' ? (
        <BookedSlots period={period} slots={slots} />
      ) : (
        <DetailRow label={t('period.slots')} value={slots} />
      )}
    </>
  );
}
