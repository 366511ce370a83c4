import {HOUR_MS, SECOND_MS} from '@doctor-companion/domain';
import type {Command} from 'commander';
import type {Database} from '../db/database';
import {migrate} from '../db/migrate';
import {openPostgres} from '../db/postgres';
import {prune} from '../db/pruning';
import {openSqlite} from '../db/sqlite';
import type {Api} from '../http/api';
import {buildApp} from '../http/app';
import {loggable} from '../http/errorReplies';
import {drain, listen} from '../http/listen';
import {createMailer} from '../mail/mailer';
import {createFeed, type Services} from '../services';
import {
  createDataDirectory,
  dataPaths,
  keepFilesPrivate,
  storedOperatorKey,
} from './dataDirectory';
import {WEB_APP_DIRECTORY, runUntilStopped} from './running';
import {readSettings, type Settings} from './settings';

const SHUTDOWN_GRACE_MS = 10 * SECOND_MS;

async function openDatabase(settings: Settings, feed: Services['feed']) {
  const file = dataPaths(settings.DATA_DIR).database;
  const report = (error: Error) =>
    console.error(`PostgreSQL: ${error.message}`);
  try {
    const database: Database = settings.DATABASE_URL
      ? openPostgres(settings.DATABASE_URL, report)
      : openSqlite(file);
    await migrate(database);
    await database.listen(providerId => feed.emit(providerId));
    return database;
  } catch (error) {
    const {message, code} = error as NodeJS.ErrnoException;
    const where = settings.DATABASE_URL ? 'DATABASE_URL' : file;
    throw new Error(`Cannot use the database at ${where}: ${message || code}`);
  }
}

/** Prunes now and every hour. Gives the function that stops it. */
function keepPruning(api: Api) {
  const run = () =>
    prune(api.services).catch(error =>
      api.log.error(loggable(error), 'pruning failed'),
    );
  let latest = run();
  const timer = setInterval(() => (latest = run()), HOUR_MS);
  return () => {
    clearInterval(timer);
    return latest;
  };
}

async function serve(settings: Settings) {
  keepFilesPrivate();
  createDataDirectory(settings.DATA_DIR);
  const paths = dataPaths(settings.DATA_DIR);
  const feed = createFeed();
  const services: Services = {
    operatorKey: settings.OPERATOR_KEY ?? storedOperatorKey(paths.operatorKey),
    database: await openDatabase(settings, feed),
    clock: Date,
    feed,
    mailer: createMailer({
      smtpUrl: settings.SMTP_URL,
      from: settings.MAIL_FROM,
      outboxDirectory: paths.outbox,
    }),
  };
  const api = await buildApp(services, {
    logger: {level: settings.LOG_LEVEL},
    trustProxy: settings.TRUST_PROXY.join(),
    requestsPerMinute: settings.REQUESTS_PER_MINUTE,
    webAppDirectory: settings.WEB_APP ? WEB_APP_DIRECTORY : undefined,
  });
  const url = await listen(api, settings.HOST, settings.PORT);
  const stopPruning = keepPruning(api);

  async function close() {
    await Promise.all([drain(api, SHUTDOWN_GRACE_MS), stopPruning()]);
    await services.database.close();
  }
  runUntilStopped({url, close}, [
    `Database: ${settings.DATABASE_URL ? 'PostgreSQL' : paths.database}`,
    `Operator key: in ${settings.OPERATOR_KEY ? 'OPERATOR_KEY' : paths.operatorKey}`,
    settings.SMTP_URL
      ? 'Mail: sent through SMTP_URL'
      : `Mail: not sent, as SMTP_URL is unset. It is written to the outbox, ${paths.outbox}`,
  ]);
}

export function serveCommand(program: Command) {
  program
    .command('serve')
    .description('run the service, set up by environment variables')
    .addHelpText(
      'after',
      `
Settings:
  HOST, PORT           where to listen (127.0.0.1, 4000)
  DATA_DIR             the SQLite file, operator key and outbox (./data)
  DATABASE_URL         postgres://… to use PostgreSQL instead of SQLite
  OPERATOR_KEY         at least 32 characters (made at first start)
  SMTP_URL, MAIL_FROM  how to send mail (written to the outbox)
  TRUST_PROXY          the addresses of your proxies (none)
  REQUESTS_PER_MINUTE  for each doctor's session (1200)
  WEB_APP              true to offer the browser build at /app (false)
  LOG_LEVEL            info, warn, error or silent (info)`,
    )
    .action(() => serve(readSettings()));
}
