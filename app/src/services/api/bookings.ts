import {
  bookingSchema,
  slotSchema,
  toIso,
  type ResolutionRequest,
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

export const freeTimesRequest = (id: string, {start, end}: Interval) =>
  list(`/bookings/${id}/slots`, slotSchema, {
    from: toIso(start),
    to: toIso(end),
  });

export const resolveRequest = (id: string, resolution: ResolutionRequest) =>
  post(`/bookings/${id}/resolution`, bookingSchema, resolution);
