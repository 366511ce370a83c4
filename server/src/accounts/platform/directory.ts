import {
  normalizeIdentifier,
  type Page,
  type PageQuery,
  type Provider,
} from '@doctor-companion/domain';
import {readPage} from '../../db/pages';
import type {Db} from '../../db/tables';
import {selectProviders, toProvider} from '../profiles';
import {authorizedFacilities} from '../standing';

/** Ordered by the authorization's own column, so that its index gives the order. */
function selectProvidersOf(db: Db, facilityId: string) {
  return db
    .selectFrom('authorizations as own')
    .innerJoin('providers', 'providers.id', 'own.providerId')
    .selectAll('providers')
    .select(['own.providerId', authorizedFacilities])
    .where('own.facilityId', '=', facilityId);
}

/** Oldest first. A facility's list includes the accounts it has withdrawn from. */
export function listProviders(
  db: Db,
  facilityId: string | null,
  {identifier, ...page}: PageQuery & {identifier?: string},
): Promise<Page<Provider>> {
  const order = {type: 'text', direction: 'asc'} as const;
  if (facilityId !== null && identifier === undefined) {
    return readPage(
      selectProvidersOf(db, facilityId),
      {...order, column: 'providerId'},
      page,
      toProvider,
    );
  }
  let query = selectProviders(db);
  if (identifier !== undefined) {
    const name = normalizeIdentifier(identifier);
    query = query.where(eb => eb.or({id: name, username: name, email: name}));
  }
  if (facilityId !== null) {
    query = query.where(eb =>
      eb.exists(
        eb
          .selectFrom('authorizations')
          .select('facilityId')
          .whereRef('providerId', '=', 'providers.id')
          .where('facilityId', '=', facilityId),
      ),
    );
  }
  return readPage(query, {...order, column: 'id'}, page, toProvider);
}
