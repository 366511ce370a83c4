import type {ChangePassword, SignedIn} from '@doctor-companion/domain';
import {audit} from '../../audit/record';
import {transact, withProvider} from '../../db/writes';
import {accountDisabled, invalidField, unauthorized} from '../../http/errors';
import type {Services} from '../../services';
import type {Session} from '../accessTokens';
import {asAuthor, replacePassword} from '../credentials';
import {hashPassword, passwordMatches} from '../passwords';
import {readProvider, readAccount, type Account} from '../profiles';
import {selectLiveSessions} from '../sessions';
import {passwordChangedMail, type Post} from './mails';
import {checkNewPassword} from './passwordPolicy';
import {restartSession} from './rotation';
import {checkWait, guessAt, settleGuess} from './waits';

/** Guesses from an unlocked phone wait as those at sign-in do, from any address. */
async function checkCurrentPassword(
  services: Services,
  account: Account,
  password: string | undefined,
) {
  if (password === undefined) {
    throw invalidField('currentPassword', 'required', 'Fill this in.');
  }
  const guess = guessAt(account.id, 'session', account.id);
  await checkWait(services.database.db, guess, services.clock.now());
  const right = await passwordMatches(account.passwordHash, password);
  await transact(services, asAuthor(account), async write => {
    await settleGuess(write, guess, right);
    if (!right) {
      await audit(write, {
        action: 'password_change_failed',
        providerId: account.id,
      });
    }
  });
  if (!right) {
    throw invalidField(
      'currentPassword',
      'wrong_password',
      'This is not your current password.',
    );
  }
}

export async function changePassword(
  services: Services,
  session: Session,
  {newPassword, currentPassword}: ChangePassword,
  post: Post,
): Promise<SignedIn> {
  const account = await readAccount(services.database.db, session.providerId);
  if (!session.temporary) {
    await checkCurrentPassword(services, account, currentPassword);
  }
  await checkNewPassword(newPassword, account);
  const passwordHash = await hashPassword(newPassword);

  const signedIn = await transact(services, asAuthor(account), outer =>
    withProvider(outer, account.id, async write => {
      if (write.disabled) {
        throw accountDisabled(account.id);
      }
      // The session may have ended, or used up its one forced change, during the hash.
      const live = await selectLiveSessions(write.db, account.id, write.now)
        .where('id', '=', session.id)
        .executeTakeFirst();
      if (live?.temporary !== Number(session.temporary)) {
        throw unauthorized();
      }
      await replacePassword(write, passwordHash, {keepSessionId: session.id});
      await audit(write, {action: 'password_changed', providerId: account.id});
      return {
        ...(await restartSession(write, session.id)),
        provider: await readProvider(write.db, account.id),
        mustChangePassword: false,
      };
    }),
  );
  if (signedIn.provider.email) {
    post(passwordChangedMail(signedIn.provider.email));
  }
  return signedIn;
}
