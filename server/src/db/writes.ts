import {standingOf} from '../accounts/standing';
import type {ChangeKind} from '../changes/tables';
import {notFound} from '../http/errors';
import type {Services} from '../services';
import {precompiled} from './precompiled';
import type {Db} from './tables';

/** Who a history entry or an audit row names. */
export interface Author {
  by: string;
  byRole: 'provider' | 'platform';
}

/** One transaction. Never hash a password or send mail inside it. */
export interface Write {
  db: Db;
  now: number;
  author: Author;
  /** The request's Idempotency-Key. */
  clientId: string | null;
  /** Holds a named lock until commit. */
  lock(name: string): Promise<void>;
  /** Wakes the provider's live feeds after commit. */
  announce(providerId: string): Promise<void>;
}

/** A transaction that holds one provider's lock. */
export interface ProviderWrite extends Write {
  providerId: string;
  /** The facilities that authorized the account when the lock was taken. */
  facilityIds: string[];
  disabled: boolean;
  /** Marks a record, changed or removed, for the phone's next catch-up. */
  changed(kind: ChangeKind, recordId: string): void;
  /** Has the provider's phones load everything afresh. */
  changedEverything(): void;
}

const CHANGES_PER_INSERT = 1000;

const raiseRevision = precompiled<{id: string}>()((db, arg) =>
  db
    .updateTable('providers')
    .set(eb => ({revision: eb('revision', '+', 1)}))
    .where('id', '=', arg('id'))
    .returning('revision'),
);

export async function transact<Result>(
  {database, clock, feed}: Services,
  author: Author,
  work: (write: Write) => Promise<Result>,
  clientId: string | null = null,
): Promise<Result> {
  const announced: string[] = [];
  const result = await database.db.transaction().execute(db =>
    work({
      db,
      now: clock.now(),
      author,
      clientId,
      lock: name => database.lock(db, name),
      async announce(providerId) {
        announced.push(providerId);
        await database.announce(db, providerId);
      },
    }),
  );
  announced.forEach(providerId => feed.emit(providerId));
  return result;
}

/**
 * Runs `work` under the provider's lock, which is what rules out overlapping
 * periods and double bookings. Raising the revision is what takes the lock.
 */
export async function withProvider<Result>(
  write: Write,
  providerId: string,
  work: (write: ProviderWrite) => Promise<Result>,
): Promise<Result> {
  const [locked] = await raiseRevision(write.db, {id: providerId});
  if (!locked) {
    throw notFound('provider');
  }
  const {revision} = locked;

  const changes = new Map<string, {kind: ChangeKind; recordId: string}>();
  let everything = false;
  const result = await work({
    ...write,
    ...(await standingOf(write.db, providerId)),
    providerId,
    changed: (kind, recordId) =>
      changes.set(`${kind} ${recordId}`, {kind, recordId}),
    changedEverything: () => (everything = true),
  });

  const rows = [...changes.values()].map(change => ({
    ...change,
    providerId,
    revision,
  }));
  while (rows.length > 0) {
    await write.db
      .insertInto('changes')
      .values(rows.splice(0, CHANGES_PER_INSERT))
      .onConflict(same =>
        same
          .columns(['providerId', 'kind', 'recordId'])
          .doUpdateSet({revision}),
      )
      .execute();
  }
  if (everything) {
    await write.db
      .updateTable('providers')
      .set({reloadBefore: revision})
      .where('id', '=', providerId)
      .execute();
  }
  await write.announce(providerId);
  return result;
}

/** A record's next `updatedAt`, which rises even when the clock does not. */
export function nextUpdatedAt(write: Write, row: {updatedAt: number}): number {
  return Math.max(write.now, row.updatedAt + 1);
}
