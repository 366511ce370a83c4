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

/** Takes its order from the doctor's index, as a facility's entries are far more. */
function entriesAbout(
  db: Db,
  providerId: string | undefined,
  readerId: string | null,
) {
  const entries = db
    .selectFrom('audit')
    .selectAll()
    .where(eb => eb.and({providerId}));
  return readerId === null
    ? entries
    : entries.where(eb =>
        eb.exists(
          eb
            .selectFrom('auditReaders')
            .select('readerId')
            .where('readerId', '=', readerId)
            .whereRef('entryAt', '=', 'audit.at')
            .whereRef('entryId', '=', 'audit.id'),
        ),
      );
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
        facilityId !== null && !providerId
          ? entriesReadBy(api.db, facilityId)
          : entriesAbout(api.db, providerId, facilityId);
      return readPage(
        api.db.selectFrom(source.as('entries')).selectAll(),
        {column: 'at', type: 'number', direction: 'desc'},
        page,
        toEntry,
      );
    },
  );
}
