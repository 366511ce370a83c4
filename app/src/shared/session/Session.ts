import type {ChangePassword, SignIn} from '@doctor-companion/domain';
import {signInRequest, signOutRequest} from '../../services/api/auth';
import {clockOffsetMs, now, setClockOffset} from '../../services/clock';
import type {Device} from '../../services/device';
import {ApiClient} from '../../services/http/ApiClient';
import {refusalOf} from '../../services/http/failure';
import type {ApiRequest, Transport} from '../../services/http/transport';
import {bestEffort} from '../../utils/bestEffort';
import {ProviderStorage} from '../redux/persistence';
import {openProviderStore, type ProviderStore} from '../redux/store';
import {selectUnsentCount} from '../redux/unsent';
import {PasswordChange} from './PasswordChange';
import {SavedSession, type Credentials, type LastUser} from './savedSession';

export type SessionState =
  | {phase: 'starting'}
  | {phase: 'signedOut'; reason?: 'disabled'}
  | {
      phase: 'signedOut';
      reason: 'expired';
      identifier: string;
      waitingChanges: number;
    }
  | {phase: 'mustChangePassword'}
  | {phase: 'signedIn'; provider: ProviderStore};

interface Current {
  credentials: Credentials;
  client: ApiClient;
  passwordChange: PasswordChange;
  provider?: ProviderStore;
}

/** Who is signed in on this phone, and what becomes of their data when that ends. */
export class Session {
  private state: SessionState = {phase: 'starting'};
  private current: Current | undefined;
  private readonly listeners = new Set<() => void>();
  private readonly saved: SavedSession;

  constructor(
    private readonly transport: Transport,
    private readonly device: Device,
  ) {
    this.saved = new SavedSession(device);
  }

  readonly getState = () => this.state;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Picks up where the last run left off. It needs no connection. */
  async start() {
    const saved = await this.saved.read();
    if (saved === 'unreadable' || !saved.lastUser) {
      return this.show({phase: 'signedOut'});
    }
    if (!saved.credentials) {
      return this.expire(saved.lastUser);
    }
    setClockOffset(saved.credentials.clockOffsetMs);
    const current = this.begin(saved.credentials);
    const isPastItsEnd = () =>
      now() >= Date.parse(current.credentials.tokens.sessionExpiresAt);
    if (isPastItsEnd()) {
      // The phone's clock may be wrong, so the server is asked first.
      await bestEffort(current.client.renew());
    }
    return isPastItsEnd() ? this.end(current, 'expired') : this.enter(current);
  }

  /** A request that needs no session. Rejects with a `RequestFailure`. */
  async ask<Reply>(request: ApiRequest<Reply>): Promise<Reply> {
    return (await this.transport(request)).reply;
  }

  /** Rejects with a `RequestFailure`. */
  async signIn(fields: Omit<SignIn, 'deviceName'>) {
    const {provider, mustChangePassword, ...tokens} = await this.requestSignIn(
      fields,
    ).catch(async error => {
      const disabledId = refusalOf(error)?.body?.providerId;
      if (disabledId) {
        await bestEffort(this.storageOf(disabledId).wipe());
      }
      throw error;
    });
    const before = await bestEffort(this.saved.lastUser());
    if (before && before.providerId !== provider.id) {
      await bestEffort(this.storageOf(before.providerId).dropCache());
    }
    const credentials = {
      providerId: provider.id,
      identifier: fields.identifier,
      tokens,
      mustChangePassword,
      clockOffsetMs: clockOffsetMs(),
    };
    await this.saved.save(credentials);
    await this.enter(this.begin(credentials));
  }

  /** The forced change and the ordinary one. Rejects with a `RequestFailure`. */
  async changePassword(fields: ChangePassword) {
    const {current} = this;
    if (current) {
      await current.passwordChange.run(current.client, fields);
      await this.passwordWasSet(current);
    }
  }

  /** Works offline, and wipes this provider's data, unsent changes included. */
  async signOut() {
    const {current} = this;
    if (current) {
      const ending = this.end(current, 'signedOut');
      bestEffort(current.client.send(signOutRequest()));
      await ending;
    }
  }

  /** How many changes a sign-out would lose. */
  async countUnsent(): Promise<number> {
    const {provider, credentials} = this.current ?? {};
    if (provider) {
      return selectUnsentCount(provider.store.getState());
    }
    return credentials ? this.countStored(credentials) : 0;
  }

  private requestSignIn(fields: Omit<SignIn, 'deviceName'>) {
    return this.ask(signInRequest({...fields, deviceName: this.device.name}));
  }

  private begin(credentials: Credentials): Current {
    const {identifier} = credentials;
    const passwordChange = new PasswordChange(password =>
      this.requestSignIn({identifier, password}),
    );
    const client = new ApiClient(this.transport, credentials.tokens, {
      saveTokens: tokens => this.remember(current, {tokens}),
      rescue: () => passwordChange.settleDoubt(),
      ended: reason => this.end(current, reason),
    });
    const current: Current = {credentials, client, passwordChange};
    return (this.current = current);
  }

  private async remember(current: Current, change: Partial<Credentials>) {
    current.credentials = {
      ...current.credentials,
      ...change,
      clockOffsetMs: clockOffsetMs(),
    };
    if (current === this.current) {
      await this.saved.save(current.credentials);
    }
  }

  private async passwordWasSet(current: Current) {
    await this.remember(current, {mustChangePassword: false});
    await this.enter(current);
  }

  private async enter(current: Current) {
    if (current !== this.current || current.provider) {
      return;
    }
    const {mustChangePassword, providerId} = current.credentials;
    if (mustChangePassword) {
      return this.show({phase: 'mustChangePassword'});
    }
    current.provider = openProviderStore(
      this.storageOf(providerId),
      current.client,
    );
    this.show({phase: 'signedIn', provider: current.provider});
  }

  private async end(
    current: Current,
    reason: 'expired' | 'disabled' | 'signedOut',
  ) {
    if (current !== this.current) {
      return;
    }
    this.current = undefined;
    this.show({phase: 'starting'});
    await current.provider?.close();
    if (reason === 'expired') {
      return this.expire(current.credentials);
    }
    await bestEffort(this.storageOf(current.credentials.providerId).wipe());
    await this.saved.forget();
    this.show({
      phase: 'signedOut',
      reason: reason === 'disabled' ? reason : undefined,
    });
  }

  /** Drops the patients' data, and keeps the doctor's own work for their return. */
  private async expire(user: LastUser) {
    await bestEffort(this.storageOf(user.providerId).dropCache());
    await this.saved.dropTokens();
    this.show({
      phase: 'signedOut',
      reason: 'expired',
      identifier: user.identifier,
      waitingChanges: await this.countStored(user),
    });
  }

  private async countStored({providerId}: LastUser): Promise<number> {
    return (await bestEffort(this.storageOf(providerId).countQueued())) ?? 0;
  }

  private storageOf(providerId: string) {
    return new ProviderStorage(this.device.storage, providerId);
  }

  private show(state: SessionState) {
    this.state = state;
    this.listeners.forEach(listener => listener());
  }
}
