import {normalizeIdentifier} from '@doctor-companion/domain';
import {dictionary} from '@zxcvbn-ts/language-common';
import {invalidField} from '../../http/errors';
import {passwordMatches} from '../passwords';
import type {Account} from '../profiles';

const WELL_KNOWN = new Set(dictionary['passwords-common']);

/** The checks on a new password that only the server can make. */
export async function checkNewPassword(
  password: string,
  account: Account,
): Promise<void> {
  const plain = normalizeIdentifier(password);
  if (WELL_KNOWN.has(plain)) {
    throw invalidField(
      'newPassword',
      'well_known',
      'This password is too well known. Choose another.',
    );
  }
  if (
    [account.username, account.email, account.email?.split('@')[0]].includes(
      plain,
    )
  ) {
    throw invalidField(
      'newPassword',
      'is_identifier',
      'Do not use your username or e-mail as the password.',
    );
  }
  if (
    account.temporaryUntil !== null &&
    (await passwordMatches(account.passwordHash, password))
  ) {
    throw invalidField(
      'newPassword',
      'is_temporary',
      'Choose a password other than the temporary one.',
    );
  }
}
