import {newId} from '../db/ids';
import type {Write} from '../db/writes';

interface AuditEvent {
  /** Such as `period_approved`. */
  action: string;
  providerId?: string;
  /** Set when the event concerns one facility only. */
  facilityId?: string;
  /** Never a secret, and never patient data. */
  detail?: string;
}

export async function audit(write: Write, event: AuditEvent): Promise<void> {
  await write.db
    .insertInto('audit')
    .values({
      id: newId(),
      at: write.now,
      action: event.action,
      by: write.author.by,
      providerId: event.providerId ?? null,
      facilityId: event.facilityId ?? null,
      detail: event.detail ?? '',
    })
    .execute();
}
