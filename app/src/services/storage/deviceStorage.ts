import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {KeyValueStore} from './chunks';

export const deviceStorage: KeyValueStore =
  createAsyncStorage('doctor-companion');

/** A phone's storage outlives the app, so closing it loses nothing. */
export function askBeforeClosing(_hasUnsentWork: () => boolean) {}
