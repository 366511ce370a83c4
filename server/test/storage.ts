import {dataPaths} from '../src/cli/dataDirectory';
import {openPostgres} from '../src/db/postgres';
import {openSqlite} from '../src/db/sqlite';
import {createPostgresSchema} from './harness';
import {scratchDirectory, startProcess} from './processes';
import {CLI, remoteOf} from './remote';

/**
 * For each test, an empty DATA_DIR and, with TEST_DATABASE_URL, an empty schema.
 * `serve` starts the built command on them, as often as the test likes.
 */
export function storageForEachTest({
  postgres = !!process.env.TEST_DATABASE_URL,
} = {}) {
  let scratch, schema, running;
  const storage = {
    async serve(settings) {
      const server = await startProcess([CLI, 'serve'], {
        ...storage.settings,
        ...settings,
      });
      running.push(server);
      return {...server, ...remoteOf(server.url)};
    },

    /** Looks into the database directly. */
    async read(query) {
      const database = schema
        ? openPostgres(schema.url, console.error)
        : openSqlite(dataPaths(storage.settings.DATA_DIR).database);
      return query(database.db).finally(() => database.close());
    },
  };

  beforeEach(async () => {
    scratch = scratchDirectory();
    schema = postgres ? await createPostgresSchema() : undefined;
    running = [];
    storage.folder = scratch.path;
    storage.settings = {
      DATA_DIR: `${scratch.path}/data`,
      DATABASE_URL: schema?.url,
    };
  });
  afterEach(async () => {
    await Promise.all(running.map(server => server.stop('SIGKILL')));
    await schema?.drop();
    scratch.remove();
  });
  return storage;
}
