import {MINUTE_MS, type Page, type Tokens} from '@doctor-companion/domain';
import {nanoid} from 'nanoid';
import {refreshRequest} from '../api/auth';
import {RequestFailure, refusalOf} from './failure';
import type {Answer, ApiRequest, Transport} from './transport';

const RETRY_WINDOW_MS = 10 * MINUTE_MS;

export interface SessionHooks {
  /** Called with new tokens before they are used. It must not throw. */
  saveTokens(tokens: Tokens): Promise<void>;
  /** A last chance to get tokens, once the refresh token has been refused. */
  rescue(): Promise<Tokens | undefined>;
  ended(reason: 'expired' | 'disabled'): void;
}

/** One session's requests: its bearer token, and one renewal shared by all of them. */
export class ApiClient {
  /** Told after every request whether our API answered. */
  onReachability: (reachable: boolean) => void = () => {};

  private renewal: Promise<unknown> | undefined;
  private unanswered:
    {request: string; clientId: string; at: number} | undefined;

  constructor(
    private readonly transport: Transport,
    private tokens: Tokens,
    private readonly hooks: SessionHooks,
  ) {}

  get accessToken(): string {
    return this.tokens.accessToken;
  }

  async send<Reply>(request: ApiRequest<Reply>): Promise<Reply> {
    return (await this.exchange(request)).reply;
  }

  /** Every item of a list. */
  async sendForAll<Item>(request: ApiRequest<Page<Item>>): Promise<Item[]> {
    const items: Item[] = [];
    let cursor: string | null | undefined;
    while (cursor !== null) {
      const page = await this.send({
        ...request,
        params: {...request.params, cursor},
      });
      items.push(...page.items);
      cursor = page.nextCursor;
    }
    return items;
  }

  /**
   * A write without a client id gets one, and shares it with a double tap or a
   * retry of the same write, so that the server applies it once.
   */
  async exchange<Reply>(request: ApiRequest<Reply>): Promise<Answer<Reply>> {
    if (request.method === 'GET' || request.clientId) {
      return this.authorized(request);
    }
    const text = JSON.stringify([request.method, request.url, request.data]);
    const at = Date.now();
    if (
      this.unanswered?.request !== text ||
      at - this.unanswered.at > RETRY_WINDOW_MS
    ) {
      this.unanswered = {request: text, clientId: nanoid(), at};
    }
    const write = this.unanswered;
    const answer = await this.authorized({
      ...request,
      clientId: write.clientId,
    });
    if (this.unanswered === write) {
      this.unanswered = undefined;
    }
    return answer;
  }

  renew(): Promise<unknown> {
    return this.renewal ?? this.replaceTokens(() => this.refresh());
  }

  /** Requests that meet a 401 meanwhile wait for these tokens, and ask for no others. */
  replaceTokens<Fresh extends Tokens>(
    obtain: () => Promise<Fresh>,
  ): Promise<Fresh> {
    const renewal = obtain()
      .then(async fresh => {
        const {accessToken, refreshToken, sessionExpiresAt} = fresh;
        const tokens = {accessToken, refreshToken, sessionExpiresAt};
        await this.hooks.saveTokens(tokens);
        this.tokens = tokens;
        return fresh;
      })
      .finally(() => (this.renewal = undefined));
    this.renewal = renewal;
    return renewal;
  }

  /** One try, with the present token. */
  async attempt<Reply>(request: ApiRequest<Reply>): Promise<Answer<Reply>> {
    try {
      const answer = await this.transport(request, this.accessToken);
      this.onReachability(true);
      return answer;
    } catch (error) {
      const refusal = refusalOf(error);
      this.onReachability(refusal !== undefined);
      if (refusal?.body?.code === 'account_disabled') {
        this.hooks.ended('disabled');
      }
      throw error;
    }
  }

  private async authorized<Reply>(
    request: ApiRequest<Reply>,
  ): Promise<Answer<Reply>> {
    const used = this.tokens;
    try {
      return await this.attempt(request);
    } catch (error) {
      if (refusalOf(error)?.status !== 401) {
        throw error;
      }
      if (this.tokens === used) {
        // Whatever stops the renewal says nothing against this request.
        await this.renew().catch(() =>
          Promise.reject(new RequestFailure('offline')),
        );
      }
      return this.attempt(request);
    }
  }

  private async refresh(): Promise<Tokens> {
    try {
      return (await this.attempt(refreshRequest(this.tokens.refreshToken)))
        .reply;
    } catch (error) {
      if (refusalOf(error)?.status === 401) {
        const rescued = await this.hooks.rescue();
        if (rescued) {
          return rescued;
        }
        this.hooks.ended('expired');
      }
      throw error;
    }
  }
}
