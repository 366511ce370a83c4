import {Platform} from 'react-native';
import {createTransport} from '../../services/http/transport';
import {keychain} from '../../services/keychain';
import {API_URL} from '../../services/settings';
import {
  askBeforeClosing,
  deviceStorage,
} from '../../services/storage/deviceStorage';
import {selectUnsentCount} from '../redux/unsent';
import {Session} from './Session';

function deviceName(): string {
  switch (Platform.OS) {
    case 'android':
      return `${Platform.constants.Manufacturer} ${Platform.constants.Model}`;
    case 'ios':
      return Platform.isPad ? 'iPad' : 'iPhone';
    default:
      return 'Web browser';
  }
}

/** The session of this phone, on its real keychain and storage. */
export function startSession(): Session {
  const device = {name: deviceName(), keychain, storage: deviceStorage};
  const session = new Session(createTransport(API_URL), device);
  askBeforeClosing(() => {
    const state = session.getState();
    if (state.phase !== 'signedIn') {
      return 'waitingChanges' in state && state.waitingChanges > 0;
    }
    state.provider.flush();
    return selectUnsentCount(state.provider.store.getState()) > 0;
  });
  session.start();
  return session;
}
