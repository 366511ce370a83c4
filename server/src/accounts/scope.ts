import {sql} from 'kysely';
import {unindexed} from '../db/unindexed';
import {invalidField} from '../http/errors';
import type {PlatformKey} from './keys';
import type {Viewer} from './standing';

/** For a table with `providerId` and `facilityId`: the rows that a doctor may see. */
export function seenBy({providerId, facilityIds}: Viewer) {
  return sql<boolean>`"providerId" = ${providerId} and ${unindexed('facilityId')} in (${sql.join(facilityIds)})`;
}

/** For a table with `facilityId`: the rows that a platform key reaches. */
export function reachedBy({facilityId}: PlatformKey) {
  return facilityId === null
    ? sql<boolean>`true`
    : sql<boolean>`"facilityId" = ${facilityId}`;
}

/** For a table with `providerId`: the doctor's name, as a column. */
export const providerName =
  sql<string>`(select "fullName" from providers where providers.id = "providerId")`.as(
    'providerName',
  );

export function checkOwnFacility(viewer: Viewer, facilityId: string) {
  if (!viewer.facilityIds.includes(facilityId)) {
    throw invalidField(
      'facilityId',
      'unknown_facility',
      'Choose one of your facilities.',
    );
  }
}
