import {sql} from 'kysely';
import type {Database} from './database';
import {MIGRATIONS} from './migrations';

/**
 * Brings the schema up to date in one transaction, under a lock, so that
 * processes may start together. Kysely's migrator does neither on SQLite.
 */
export async function migrate(database: Database): Promise<void> {
  await database.db.transaction().execute(async db => {
    await database.lock(db, 'migrations');
    await sql`create table if not exists migrations (version integer primary key)`.execute(
      db,
    );
    const applied = (await sql`select version from migrations`.execute(db)).rows
      .length;
    if (applied > MIGRATIONS.length) {
      throw new Error(
        `The database is from a newer release (schema ${applied}; this one knows ${MIGRATIONS.length}). Upgrade doctor-companion.`,
      );
    }
    for (const [offset, migration] of MIGRATIONS.slice(applied).entries()) {
      for (const statement of migration
        .split(';')
        .filter(part => part.trim())) {
        await sql.raw(statement).execute(db);
      }
      await sql`insert into migrations values (${applied + offset + 1})`.execute(
        db,
      );
    }
  });
}
