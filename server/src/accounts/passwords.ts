import {normalizePassword} from '@doctor-companion/domain';
import {hash, verify} from '@node-rs/argon2';

/** Argon2id is the library's default algorithm. The memory is in KiB. */
const ARGON2 = {memoryCost: 19 * 1024, timeCost: 2, parallelism: 1};

export function hashPassword(password: string): Promise<string> {
  return hash(normalizePassword(password), ARGON2);
}

export function passwordMatches(
  passwordHash: string,
  password: string,
): Promise<boolean> {
  return verify(passwordHash, normalizePassword(password));
}
