import type {Provider} from '@doctor-companion/domain';
import {audit} from '../../audit/record';
import type {ProviderWrite} from '../../db/writes';
import {invalidField} from '../../http/errors';
import {closePeriodsAtFacility} from '../../periods/closing';
import {voidResetCodes} from '../credentials';
import type {PlatformKey} from '../keys';
import {readProvider} from '../profiles';
import {endSessions} from '../sessions';
import {issueTemporaryPassword, setIdentifiers} from './accounts';

/** An account that becomes disabled loses its sessions, so enabling it revives none. */
async function recordStanding(
  write: ProviderWrite,
  action: string,
  facilityId?: string,
): Promise<Provider> {
  const provider = await readProvider(write.db, write.providerId);
  if (provider.accountStatus === 'disabled') {
    await endSessions(write);
    await voidResetCodes(write);
  }
  write.changedEverything();
  await audit(write, {action, providerId: provider.id, facilityId});
  return provider;
}

function setWithdrawnAt(
  {db, providerId}: ProviderWrite,
  facilityId: string,
  withdrawnAt: number | null,
) {
  return db
    .updateTable('authorizations')
    .set({withdrawnAt})
    .where(eb => eb.and({providerId, facilityId}))
    .execute();
}

/** The earlier facility chose the password and the mailbox, so both are set anew. */
export async function addFurtherFacility(
  write: ProviderWrite,
  key: PlatformKey,
  {
    facilityId,
    email,
    passwordHash,
  }: {facilityId: string; email?: string | null; passwordHash: string},
): Promise<Provider> {
  const {db, providerId} = write;
  if (email === undefined) {
    throw invalidField(
      'email',
      'required',
      "Give an address that you know to be the doctor's own, or null for none.",
    );
  }
  const {username} = await readProvider(db, providerId);
  await setIdentifiers(write, {username, email});
  await db
    .insertInto('authorizations')
    .values({providerId, facilityId})
    .execute();
  await issueTemporaryPassword(write, key, passwordHash);
  return recordStanding(write, 'facility_authorized', facilityId);
}

export async function restoreAuthorization(
  write: ProviderWrite,
  facilityId: string,
): Promise<Provider> {
  if (write.facilityIds.includes(facilityId)) {
    return readProvider(write.db, write.providerId);
  }
  await setWithdrawnAt(write, facilityId, null);
  return recordStanding(write, 'facility_authorized', facilityId);
}

export async function withdrawAuthorization(
  write: ProviderWrite,
  facilityId: string,
): Promise<Provider> {
  if (!write.facilityIds.includes(facilityId)) {
    return readProvider(write.db, write.providerId);
  }
  await closePeriodsAtFacility(write, facilityId);
  await setWithdrawnAt(write, facilityId, write.now);
  return recordStanding(write, 'facility_withdrew', facilityId);
}

export async function setDisabled(
  write: ProviderWrite,
  disabled: boolean,
): Promise<Provider> {
  await write.db
    .updateTable('providers')
    .set({disabledAt: disabled ? write.now : null})
    .where('id', '=', write.providerId)
    .execute();
  return recordStanding(
    write,
    disabled ? 'account_disabled' : 'account_enabled',
  );
}
