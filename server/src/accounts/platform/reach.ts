import type {Db} from '../../db/tables';
import {forbidden, notFound} from '../../http/errors';
import {readFacility} from '../facilities';
import {reaches, type PlatformKey} from '../keys';

/** Every facility that has ever authorized the account. */
export function authorizationsOf(db: Db, providerId: string) {
  return db
    .selectFrom('authorizations')
    .selectAll()
    .where('providerId', '=', providerId)
    .execute();
}

/** A facility reaches an account that it authorizes, or once did. */
export async function checkReach(
  db: Db,
  key: PlatformKey,
  providerId: string,
): Promise<void> {
  const rows = await authorizationsOf(db, providerId);
  if (!rows.some(row => reaches(key, row.facilityId))) {
    throw notFound('provider');
  }
}

/**
 * Whoever sets an account's password or mailbox can sign in as it, and so see
 * the patients of every facility that it has.
 */
export async function checkControlsCredentials(
  db: Db,
  key: PlatformKey,
  providerId: string,
): Promise<void> {
  const rows = await authorizationsOf(db, providerId);
  if (!rows.every(row => reaches(key, row.facilityId))) {
    throw forbidden(
      'Another facility has authorized this account too, so only the operator may change how it signs in.',
    );
  }
}

export async function checkFacilityReach(
  db: Db,
  key: PlatformKey,
  facilityId: string,
): Promise<void> {
  if (!reaches(key, facilityId)) {
    throw notFound('facility');
  }
  await readFacility(db, facilityId);
}
