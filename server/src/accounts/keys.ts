import {timingSafeEqual} from 'node:crypto';
import {audit} from '../audit/record';
import {newId} from '../db/ids';
import type {Write} from '../db/writes';
import {found} from '../http/errors';
import type {Services} from '../services';
import {hashSecret, newSecret} from './secrets';

export interface PlatformKey {
  id: string;
  name: string;
  role: 'operator' | 'staff' | 'booking';
  /** Null for the operator, who reaches every facility. */
  facilityId: string | null;
}

const OPERATOR: PlatformKey = {
  id: 'operator',
  name: 'Operator',
  role: 'operator',
  facilityId: null,
};

export async function createKey(
  write: Write,
  fields: {facilityId: string; name: string; role: 'staff' | 'booking'},
) {
  const id = newId();
  const key = `dck_${newSecret()}`;
  await write.db
    .insertInto('keys')
    .values({id, ...fields, secretHash: hashSecret(key), createdAt: write.now})
    .execute();
  await audit(write, {
    action: 'key_created',
    facilityId: fields.facilityId,
    detail: fields.name,
  });
  return {id, ...fields, key};
}

export async function revokeKey(write: Write, id: string): Promise<void> {
  const query = write.db
    .deleteFrom('keys')
    .where('id', '=', id)
    .returning(['facilityId', 'name']);
  const {facilityId, name} = found(await query.executeTakeFirst(), 'key');
  await audit(write, {action: 'key_revoked', facilityId, detail: name});
}

export async function findKey(
  {database, operatorKey}: Services,
  presented: string,
): Promise<PlatformKey | undefined> {
  const secretHash = hashSecret(presented);
  if (
    timingSafeEqual(
      Buffer.from(secretHash),
      Buffer.from(hashSecret(operatorKey)),
    )
  ) {
    return OPERATOR;
  }
  return database.db
    .selectFrom('keys')
    .select(['id', 'name', 'role', 'facilityId'])
    .where('secretHash', '=', secretHash)
    .executeTakeFirst();
}

/** A facility's key reaches that facility's records only. */
export function reaches(key: PlatformKey, facilityId: string): boolean {
  return key.facilityId === null || key.facilityId === facilityId;
}
