import {sql} from 'kysely';
import type {Db} from '../db/tables';

/** The provider whose records a query may return, and at which facilities. */
export interface Viewer {
  providerId: string;
  facilityIds: string[];
}

/** For a query on `providers`: the facilities that authorize the account now. */
export const authorizedFacilities = sql<string | null>`(
  select string_agg("facilityId", ',' order by "facilityId") from authorizations
  where "providerId" = providers.id and "withdrawnAt" is null
)`.as('facilities');

/** An account is disabled by the operator, or when no facility authorizes it. */
export function toStanding(row: {
  facilities: string | null;
  disabledAt: number | null;
}) {
  const facilityIds = row.facilities?.split(',') ?? [];
  return {
    facilityIds,
    disabled: row.disabledAt !== null || facilityIds.length === 0,
  };
}

export async function standingOf(db: Db, providerId: string) {
  return toStanding(
    await db
      .selectFrom('providers')
      .select(['disabledAt', authorizedFacilities])
      .where('id', '=', providerId)
      .executeTakeFirstOrThrow(),
  );
}
