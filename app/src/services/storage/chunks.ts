import {nanoid} from 'nanoid';

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/**
 * Android cannot read back an entry above about 2 MB. At three bytes for each
 * UTF-16 unit at most, a chunk stays under 1 MB.
 */
const CHUNK_LENGTH = 300_000;

type Index = {value: unknown} | {chunks: string[]};

export async function readValue(
  store: KeyValueStore,
  key: string,
): Promise<unknown> {
  const stored = await store.getItem(key);
  if (stored === null) {
    return undefined;
  }
  const index: Index = JSON.parse(stored);
  if ('value' in index) {
    return index.value;
  }
  const chunks = await Promise.all(
    index.chunks.map(chunk => store.getItem(chunk)),
  );
  if (chunks.includes(null)) {
    throw new Error(`A chunk of ${key} is missing.`);
  }
  return JSON.parse(chunks.join(''));
}

function split(json: string): string[] {
  const chunks = [];
  for (let start = 0, end; start < json.length; start = end) {
    end = start + CHUNK_LENGTH;
    // Half a surrogate pair would not survive native storage.
    if (/[\ud800-\udbff]/.test(json.charAt(end - 1))) {
      end++;
    }
    chunks.push(json.slice(start, end));
  }
  return chunks;
}

/** The index is written last, so a write that is cut short leaves the old value whole. */
export async function writeValue(
  store: KeyValueStore,
  key: string,
  value: unknown,
) {
  const json = JSON.stringify(value);
  const chunks: string[] = [];
  if (json.length <= CHUNK_LENGTH) {
    await store.setItem(key, `{"value":${json}}`);
  } else {
    for (const chunk of split(json)) {
      const chunkKey = `${key}/${nanoid()}`;
      await store.setItem(chunkKey, chunk);
      chunks.push(chunkKey);
    }
    await store.setItem(key, JSON.stringify({chunks}));
  }
  await removeBelow(store, key, chunks);
}

/** Removes every entry under `key/`, but for those to keep. */
export async function removeBelow(
  store: KeyValueStore,
  key: string,
  keep: string[] = [],
) {
  for (const stored of await store.getAllKeys()) {
    if (stored.startsWith(`${key}/`) && !keep.includes(stored)) {
      await store.removeItem(stored);
    }
  }
}

export async function removeValue(store: KeyValueStore, key: string) {
  await store.removeItem(key);
  await removeBelow(store, key);
}
