import {normalizePassword} from '@doctor-companion/domain';
import {hash, verify} from '@node-rs/argon2';
import {tooManyRequests} from '../http/errors';
import {newSecret} from './secrets';

/** Argon2id is the library's default algorithm. The memory is in KiB. */
export const ARGON2 = {memoryCost: 19 * 1024, timeCost: 2, parallelism: 1};

/** Node's thread pool has four threads, which files and gzip must get at too. */
const MAX_RUNNING = 4;
export const MAX_WAITING_HASHES = 256;

let running = 0;
const waiting: (() => void)[] = [];

async function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
  if (running < MAX_RUNNING) {
    running++;
  } else if (waiting.length < MAX_WAITING_HASHES) {
    await new Promise<void>(start => waiting.push(start));
  } else {
    throw tooManyRequests(2);
  }
  try {
    return await work();
  } finally {
    const next = waiting.shift();
    if (next) {
      next();
    } else {
      running--;
    }
  }
}

export function hashPassword(password: string): Promise<string> {
  return inTurn(() => hash(normalizePassword(password), ARGON2));
}

/** With no hash to check against, it does the same work and says no. */
export async function passwordMatches(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash === undefined) {
    await hashPassword(newSecret());
    return false;
  }
  return inTurn(() => verify(passwordHash, normalizePassword(password)));
}
