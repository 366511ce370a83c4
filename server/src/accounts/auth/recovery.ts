import {
  HOUR_MS,
  MINUTE_MS,
  RESET_CODE_LENGTH,
  RESET_CODE_MINUTES,
  type ResetPassword,
} from '@doctor-companion/domain';
import {audit} from '../../audit/record';
import {newId} from '../../db/ids';
import {
  transact,
  withProvider,
  type ProviderWrite,
  type Write,
} from '../../db/writes';
import {invalidField} from '../../http/errors';
import type {Services} from '../../services';
import {
  VISITOR,
  asAuthor,
  findAccount,
  replacePassword,
  voidResetCodes,
} from '../credentials';
import {hashPassword, passwordMatches} from '../passwords';
import {readAccount} from '../profiles';
import {randomText} from '../secrets';
import {passwordChangedMail, resetCodeMail, type Post} from './mails';
import {checkNewPassword} from './passwordPolicy';

const TRIES = 5;
const MAILS_AN_HOUR = 3;

const badCode = () =>
  invalidField(
    'code',
    'bad_code',
    'This code is wrong or has expired. Check it, or ask for a new one.',
  );

/** Returns where to send the code, or null when the account is to get none. */
async function storeCode(write: ProviderWrite, codeHash: string) {
  const {db, providerId, now} = write;
  const {email} = await readAccount(db, providerId);
  const recent = await db
    .selectFrom('resetCodes')
    .select('id')
    .where('providerId', '=', providerId)
    .where('createdAt', '>', now - HOUR_MS)
    .execute();
  if (email === null || write.disabled || recent.length >= MAILS_AN_HOUR) {
    return null;
  }
  await voidResetCodes(write);
  await db
    .insertInto('resetCodes')
    .values({
      id: newId(),
      providerId,
      codeHash,
      triesLeft: TRIES,
      createdAt: now,
    })
    .execute();
  return email;
}

/** One hash and one commit for any identifier, so timing does not say who has an account. */
export async function mailResetCode(
  services: Services,
  identifier: string,
  post: Post,
): Promise<void> {
  const code = randomText('0123456789', RESET_CODE_LENGTH);
  // Eight digits would fall to a fast hash in seconds.
  const codeHash = await hashPassword(code);
  const to = await transact(services, VISITOR, async write => {
    const account = await findAccount(write.db, identifier);
    await audit(write, {
      action: 'reset_code_requested',
      providerId: account?.id,
    });
    return (
      account &&
      withProvider(write, account.id, locked => storeCode(locked, codeHash))
    );
  });
  if (to) {
    post(resetCodeMail(to, code));
  }
}

/** Takes a try before the code is checked, so that parallel guesses count. */
function takeTry(write: Write, providerId = '') {
  return write.db
    .updateTable('resetCodes')
    .set(eb => ({triesLeft: eb('triesLeft', '-', 1)}))
    .where('providerId', '=', providerId)
    .where('createdAt', '>', write.now - RESET_CODE_MINUTES * MINUTE_MS)
    .where('triesLeft', '>', 0)
    .returning(['id', 'codeHash'])
    .executeTakeFirst();
}

/** The code, unless it has been used or replaced since it was read. */
function unspent(write: Write, {id, codeHash}: {id: string; codeHash: string}) {
  return write.db
    .updateTable('resetCodes')
    .where('id', '=', id)
    .where('codeHash', '=', codeHash);
}

export async function resetPassword(
  services: Services,
  {identifier, code, newPassword}: ResetPassword,
  post: Post,
): Promise<void> {
  const account = await findAccount(services.database.db, identifier);
  const stored = await transact(services, VISITOR, async write => {
    await audit(write, {action: 'reset_code_entered', providerId: account?.id});
    return takeTry(write, account?.id);
  });
  const right = await passwordMatches(stored?.codeHash, code);
  if (!account || !stored || !right) {
    throw badCode();
  }
  // Only a wrong code costs a try, so that a refused password does not use it up.
  await transact(services, VISITOR, write =>
    unspent(write, stored)
      .set(eb => ({triesLeft: eb('triesLeft', '+', 1)}))
      .execute(),
  );

  await checkNewPassword(newPassword, account);
  const passwordHash = await hashPassword(newPassword);
  await transact(services, asAuthor(account), outer =>
    withProvider(outer, account.id, async write => {
      if (
        !(await unspent(write, stored)
          .set({triesLeft: 0})
          .returning('id')
          .executeTakeFirst())
      ) {
        throw badCode();
      }
      await replacePassword(write, passwordHash);
      await audit(write, {action: 'password_reset', providerId: account.id});
    }),
  );
  if (account.email) {
    post(passwordChangedMail(account.email));
  }
}
