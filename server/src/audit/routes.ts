import {
  auditEntrySchema,
  idSchema,
  pageOf,
  pageQuerySchema,
  toIso,
  type AuditEntry,
} from '@doctor-companion/domain';
import {readPage} from '../db/pages';
import type {Db, Tables} from '../db/tables';
import {keyOf} from '../http/access';
import type {Api} from '../http/api';

const toEntry = (row: Tables['audit']): AuditEntry => ({
  ...row,
  at: toIso(row.at),
});

/** Takes its order from the reader's own index, however rare its entries are. */
function entriesReadBy(db: Db, facilityId: string) {
  return db
    .selectFrom('auditReaders')
    .innerJoin('audit', 'audit.id', 'entryId')
    .select([
      'entryId as id',
      'entryAt as at',
      'action',
      'by',
      'providerId',
      'facilityId',
      'detail',
    ])
    .where('readerId', '=', facilityId);
}

export function auditRoutes(api: Api) {
  api.get(
    '/platform/audit',
    {
      schema: {
        summary: 'Account events and decisions, newest first',
        querystring: pageQuerySchema.extend({providerId: idSchema.optional()}),
        response: {200: pageOf(auditEntrySchema)},
      },
    },
    request => {
      const {facilityId} = keyOf(request);
      const {providerId, ...page} = request.query;
      const source =
        facilityId === null
          ? api.db.selectFrom('audit').selectAll()
          : entriesReadBy(api.db, facilityId);
      const entries = api.db.selectFrom(source.as('entries')).selectAll();
      return readPage(
        providerId ? entries.where('providerId', '=', providerId) : entries,
        {column: 'at', type: 'number', direction: 'desc'},
        page,
        toEntry,
      );
    },
  );
}
