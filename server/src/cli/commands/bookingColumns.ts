import {
  dateAt,
  formatMoment,
  timeAt,
  type Facility,
  type PlatformBooking,
  type Slot,
} from '@doctor-companion/domain';
import type {Columns} from '../output';

/** In the form that the commands take back: "2027-06-07 09:00". */
export function wallClock(at: string, timezone: string): string {
  const instant = Date.parse(at);
  return `${dateAt(instant, timezone)} ${timeAt(instant, timezone)}`;
}

export function slotColumns({timezone}: Facility): Columns<Slot> {
  return {
    [`Start (${timezone})`]: slot => wallClock(slot.startAt, timezone),
    End: slot => timeAt(Date.parse(slot.endAt), timezone),
  };
}

/** Each booking's times are shown in its own facility's zone. */
export function bookingColumns(facilities: Facility[]) {
  const byId = new Map(facilities.map(facility => [facility.id, facility]));
  const zoneOf = (booking: PlatformBooking) =>
    byId.get(booking.facilityId)?.timezone ?? 'UTC';

  const brief: Columns<PlatformBooking> = {
    Id: booking => booking.id,
    Start: booking => wallClock(booking.startAt, zoneOf(booking)),
    End: booking => timeAt(Date.parse(booking.endAt), zoneOf(booking)),
    Facility: booking => byId.get(booking.facilityId)?.name,
    Patient: booking => booking.patientName,
    Status: booking => booking.status,
    Resolution: booking => booking.affectedBy && booking.resolution,
    Proposed: booking =>
      booking.proposedStartAt &&
      wallClock(booking.proposedStartAt, zoneOf(booking)),
  };
  const full: Columns<PlatformBooking> = {
    ...brief,
    Zone: zoneOf,
    Doctor: booking => booking.providerId,
    Age: booking => booking.patientAge,
    Sex: booking => booking.patientSex,
    Phone: booking => booking.patientPhone,
    Visit: booking => booking.visitType,
    'Patient notes': booking => booking.patientNotes,
    'Staff notes': booking => booking.staffNotes,
    History: booking =>
      booking.history
        .map(
          ({to, by, at}) =>
            `${to} by ${by} (${formatMoment(Date.parse(at), zoneOf(booking))})`,
        )
        .join('; '),
  };
  return {brief, full};
}
