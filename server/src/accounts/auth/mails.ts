import {RESET_CODE_MINUTES} from '@doctor-companion/domain';
import type {Mail} from '../../services';

/** Starts sending. No reply waits for a mail server, or learns how it fared. */
export type Post = (mail: Mail) => void;

export function resetCodeMail(to: string, code: string): Mail {
  return {
    to,
    subject: 'Your Doctor Companion reset code',
    text: `Enter this code in the app to set a new password:

${code}

It works once, for ${RESET_CODE_MINUTES} minutes. Nobody from your facility will ask you for it.
If you did not ask for a code, ignore this message. Your password is unchanged.
`,
  };
}

export function passwordChangedMail(to: string): Mail {
  return {
    to,
    subject: 'Your Doctor Companion password was changed',
    text: `The password of your account was changed, and your other devices were signed out.

If this was not you, tell your facility's administration at once.
`,
  };
}
