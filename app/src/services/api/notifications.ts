import {
  deviceTokenSchema,
  type DeviceRegistration,
  inboxPageSchema,
  notificationSchema,
} from '@doctor-companion/domain';
import {get, post, put} from './requests';

export const inboxRequest = (cursor?: string) =>
  get('/notifications', inboxPageSchema, {cursor, limit: 50});

export const readNotificationRequest = (id: string) =>
  post(`/notifications/${id}/read`, notificationSchema);

export const deviceTokenRequest = (device: DeviceRegistration) =>
  put('/device-token', deviceTokenSchema, device);
