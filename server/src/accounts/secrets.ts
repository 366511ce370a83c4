import {hash, randomBytes, randomInt} from 'node:crypto';

/** 256 random bits. */
export function newSecret(): string {
  return randomBytes(32).toString('base64url');
}

/** For random secrets only: passwords need the slow hash in `passwords.ts`. */
export function hashSecret(secret: string): string {
  return hash('sha256', secret, 'base64url');
}

/** A token is its session's id, a dot and a secret. */
export function sessionIdOf(token: string): string | undefined {
  return /^([\w-]{1,64})\.[\w-]{43}$/.exec(token)?.[1];
}

export function randomText(alphabet: string, length: number): string {
  return Array.from({length}, () => alphabet[randomInt(alphabet.length)]).join(
    '',
  );
}
