import {
  existsSync,
  linkSync,
  mkdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {resolve} from 'node:path';
import {newSecret} from '../accounts/secrets';

export function dataPaths(directory: string) {
  return {
    database: resolve(directory, 'doctor-companion.sqlite'),
    operatorKey: resolve(directory, 'operator-key'),
    outbox: resolve(directory, 'outbox'),
  };
}

/** From here on, whatever the process creates is for its owner only. */
export function keepFilesPrivate() {
  process.umask(0o077);
}

export function createDataDirectory(directory: string) {
  try {
    mkdirSync(directory, {recursive: true});
  } catch (error) {
    throw new Error(`DATA_DIR cannot be used: ${(error as Error).message}`);
  }
}

/** Processes that start together agree on one key, and none sees half of it. */
export function storedOperatorKey(path: string): string {
  if (!existsSync(path)) {
    const draft = `${path}.${newSecret()}`;
    writeFileSync(draft, `dco_${newSecret()}\n`, {flush: true});
    try {
      linkSync(draft, path);
    } catch (error) {
      if (!existsSync(path)) {
        throw error;
      }
    } finally {
      rmSync(draft);
    }
  }
  const key = readFileSync(path, 'utf8').trim();
  if (key.length < 32) {
    throw new Error(
      `${path} holds fewer than 32 characters. Delete it to have a new key made.`,
    );
  }
  return key;
}
