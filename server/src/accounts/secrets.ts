import {hash, randomBytes} from 'node:crypto';

/** 256 random bits. */
export function newSecret(): string {
  return randomBytes(32).toString('base64url');
}

/** For random secrets only: passwords need the slow hash in `passwords.ts`. */
export function hashSecret(secret: string): string {
  return hash('sha256', secret, 'base64url');
}
