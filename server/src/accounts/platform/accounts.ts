import {
  NEEDS_IDENTIFIER,
  editedFields,
  verifiedAfter,
  type FieldErrors,
  type NewProvider,
  type Provider,
  type ProviderEdit,
} from '@doctor-companion/domain';
import {audit} from '../../audit/record';
import type {ProviderWrite, Write} from '../../db/writes';
import {forbidden, invalid} from '../../http/errors';
import {
  TEMPORARY_PASSWORD_MS,
  findAccount,
  replacePassword,
  voidResetCodes,
} from '../credentials';
import type {PlatformKey} from '../keys';
import {insertAccount} from '../newAccount';
import {readProvider} from '../profiles';
import {checkControlsCredentials} from './reach';

const IDENTIFIERS = ['username', 'email'] as const;
type Identifiers = Pick<Provider, (typeof IDENTIFIERS)[number]>;

async function checkIdentifiers(
  write: Write,
  wanted: Identifiers,
  ownId?: string,
) {
  if (wanted.username === null && wanted.email === null) {
    throw invalid({email: NEEDS_IDENTIFIER});
  }
  await write.lock('identifiers');
  const errors: FieldErrors = {};
  for (const field of IDENTIFIERS) {
    const name = wanted[field];
    const holder =
      name === null ? undefined : await findAccount(write.db, name);
    if (holder && holder.id !== ownId) {
      errors[field] = {
        code: 'taken',
        message: 'Another account already has this.',
      };
    }
  }
  if (Object.keys(errors).length > 0) {
    throw invalid(errors);
  }
}

/** A code that was mailed to the old address stops working. */
export async function setIdentifiers(
  write: ProviderWrite,
  identifiers: Identifiers,
): Promise<void> {
  await checkIdentifiers(write, identifiers, write.providerId);
  await write.db
    .updateTable('providers')
    .set(identifiers)
    .where('id', '=', write.providerId)
    .execute();
  await voidResetCodes(write);
}

export async function issueAccount(
  write: Write,
  {facilityId, username = null, email = null, ...profile}: NewProvider,
  passwordHash: string,
): Promise<Provider> {
  await checkIdentifiers(write, {username, email});
  const providerId = await insertAccount(write, {
    ...profile,
    username,
    email,
    facilityIds: [facilityId],
    verifiedFields: [],
    passwordHash,
    temporaryUntil: write.now + TEMPORARY_PASSWORD_MS,
  });
  await audit(write, {action: 'account_issued', providerId, facilityId});
  return readProvider(write.db, providerId);
}

export async function editAccount(
  write: ProviderWrite,
  key: PlatformKey,
  edit: ProviderEdit,
): Promise<Provider> {
  const {db, providerId} = write;
  if (key.facilityId !== null && !write.facilityIds.includes(key.facilityId)) {
    throw forbidden('This facility no longer authorizes the account.');
  }
  const before = await readProvider(db, providerId);
  const {
    username,
    email,
    fullName,
    specialty,
    licenseNumber,
    phone,
    languages,
  } = {...before, ...edit};
  const identifiers = {username: username ?? null, email: email ?? null};
  const renamed = IDENTIFIERS.filter(
    field => identifiers[field] !== before[field],
  );
  if (renamed.length > 0) {
    await checkControlsCredentials(db, key, providerId);
    await setIdentifiers(write, identifiers);
  }

  const verified = verifiedAfter(before, edit);
  await db
    .updateTable('providers')
    .set({
      fullName,
      specialty,
      licenseNumber,
      phone,
      languages: JSON.stringify(languages),
      verifiedFields: JSON.stringify(verified),
    })
    .where('id', '=', providerId)
    .execute();
  write.changed('profile', providerId);

  const edited = [...renamed, ...editedFields(before, edit)];
  if (edited.length > 0) {
    await audit(write, {
      action: 'profile_edited',
      providerId,
      detail: edited.join(', '),
    });
  }
  if (edit.verifiedFields) {
    await audit(write, {
      action: 'profile_verified',
      providerId,
      detail: verified.join(', '),
    });
  }
  return readProvider(db, providerId);
}

export async function issueTemporaryPassword(
  write: ProviderWrite,
  key: PlatformKey,
  passwordHash: string,
): Promise<void> {
  await checkControlsCredentials(write.db, key, write.providerId);
  await replacePassword(write, passwordHash, {temporary: true});
  await audit(write, {
    action: 'temporary_password_issued',
    providerId: write.providerId,
  });
}
