import {formatMoment, type Notification} from '@doctor-companion/domain';
import {readFacility} from '../accounts/facilities';
import type {ProviderWrite} from '../db/writes';
import {notify} from '../notifications/notify';
import type {BookingRow} from './tables';

const NOTICES = {
  created: ['new_booking', 'New booking'],
  confirmed: ['booking_changed', 'Booking confirmed'],
  moved: ['booking_changed', 'Booking moved'],
  annotated: ['booking_changed', 'Staff notes changed'],
  cancelled: ['booking_cancelled', 'Booking cancelled'],
  proposalConfirmed: ['resolution_decided', 'New time confirmed'],
  proposalDeclined: ['resolution_decided', 'Proposed time declined'],
  cancellationConfirmed: ['resolution_decided', 'Cancellation confirmed'],
  cancellationDeclined: ['resolution_decided', 'Cancellation declined'],
} satisfies Record<string, [Notification['kind'], string]>;

export type BookingNotice = keyof typeof NOTICES;

/** Names the visit by its time and place, never by its patient. */
export async function notifyOfBooking(
  write: ProviderWrite,
  notice: BookingNotice,
  row: BookingRow,
  formerStartAt = row.startAt,
): Promise<void> {
  const [kind, title] = NOTICES[notice];
  const {name, timezone} = await readFacility(write.db, row.facilityId);
  const visit = `${formatMoment(row.startAt, timezone)} at ${name}.`;
  await notify(write, {
    facilityId: row.facilityId,
    kind,
    refType: 'booking',
    refId: row.id,
    title,
    body:
      formerStartAt === row.startAt
        ? visit
        : `${visit} It was ${formatMoment(formerStartAt, timezone)}.`,
  });
}
