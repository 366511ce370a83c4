import type {Notification} from '@doctor-companion/domain';
import {newId} from '../db/ids';
import type {ProviderWrite} from '../db/writes';

type Notice = Omit<Notification, 'id' | 'providerId' | 'read' | 'createdAt'>;

/** The texts may reach a lock screen, so they never carry a patient's name. */
export async function notify(
  write: ProviderWrite,
  notice: Notice,
): Promise<void> {
  const id = newId();
  await write.db
    .insertInto('notifications')
    .values({...notice, id, providerId: write.providerId, createdAt: write.now})
    .execute();
  write.changed('notifications', id);
}
