import type {Profile, Provider} from '@doctor-companion/domain';
import type {Selectable} from 'kysely';
import {precompiled} from '../db/precompiled';
import type {Db, Tables} from '../db/tables';
import {found} from '../http/errors';
import {authorizedFacilities, toStanding} from './standing';

/** A provider's row, password hash included. It never goes into a reply. */
export type Account = Selectable<Tables['providers']> & {
  facilities: string | null;
};

export function selectProviders(db: Db) {
  return db.selectFrom('providers').selectAll().select(authorizedFacilities);
}

export function toProvider(row: Account): Provider {
  const {facilityIds, disabled} = toStanding(row);
  return {
    id: row.id,
    authSub: row.id,
    username: row.username,
    email: row.email,
    fullName: row.fullName,
    specialty: row.specialty,
    licenseNumber: row.licenseNumber,
    phone: row.phone,
    facilityIds,
    languages: JSON.parse(row.languages),
    verifiedFields: JSON.parse(row.verifiedFields),
    accountStatus: disabled ? 'disabled' : 'active',
  };
}

const providerById = precompiled<{id: string}>()((db, arg) =>
  selectProviders(db).where('id', '=', arg('id')),
);

const facilitiesOfProvider = precompiled<{id: string}>()((db, arg) =>
  db
    .selectFrom('authorizations')
    .innerJoin('facilities', 'facilities.id', 'facilityId')
    .selectAll('facilities')
    .where('providerId', '=', arg('id'))
    .where('withdrawnAt', 'is', null)
    .orderBy('facilityId'),
);

export async function readAccount(db: Db, id: string): Promise<Account> {
  const [row] = await providerById(db, {id});
  return found(row, 'provider');
}

export async function readProvider(db: Db, id: string): Promise<Provider> {
  return toProvider(await readAccount(db, id));
}

export async function readProfile(db: Db, id: string): Promise<Profile> {
  return {
    provider: await readProvider(db, id),
    facilities: await facilitiesOfProvider(db, {id}),
  };
}
