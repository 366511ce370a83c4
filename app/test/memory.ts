/** AsyncStorage in memory. Like Android's, it cannot hold a large entry. */
export function memoryStorage() {
  const entries = new Map();
  return {
    entries,
    text: () => JSON.stringify([...entries]),
    getItem: async key => entries.get(key) ?? null,
    async setItem(key, value) {
      const bytes = Buffer.from(value);
      if (bytes.length > 1_000_000) {
        throw new Error('Row too big');
      }
      entries.set(key, bytes.toString());
    },
    removeItem: async key => entries.delete(key),
    getAllKeys: async () => [...entries.keys()],
  };
}

export function memoryKeychain() {
  const keychain = {
    secret: null,
    read: async () => keychain.secret,
    write: async secret => (keychain.secret = secret),
    clear: async () => (keychain.secret = null),
  };
  return keychain;
}
