import {HOUR_MS, normalizeIdentifier} from '@doctor-companion/domain';
import {precompiled} from '../db/precompiled';
import type {Db} from '../db/tables';
import type {Author, ProviderWrite} from '../db/writes';
import {clearWaits} from './auth/waits';
import {hashPassword} from './passwords';
import {selectProviders} from './profiles';
import {randomText} from './secrets';
import {endSessions} from './sessions';

export const TEMPORARY_PASSWORD_MS = 72 * HOUR_MS;

const byIdentifier = precompiled<{identifier: string}>()((db, arg) =>
  selectProviders(db).where(eb =>
    eb.or([
      eb('username', '=', arg('identifier')),
      eb('email', '=', arg('identifier')),
    ]),
  ),
);

export async function findAccount(db: Db, typedIdentifier: string) {
  const [account] = await byIdentifier(db, {
    identifier: normalizeIdentifier(typedIdentifier),
  });
  return account;
}

export function asAuthor({fullName}: {fullName: string}): Author {
  return {by: fullName, byRole: 'provider'};
}

/** The author of what is done before anyone has proved who they are. */
export const VISITOR: Author = {by: 'Not signed in', byRole: 'provider'};

/** About 66 bits, without the characters that are misread when copied by hand. */
export async function newTemporaryPassword() {
  const group = () =>
    randomText('abcdefghjkmnpqrstuvwxyz', 3) + randomText('23456789', 1);
  const password = [group(), group(), group(), group()].join('-');
  return {password, passwordHash: await hashPassword(password)};
}

export async function voidResetCodes(write: ProviderWrite): Promise<void> {
  await write.db
    .updateTable('resetCodes')
    .set({triesLeft: 0, codeHash: ''})
    .where('providerId', '=', write.providerId)
    .execute();
}

/** Whatever the old password had opened, or guesses at it had closed, goes with it. */
export async function replacePassword(
  write: ProviderWrite,
  passwordHash: string,
  {
    temporary = false,
    keepSessionId,
  }: {temporary?: boolean; keepSessionId?: string} = {},
): Promise<void> {
  const account = await write.db
    .updateTable('providers')
    .set({
      passwordHash,
      temporaryUntil: temporary ? write.now + TEMPORARY_PASSWORD_MS : null,
    })
    .where('id', '=', write.providerId)
    .returning(['id', 'username', 'email'])
    .executeTakeFirstOrThrow();
  await endSessions(write, {except: keepSessionId});
  await voidResetCodes(write);
  await clearWaits(write, [account.id, account.username, account.email]);
}
