import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  Kysely,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type SqliteDatabase,
  type SqliteStatement,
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

/** better-sqlite3 makes objects of rows at half the speed that JavaScript does. */
function readingArrays(
  statement: Sqlite.Statement<unknown[], unknown[]>,
): SqliteStatement {
  const names = statement.columns().map(column => column.name);
  return {
    reader: true,
    run: parameters => statement.run(parameters),
    iterate: parameters => statement.raw(false).iterate(parameters),
    all: parameters =>
      statement
        .raw()
        .all(parameters)
        .map(values => {
          const row: Record<string, unknown> = {};
          names.forEach((name, index) => (row[name] = values[index]));
          return row;
        }),
  };
}

/** Kysely prepares each query anew, which costs more than running most of them. */
function reusingStatements(file: Sqlite.Database): SqliteDatabase {
  const statements = new Map<string, SqliteStatement>();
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
        const prepared = file.prepare<unknown[], unknown[]>(sql);
        statement = prepared.reader ? readingArrays(prepared) : prepared;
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
