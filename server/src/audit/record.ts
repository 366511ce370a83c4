import {sql} from 'kysely';
import {newId} from '../db/ids';
import {precompiled} from '../db/precompiled';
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

const insertEntry = precompiled<{
  id: string;
  at: number;
  action: string;
  by: string;
  providerId: string | null;
  facilityId: string | null;
  detail: string;
}>()((db, arg) =>
  db.insertInto('audit').values({
    id: arg('id'),
    at: arg('at'),
    action: arg('action'),
    by: arg('by'),
    providerId: arg('providerId'),
    facilityId: arg('facilityId'),
    detail: arg('detail'),
  }),
);

const shareWithFacilities = precompiled<{
  providerId: string;
  at: number;
  id: string;
}>()((db, arg) =>
  db
    .insertInto('auditReaders')
    .columns(['readerId', 'entryAt', 'entryId'])
    .expression(
      db
        .selectFrom('authorizations')
        .select([
          'facilityId',
          sql`cast(${arg('at')} as bigint)`.as('at'),
          arg('id').as('id'),
        ])
        .where('providerId', '=', arg('providerId'))
        .where('withdrawnAt', 'is', null),
    ),
);

/** An event of the whole account can be read by each facility that authorizes it now. */
export async function audit(
  write: Write,
  {action, providerId, facilityId, detail = ''}: AuditEvent,
): Promise<void> {
  const {db, now: at} = write;
  const id = newId();
  await insertEntry(db, {
    id,
    at,
    action,
    by: write.author.by,
    providerId: providerId ?? null,
    facilityId: facilityId ?? null,
    detail,
  });
  if (facilityId) {
    await db
      .insertInto('auditReaders')
      .values({readerId: facilityId, entryAt: at, entryId: id})
      .execute();
  } else if (providerId) {
    await shareWithFacilities(db, {providerId, at, id});
  }
}
