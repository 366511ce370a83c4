import {sql} from 'kysely';

/**
 * A text column in a form that no index serves. SQLite might otherwise look for
 * one doctor's records by walking through a whole facility's, or a whole status.
 */
export function unindexed(column: 'facilityId' | 'status' | 'resolution') {
  return sql<string>`${sql.ref(column)} || ''`;
}
