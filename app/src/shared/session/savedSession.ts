import {tokensSchema} from '@doctor-companion/domain';
import {z} from 'zod';
import type {Device} from '../../services/device';
import {bestEffort} from '../../utils/bestEffort';

const LAST_USER = 'lastUser';

const lastUserSchema = z.object({
  providerId: z.string(),
  identifier: z.string(),
});
export type LastUser = z.infer<typeof lastUserSchema>;

const credentialsSchema = lastUserSchema.extend({
  tokens: tokensSchema,
  mustChangePassword: z.boolean(),
  clockOffsetMs: z.number(),
});
export type Credentials = z.infer<typeof credentialsSchema>;

/** What the phone has to say at start-up. `unreadable` must lead to no deleting. */
type Saved =
  {lastUser: LastUser | null; credentials: Credentials | null} | 'unreadable';

/**
 * A session across restarts: its tokens in the keychain, and whose it is in
 * ordinary storage. The keychain outlives an uninstall and storage does not, so
 * tokens without their note were left by an earlier install.
 */
export class SavedSession {
  private steps: Promise<unknown> = Promise.resolve();

  constructor(private readonly device: Device) {}

  async read(): Promise<Saved> {
    const {storage, keychain} = this.device;
    try {
      const note = await storage.getItem(LAST_USER);
      if (note === null) {
        await bestEffort(keychain.clear());
        return {lastUser: null, credentials: null};
      }
      const lastUser = lastUserSchema.parse(JSON.parse(note));
      const secret = await keychain.read();
      const credentials = secret
        ? credentialsSchema.parse(JSON.parse(secret))
        : null;
      const isTheirs = credentials?.providerId === lastUser.providerId;
      return {lastUser, credentials: isTheirs ? credentials : null};
    } catch {
      return 'unreadable';
    }
  }

  async lastUser(): Promise<LastUser | undefined> {
    const note = await this.device.storage.getItem(LAST_USER);
    return note === null ? undefined : lastUserSchema.parse(JSON.parse(note));
  }

  save(credentials: Credentials) {
    const note = JSON.stringify(lastUserSchema.parse(credentials));
    return this.inOrder(
      () => this.device.storage.setItem(LAST_USER, note),
      () => this.device.keychain.write(JSON.stringify(credentials)),
    );
  }

  dropTokens() {
    return this.inOrder(() => this.device.keychain.clear());
  }

  forget() {
    return this.inOrder(
      () => this.device.storage.removeItem(LAST_USER),
      () => this.device.keychain.clear(),
    );
  }

  /** In order, so that a slow save cannot land after the sign-out that follows it. */
  private async inOrder(...steps: (() => Promise<void>)[]) {
    for (const step of steps) {
      this.steps = bestEffort(this.steps.then(step));
    }
    await this.steps;
  }
}
