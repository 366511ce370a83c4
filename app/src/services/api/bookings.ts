import {
  bookingSchema,
  toIso,
  type Interval,
  type ProviderStatus,
} from '@doctor-companion/domain';
import {get, list, post} from './requests';

export const bookingsRequest = ({start, end}: Interval) =>
  list('/bookings', bookingSchema, {from: toIso(start), to: toIso(end)});

export const affectedBookingsRequest = () =>
  list('/bookings', bookingSchema, {affected: true});

export const bookingRequest = (id: string) =>
  get(`/bookings/${id}`, bookingSchema);

export const setStatusRequest = (
  id: string,
  status: ProviderStatus,
  expectedUpdatedAt: string,
) => post(`/bookings/${id}/status`, bookingSchema, {status, expectedUpdatedAt});

export const setNoteRequest = (id: string, note: string) =>
  post(`/bookings/${id}/note`, bookingSchema, {note});
