import {
  toIsoOrNull,
  type Booking,
  type Interval,
  type PlatformBooking,
} from '@doctor-companion/domain';
import {quickIso} from './quickIso';
import type {BookingRow} from './tables';

export function toPlatformBooking(row: BookingRow): PlatformBooking {
  return {
    id: row.id,
    providerId: row.providerId,
    facilityId: row.facilityId,
    patientName: row.patientName,
    patientAge: row.patientAge,
    patientSex: row.patientSex,
    patientPhone: row.patientPhone,
    visitType: row.visitType,
    startAt: quickIso(row.startAt),
    endAt: quickIso(row.endAt),
    status: row.status,
    patientNotes: row.patientNotes,
    staffNotes: row.staffNotes,
    affectedBy: row.affectedBy,
    resolution: row.resolution,
    proposedStartAt: toIsoOrNull(row.proposedStartAt),
    history: JSON.parse(row.history),
    updatedAt: quickIso(row.updatedAt),
  };
}

/** The doctor's own view, the only one with the private note. */
export function toBooking(row: BookingRow): Booking {
  return Object.assign(toPlatformBooking(row), {
    providerNote: row.providerNote,
  });
}

/** The time that a row takes up; with `start`, a time of the same length. */
export function timeOf(
  row: {startAt: number; endAt: number},
  start = row.startAt,
): Interval {
  return {start, end: start + row.endAt - row.startAt};
}

export function statusInWords(status: BookingRow['status']): string {
  return status.replace('_', '-');
}
