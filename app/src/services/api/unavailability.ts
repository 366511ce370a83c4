import {
  emergencyPreviewSchema,
  unavailabilitySchema,
  type EmergencyWindow,
  type NewUnavailability,
} from '@doctor-companion/domain';
import {get, list, post} from './requests';

export const unavailabilityRequest = () =>
  list('/unavailability', unavailabilitySchema);

export const previewRequest = (window: EmergencyWindow) =>
  get('/unavailability/preview', emergencyPreviewSchema, window);

export const activateRequest = (fields: NewUnavailability) =>
  post('/unavailability', unavailabilitySchema, fields);

export const endEarlyRequest = (id: string) =>
  post(`/unavailability/${id}/end`, unavailabilitySchema);
