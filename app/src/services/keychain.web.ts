import type {Keychain} from './device';

const ENTRY = 'keychain';

/** A browser has no keychain, so its tokens last only as long as the tab. */
export const keychain: Keychain = {
  read: async () => sessionStorage.getItem(ENTRY),
  write: async secret => sessionStorage.setItem(ENTRY, secret),
  clear: async () => sessionStorage.removeItem(ENTRY),
};
