import type {DeviceRegistration, Notification} from '@doctor-companion/domain';

export interface NotificationRow extends Omit<
  Notification,
  'read' | 'createdAt'
> {
  readAt: number | null;
  createdAt: number;
}

export interface NotificationTables {
  notifications: NotificationRow;
  deviceTokens: DeviceRegistration & {sessionId: string; updatedAt: number};
}
