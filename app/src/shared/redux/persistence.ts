import type {Reducer} from '@reduxjs/toolkit';
import {persistReducer} from 'redux-persist';
import {
  readValue,
  removeBelow,
  removeValue,
  type KeyValueStore,
} from '../../services/storage/chunks';
import {StoredPart, type PartOptions} from '../../services/storage/StoredPart';
import type {QueueState} from './queue/slice';

/** Raise this, with a `migrate` step, when a stored shape changes. */
const FORMAT_VERSION = 1;

const PARTS = {
  // Writing a full cache is slow, so it waits until the tap has been answered.
  cache: {replaceable: true, delayMs: 1500},
  status: {replaceable: true},
  queue: {},
  editor: {},
} satisfies Record<string, PartOptions>;

type Part = keyof typeof PARTS;

/** Everything that the phone stores for one provider. */
export class ProviderStorage {
  private readonly folder: string;
  private readonly parts: StoredPart[] = [];

  constructor(
    private readonly storage: KeyValueStore,
    providerId: string,
  ) {
    this.folder = `providers/${providerId}`;
  }

  persist<State>(
    part: Part,
    reducer: Reducer<State>,
    onHealth: (part: Part, failing: boolean) => void,
    whitelist?: (keyof State & string)[],
  ) {
    const report = (failing: boolean) => onHealth(part, failing);
    const storage = new StoredPart(
      this.storage,
      this.keyOf(part),
      report,
      PARTS[part],
    );
    this.parts.push(storage);
    const config = {
      key: part,
      version: FORMAT_VERSION,
      storage,
      whitelist,
      // A time-out would start with an empty state, and then store it.
      timeout: 0,
      // The storage turns the state into JSON itself, once instead of twice.
      serialize: false,
      deserialize: false,
    };
    return persistReducer(config, reducer);
  }

  async flush() {
    await Promise.all(this.parts.map(part => part.flush()));
  }

  async close() {
    await Promise.all(this.parts.map(part => part.close()));
  }

  async countQueued(): Promise<number> {
    const queue = (await readValue(this.storage, this.keyOf('queue'))) as
      QueueState | undefined;
    return queue?.actions.length ?? 0;
  }

  async dropCache() {
    await removeValue(this.storage, this.keyOf('cache'));
    await removeValue(this.storage, this.keyOf('status'));
  }

  wipe() {
    return removeBelow(this.storage, this.folder);
  }

  private keyOf(part: Part) {
    return `${this.folder}/${part}`;
  }
}
