import {existsSync, renameSync, rmSync} from 'node:fs';
import {dirname, resolve} from 'node:path';
import Sqlite from 'better-sqlite3';
import type {Command} from 'commander';
import {dataPaths, keepFilesPrivate} from './dataDirectory';
import {printable} from './output';
import {readSettings} from './settings';

/** Reads in one transaction, which holds up no writer. */
function copyDatabase(source: string, destination: string) {
  const partial = `${destination}.${process.pid}.partial`;
  const database = new Sqlite(source, {fileMustExist: true});
  try {
    database.pragma('synchronous = FULL');
    database.prepare('vacuum into ?').run(partial);
    renameSync(partial, destination);
  } finally {
    database.close();
    rmSync(partial, {force: true});
  }
}

function backUp(file: string | undefined) {
  const {DATABASE_URL, DATA_DIR} = readSettings();
  if (DATABASE_URL) {
    throw new Error('DATABASE_URL is set. Back PostgreSQL up with pg_dump.');
  }
  const source = dataPaths(DATA_DIR).database;
  const stamp = new Date().toISOString().replace(/:|\.\d+/g, '');
  const destination = resolve(file ?? `doctor-companion-${stamp}.sqlite`);
  if (!existsSync(source)) {
    throw new Error(`There is no database at ${source}. Set DATA_DIR.`);
  }
  if (existsSync(destination)) {
    throw new Error(`${destination} exists already. Name a new file.`);
  }
  if (!existsSync(dirname(destination))) {
    throw new Error(`There is no folder ${dirname(destination)}.`);
  }
  keepFilesPrivate();
  copyDatabase(source, destination);
  console.log(`Saved ${printable(destination)}`);
}

export function backupCommand(program: Command) {
  program
    .command('backup')
    .description(
      'copy the SQLite database in DATA_DIR, even while it is served',
    )
    .argument('[file]', 'the new file (default: named after the time)')
    .action(backUp);
}
