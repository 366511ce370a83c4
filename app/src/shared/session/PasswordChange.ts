import type {ChangePassword, SignedIn} from '@doctor-companion/domain';
import {changePasswordRequest} from '../../services/api/auth';
import type {ApiClient} from '../../services/http/ApiClient';
import {refusalOf} from '../../services/http/failure';

/**
 * Changes a password over a bad connection. When the reply is lost, only a
 * sign-in with the new password can tell whether the change was made.
 */
export class PasswordChange {
  /** Sent, but never answered. It is kept in memory only. */
  private inDoubt: string | undefined;
  private confirmed: string | undefined;

  constructor(
    private readonly signIn: (password: string) => Promise<SignedIn>,
  ) {}

  async run(client: ApiClient, fields: ChangePassword) {
    this.confirmed = undefined;
    // A fresh token cannot expire halfway through. If an earlier try got
    // through after all, this is also where that comes to light.
    await client.renew();
    if (this.confirmed === fields.newPassword) {
      return;
    }
    await client.replaceTokens(async () => {
      try {
        const {reply} = await client.attempt(changePasswordRequest(fields));
        this.inDoubt = undefined;
        return reply;
      } catch (error) {
        if (refusalOf(error)) {
          throw error;
        }
        this.inDoubt = fields.newPassword;
        return (await this.settleDoubt()) ?? Promise.reject(error);
      }
    });
  }

  /** The session that the password in doubt opens, if it does. Rejects while offline. */
  async settleDoubt(): Promise<SignedIn | undefined> {
    if (this.inDoubt === undefined) {
      return undefined;
    }
    const signedIn = await this.signIn(this.inDoubt).catch(error =>
      refusalOf(error)?.status === 401 ? undefined : Promise.reject(error),
    );
    this.confirmed = signedIn && this.inDoubt;
    this.inDoubt = undefined;
    return signedIn;
  }
}
