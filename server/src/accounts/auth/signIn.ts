import type {SignIn, SignedIn} from '@doctor-companion/domain';
import {audit} from '../../audit/record';
import {
  transact,
  withProvider,
  type ProviderWrite,
  type Write,
} from '../../db/writes';
import {ApiError, accountDisabled} from '../../http/errors';
import type {Services} from '../../services';
import {VISITOR, asAuthor, findAccount} from '../credentials';
import {passwordMatches} from '../passwords';
import {toProvider, readAccount} from '../profiles';
import {openSession} from '../sessions';
import {throwIfRefused} from './refusals';
import {
  checkWait,
  guessAt,
  rememberAddress,
  settleGuess,
  type Guess,
} from './waits';

export const invalidCredentials = () =>
  new ApiError(401, {
    code: 'invalid_credentials',
    message: 'The e-mail, username or password is not right.',
  });

const temporaryPasswordExpired = () =>
  new ApiError(401, {
    code: 'temporary_password_expired',
    message:
      'This temporary password has expired. Ask your facility for a new one.',
  });

async function refuse(write: Write, guess: Guess, refusal: ApiError) {
  await audit(write, {
    action: 'sign_in_failed',
    providerId: guess.providerId,
    detail: `${refusal.body.code} from ${guess.address}`,
  });
  return refusal;
}

/** The account is read again under its lock: it may have changed during the hash. */
async function admit(
  write: ProviderWrite,
  guess: Guess,
  matchedHash: string,
  deviceName: string,
): Promise<SignedIn | ApiError> {
  const account = await readAccount(write.db, write.providerId);
  const right = account.passwordHash === matchedHash;
  await settleGuess(write, guess, right);
  if (!right) {
    return refuse(write, guess, invalidCredentials());
  }
  if (write.disabled) {
    return refuse(write, guess, accountDisabled(account.id));
  }
  if (write.now >= (account.temporaryUntil ?? Infinity)) {
    return refuse(write, guess, temporaryPasswordExpired());
  }

  const temporary = account.temporaryUntil !== null;
  await rememberAddress(write, account.id, guess.address);
  await audit(write, {
    action: 'signed_in',
    providerId: account.id,
    detail: `from ${guess.address}`,
  });
  return {
    ...(await openSession(write, {deviceName, temporary})),
    provider: toProvider(account),
    mustChangePassword: temporary,
  };
}

export async function signIn(
  services: Services,
  {identifier, password, deviceName}: SignIn,
  address: string,
): Promise<SignedIn> {
  const {db} = services.database;
  const account = await findAccount(db, identifier);
  const guess = guessAt(identifier, address, account?.id);
  await checkWait(db, guess, services.clock.now());

  const right = await passwordMatches(account?.passwordHash, password);
  if (!account || !right) {
    throw await transact(services, VISITOR, async write => {
      await settleGuess(write, guess, false);
      return refuse(write, guess, invalidCredentials());
    });
  }
  return throwIfRefused(
    await transact(services, asAuthor(account), write =>
      withProvider(write, account.id, locked =>
        admit(
          locked,
          guess,
          account.passwordHash,
          deviceName?.trim() || 'Unnamed device',
        ),
      ),
    ),
  );
}
