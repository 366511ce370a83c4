import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type {Keychain} from './device';

const ENTRY = {service: 'com.doctorcompanion.session'};

export const keychain: Keychain = {
  async read() {
    const entry = await getGenericPassword(ENTRY);
    return entry ? entry.password : null;
  },
  async write(secret) {
    await setGenericPassword('session', secret, {
      ...ENTRY,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async clear() {
    await resetGenericPassword(ENTRY);
  },
};
