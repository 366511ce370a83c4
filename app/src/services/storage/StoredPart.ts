import {readValue, removeValue, writeValue, type KeyValueStore} from './chunks';

const RETRY_MS = 500;
const READS_BEFORE_GIVING_UP = 3;

type State = Record<string, unknown>;

export interface PartOptions {
  /** The server has it too, so starting empty is better than not starting. */
  replaceable?: boolean;
  /** How long to gather changes before writing them. */
  delayMs?: number;
}

function isSame(a: State, b: State | undefined): boolean {
  // redux-persist makes `_persist` anew at each start.
  return Object.keys(a).every(
    name => name === '_persist' || a[name] === b?.[name],
  );
}

/**
 * The storage under one persisted part of the store. Left to itself,
 * redux-persist answers a failed read by writing an empty state over the stored
 * one, and drops a failed write. Here a read is tried until it succeeds, nothing
 * is written before that, and a failed write is reported and tried again.
 */
export class StoredPart {
  private hasRead = false;
  private closed = false;
  private stored: State | undefined;
  private unwritten: State | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private writing = Promise.resolve();

  constructor(
    private readonly store: KeyValueStore,
    private readonly key: string,
    private readonly onHealth: (failing: boolean) => void,
    private readonly options: PartOptions = {},
  ) {}

  async getItem(): Promise<State | undefined> {
    const attempts = this.options.replaceable
      ? READS_BEFORE_GIVING_UP
      : Infinity;
    for (let attempt = 0; attempt < attempts && !this.closed; attempt++) {
      try {
        this.stored = (await readValue(this.store, this.key)) as
          State | undefined;
        break;
      } catch {
        this.onHealth(true);
        await new Promise<void>(resume => setTimeout(resume, RETRY_MS));
      }
    }
    this.hasRead = true;
    this.onHealth(false);
    return this.stored;
  }

  async setItem(_key: string, state: State) {
    if (this.hasRead && !this.closed) {
      this.unwritten = {...state};
      this.flushIn(this.options.delayMs ?? 0);
    }
  }

  removeItem() {
    return removeValue(this.store, this.key);
  }

  flush(): Promise<void> {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.writing = this.writing.then(() => this.write());
    return this.writing;
  }

  /** Resolves once nothing more will be written, so that a wipe is final. */
  close(): Promise<void> {
    this.closed = true;
    return this.flush();
  }

  private flushIn(delayMs: number) {
    if (!this.closed) {
      this.timer ??= setTimeout(() => this.flush(), delayMs);
    }
  }

  private async write() {
    const state = this.unwritten;
    this.unwritten = undefined;
    if (!state || isSame(state, this.stored)) {
      return;
    }
    this.stored = undefined;
    try {
      await writeValue(this.store, this.key, state).catch(error =>
        this.writeInPlace(state, error),
      );
      this.stored = state;
      this.onHealth(false);
    } catch {
      this.unwritten ??= state;
      this.onHealth(true);
      this.flushIn(RETRY_MS + (this.options.delayMs ?? 0));
    }
  }

  /** There may be room for one copy of a large value, but not for two. */
  private async writeInPlace(state: State, error: unknown) {
    if (!this.options.replaceable) {
      throw error;
    }
    await this.removeItem();
    await writeValue(this.store, this.key, state);
  }
}
