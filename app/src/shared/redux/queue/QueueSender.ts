import {DAY_MS, SECOND_MS} from '@doctor-companion/domain';
import {healthRequest} from '../../../services/api/sync';
import {now} from '../../../services/clock';
import type {ApiClient} from '../../../services/http/ApiClient';
import {RequestFailure} from '../../../services/http/failure';
import {oneAtATime} from '../../../utils/oneAtATime';
import {recordsReceived} from '../cache';
import type {AppStore} from '../store';
import {deliveryOf} from './changes';
import {selectWaiting} from './selectors';
import {accepted, wasSetAside, type QueuedAction, type SetAside} from './slice';

/** After this long the server no longer knows a client id, and could apply it twice. */
const REPLAY_MS = 30 * DAY_MS;
const FAULTS_BEFORE_SETTING_ASIDE = 5;

/** Sends the queue in order, one action at a time. */
export class QueueSender {
  private stopped = false;
  private notBefore = 0;
  private faults = {id: '', count: 0};

  constructor(
    private readonly store: AppStore,
    private readonly client: ApiClient,
    private readonly catchUp: () => Promise<boolean>,
  ) {}

  /** Resolves when the queue is empty, or must wait for a later call. */
  readonly drain = oneAtATime(async () => {
    let moving = Date.now() >= this.notBefore;
    while (moving && !this.stopped) {
      const [next] = selectWaiting(this.store.getState());
      moving = next !== undefined && (await this.settle(next));
    }
  });

  stop() {
    this.stopped = true;
  }

  /** Whether the action is out of the way of the next one. */
  private async settle(action: QueuedAction): Promise<boolean> {
    const why: SetAside | 'sent' | 'later' =
      now() - action.queuedAt > REPLAY_MS
        ? {cause: 'tooOld'}
        : await this.send(action).catch(error => this.judge(action, error));
    if (typeof why === 'object') {
      this.store.dispatch(wasSetAside({id: action.id, ...why}));
      await this.catchUp();
    }
    return why !== 'later';
  }

  private async send(action: QueuedAction): Promise<'sent' | 'later'> {
    const {request, into} = deliveryOf(action);
    const {reply, replayed} = await this.client.exchange({
      ...request,
      clientId: action.id,
    });
    if (!replayed) {
      this.store.dispatch(recordsReceived({[into]: [reply]}));
    } else if (!(await this.catchUp())) {
      return 'later';
    }
    this.store.dispatch(accepted({id: action.id, updatedAt: reply.updatedAt}));
    return 'sent';
  }

  private async judge(
    action: QueuedAction,
    error: unknown,
  ): Promise<SetAside | 'later'> {
    if (!(error instanceof RequestFailure)) {
      throw error;
    }
    const {kind, status, body, retryAfterSeconds} = error;
    if (kind === 'fault') {
      return (await this.failsAlone(action)) ? {cause: 'fault'} : 'later';
    }
    this.notBefore = Date.now() + retryAfterSeconds * SECOND_MS;
    const paused = status === 401 || body?.code === 'password_change_required';
    if (kind === 'offline' || status === 429 || paused) {
      return 'later';
    }
    const cause =
      status === 409 ? 'conflict' : status === 404 ? 'gone' : 'refused';
    const fields = Object.values(body?.fields ?? {});
    return {cause, message: fields[0]?.message ?? body?.message};
  }

  /** Whether this one action keeps failing on a server that is otherwise well. */
  private async failsAlone({id}: QueuedAction): Promise<boolean> {
    const healthy = await this.client.send(healthRequest()).then(
      () => true,
      () => false,
    );
    const before = this.faults.id === id ? this.faults.count : 0;
    const count = healthy ? before + 1 : 0;
    this.faults = {id, count: count % FAULTS_BEFORE_SETTING_ASIDE};
    return count === FAULTS_BEFORE_SETTING_ASIDE;
  }
}
