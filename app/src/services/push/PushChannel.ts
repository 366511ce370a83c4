import type {Notification} from '@doctor-companion/domain';

/** A push only points at a notification. Its content comes from the server. */
export type PushEvent = Pick<Notification, 'id' | 'refType' | 'refId'>;

export type PushHandler = (event: PushEvent) => void;

export interface PushChannel {
  /** Resolves to whether the user allows notifications. */
  requestPermission(): Promise<boolean>;
  getToken(): Promise<string>;
  /** A push arrived while the app was open. Returns a function that unsubscribes. */
  onMessage(handler: PushHandler): () => void;
  /** The user tapped a push. Returns a function that unsubscribes. */
  onOpen(handler: PushHandler): () => void;
}
