import {
  RECORD_KINDS,
  changesQuerySchema,
  changesSchema,
  type Changes,
} from '@doctor-companion/domain';
import type {Session} from '../accounts/accessTokens';
import {readProfile} from '../accounts/profiles';
import type {Db} from '../db/tables';
import {sessionOf} from '../http/access';
import type {Api} from '../http/api';
import {countUnread} from '../notifications/unread';
import {READERS} from './readers';

/** Past this many changes, loading afresh is no slower than catching up. */
const MAX_CHANGES = 500;

/**
 * The revision is read first, with the session. A record may therefore be newer
 * than it, and come again next time, but no change can fall between two calls.
 */
async function readChanges(
  db: Db,
  session: Session,
  after: number | undefined,
  now: number,
): Promise<Changes> {
  const {providerId, revision, reloadBefore} = session;
  const changes: Changes = {revision, reload: false, changed: {}, removed: []};
  // A copy from beyond our revision means that a backup was restored.
  if (after === undefined || after < reloadBefore || after > revision) {
    return {...changes, reload: true};
  }

  const rows = await db
    .selectFrom('changes')
    .select(['kind', 'recordId'])
    .where('providerId', '=', providerId)
    .where('revision', '>', after)
    .limit(MAX_CHANGES + 1)
    .execute();
  if (rows.length > MAX_CHANGES) {
    return {...changes, reload: true};
  }

  for (const kind of RECORD_KINDS) {
    const ids = rows.filter(row => row.kind === kind).map(row => row.recordId);
    if (ids.length > 0) {
      const records = await READERS[kind](db, session, ids, now);
      const visible = new Set(records.map(record => record.id));
      Object.assign(changes.changed, {[kind]: records});
      changes.removed.push(
        ...ids.filter(id => !visible.has(id)).map(id => ({kind, id})),
      );
    }
  }
  if (rows.some(row => row.kind === 'profile')) {
    changes.profile = await readProfile(db, providerId);
  }
  if (changes.changed.notifications) {
    changes.unreadCount = await countUnread(db, session);
  }
  return changes;
}

export function changeRoutes(api: Api) {
  api.get(
    '/changes',
    {
      schema: {
        summary: 'What changed since a revision',
        querystring: changesQuerySchema,
        response: {200: changesSchema},
      },
    },
    request =>
      readChanges(
        api.db,
        sessionOf(request),
        request.query.after,
        api.services.clock.now(),
      ),
  );
}
