import {inboxPageSchema, notificationSchema} from '@doctor-companion/domain';
import {get, post} from './requests';

export const inboxRequest = (cursor?: string) =>
  get('/notifications', inboxPageSchema, {cursor, limit: 50});

export const readNotificationRequest = (id: string) =>
  post(`/notifications/${id}/read`, notificationSchema);
