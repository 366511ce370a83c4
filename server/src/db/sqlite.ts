import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  Kysely,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type SqliteDatabase,
} from 'kysely';
import type {Database} from './database';
import type {Tables} from './tables';

const MAX_PREPARED_STATEMENTS = 500;

/** Takes the file's write lock at the start, so that checks hold until commit. */
class ImmediateDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

/** Kysely prepares each query anew, which costs more than running most of them. */
function reusingStatements(file: Sqlite.Database): SqliteDatabase {
  const statements = new Map<string, Sqlite.Statement>();
  return {
    close: () => file.close(),
    get inTransaction() {
      return file.inTransaction;
    },
    prepare(sql) {
      let statement = statements.get(sql);
      if (!statement) {
        if (statements.size >= MAX_PREPARED_STATEMENTS) {
          statements.clear();
        }
        statement = file.prepare(sql);
        statements.set(sql, statement);
      }
      return statement;
    },
  };
}

export function openSqlite(path: string): Database {
  const file = new Sqlite(path);
  file.pragma('journal_mode = WAL');
  file.pragma('synchronous = FULL');
  file.pragma('foreign_keys = ON');

  const config = {database: reusingStatements(file)};
  const dialect = new SqliteDialect(config);
  dialect.createDriver = () => new ImmediateDriver(config);
  const db = new Kysely<Tables>({dialect});

  // A transaction already holds the only lock there is. Another process on the
  // same file is noticed by the live feed's heartbeat.
  const nothingToDo = async () => {};
  return {
    db,
    lock: nothingToDo,
    announce: nothingToDo,
    listen: nothingToDo,
    close: () => db.destroy(),
  };
}
