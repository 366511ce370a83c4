import {CompiledQuery, Kysely, PostgresDialect, sql} from 'kysely';
import pg from 'pg';
import type {Database} from './database';
import type {Tables} from './tables';

const CHANNEL = 'provider_changed';
const RECONNECT_MS = 1000;

// Instants and counts are far below 2^53, and pg would return them as strings.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export function openPostgres(
  connectionString: string,
  report: (error: Error) => void,
): Database {
  const config = {connectionString, connectionTimeoutMillis: 5000};
  const pool = new pg.Pool(config);
  // An unheard `error` event would end the process when the database restarts.
  pool.on('connect', client => client.on('error', report));
  pool.on('error', report);
  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({
      pool,
      // The default assumes spinning disks, and so prefers filtering a whole
      // status in stored order to reading the index that fits the query.
      async onCreateConnection(connection) {
        await connection.executeQuery(
          CompiledQuery.raw('set random_page_cost = 1.1'),
        );
      },
    }),
  });

  let listener: pg.Client | undefined;
  let reconnect: NodeJS.Timeout | undefined;
  let closed = false;

  async function listen(hear: (providerId: string) => void) {
    listener = new pg.Client(config);
    listener.on('notification', ({payload}) => payload && hear(payload));
    listener.on('error', report);
    listener.once('end', () => {
      if (!closed) {
        reconnect = setTimeout(() => listen(hear).catch(report), RECONNECT_MS);
      }
    });
    await listener.connect();
    await listener.query(`listen ${CHANNEL}`);
  }

  return {
    db,
    listen,
    async lock(transaction, name) {
      await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(
        transaction,
      );
    },
    async announce(transaction, providerId) {
      await sql`select pg_notify(${CHANNEL}, ${providerId})`.execute(
        transaction,
      );
    },
    async close() {
      closed = true;
      clearTimeout(reconnect);
      await listener?.end();
      await db.destroy();
    },
  };
}
