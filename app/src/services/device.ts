import type {KeyValueStore} from './storage/chunks';

export interface Keychain {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}

/** What a session needs of the phone. Tests bring their own. */
export interface Device {
  /** Shown in the list of signed-in devices. */
  name: string;
  keychain: Keychain;
  storage: KeyValueStore;
}
