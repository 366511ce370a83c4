import {
  formatDatesOf,
  formatHours,
  formatMoment,
  formatWeekdays,
  formatWindow,
  type PeriodReview,
} from '@doctor-companion/domain';
import type {Columns} from '../output';

const momentAt = (at: string, {timezone}: PeriodReview) =>
  formatMoment(Date.parse(at), timezone);

export const briefPeriod: Columns<PeriodReview> = {
  Id: period => period.id,
  Doctor: period => period.providerName,
  Facility: period => period.facilityName,
  Status: period => period.status,
  Dates: formatDatesOf,
  Hours: period => `${formatWeekdays(period.weekdays)} ${formatWindow(period)}`,
  Slots: period => `${period.slotCount} of ${period.slotMinutes} min`,
  Change: ({replacement}) =>
    replacement &&
    `days dropped: ${replacement.droppedDates.length}, bookings outside: ${replacement.bookingsOutside.length}`,
};

export const fullPeriod: Columns<PeriodReview> = {
  ...briefPeriod,
  Replaces: ({replacement, replacesId}) =>
    replacement
      ? `${formatHours(replacement.replaces)}, ${replacement.replaces.slotMinutes} min (${replacesId})`
      : replacesId,
  'Days dropped': period => period.replacement?.droppedDates,
  'Bookings outside': period =>
    period.replacement?.bookingsOutside
      .map(({id, startAt}) => `${momentAt(startAt, period)} (${id})`)
      .join('; '),
  Zone: period => period.timezone,
  'Working days': period => period.dayCount,
  'Ended from': period => period.endedFrom,
  Reason: period => period.reviewerReason,
  History: period =>
    period.history
      .map(({action, by, at}) => `${action} by ${by} (${momentAt(at, period)})`)
      .join('; '),
};
