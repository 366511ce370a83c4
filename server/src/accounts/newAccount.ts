import type {Provider} from '@doctor-companion/domain';
import {newId} from '../db/ids';
import type {Write} from '../db/writes';

export interface NewAccount extends Omit<
  Provider,
  'id' | 'authSub' | 'accountStatus'
> {
  passwordHash: string;
  temporaryUntil: number | null;
}

/** Returns the new provider's id. Identifiers must be normalized and free. */
export async function insertAccount(
  write: Write,
  {facilityIds, languages, verifiedFields, ...columns}: NewAccount,
): Promise<string> {
  const id = newId();
  await write.db
    .insertInto('providers')
    .values({
      ...columns,
      id,
      languages: JSON.stringify(languages),
      verifiedFields: JSON.stringify(verifiedFields),
    })
    .execute();
  await write.db
    .insertInto('authorizations')
    .values(facilityIds.map(facilityId => ({providerId: id, facilityId})))
    .execute();
  return id;
}
