import {sql} from 'kysely';
import {precompiled} from '../db/precompiled';
import type {Db} from '../db/tables';
import {found} from '../http/errors';

/** The provider whose records a query may return, and at which facilities. */
export interface Viewer {
  providerId: string;
  facilityIds: string[];
}

/** For a query on `providers`: the facilities that authorize the account now. */
export const authorizedFacilities = sql<string | null>`(
  select string_agg("facilityId", ',') from authorizations
  where "providerId" = providers.id and "withdrawnAt" is null
)`.as('facilities');

/** An account is disabled by the operator, or when no facility authorizes it. */
export function toStanding(row: {
  facilities: string | null;
  disabledAt: number | null;
}) {
  // An ordered aggregate would have SQLite build a table on every request.
  const facilityIds = row.facilities?.split(',').sort() ?? [];
  return {
    facilityIds,
    disabled: row.disabledAt !== null || facilityIds.length === 0,
  };
}

const standingById = precompiled<{id: string}>()((db, arg) =>
  db
    .selectFrom('providers')
    .select(['disabledAt', authorizedFacilities])
    .where('id', '=', arg('id')),
);

export async function standingOf(db: Db, id: string) {
  const [row] = await standingById(db, {id});
  return toStanding(found(row, 'provider'));
}
