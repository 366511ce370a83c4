import {createContext, useContext, useSyncExternalStore} from 'react';
import type {Session, SessionState} from './Session';

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) {
    throw new Error('There is no SessionContext above this component.');
  }
  return session;
}

export function useSessionState(): SessionState {
  const {subscribe, getState} = useSession();
  return useSyncExternalStore(subscribe, getState);
}
