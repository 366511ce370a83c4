import {NavigationContainer} from '@react-navigation/native';
import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Provider} from 'react-redux';
import {PersistGate} from 'redux-persist/integration/react';
import Confirmation from '../components/common/Confirmation';
import Loading from '../components/common/Loading';
import {useAppSelector} from '../shared/redux/hooks';
import {keepInStep} from '../shared/redux/keepInStep';
import {selectStorageFailing} from '../shared/redux/selectors';
import type {ProviderStore} from '../shared/redux/store';
import {useSessionState} from '../shared/session/context';
import {navigationTheme} from '../styles/theme';
import SignedInStack from './SignedInStack';
import SignedOutStack from './SignedOutStack';

function Navigation({children}: {children: ReactNode}) {
  return (
    <Confirmation>
      <NavigationContainer
        theme={navigationTheme}
        documentTitle={{enabled: false}}>
        {children}
      </NavigationContainer>
    </Confirmation>
  );
}

function Restoring() {
  const {t} = useTranslation();
  const failing = useAppSelector(selectStorageFailing);
  return <Loading failure={failing ? t('start.storage') : undefined} />;
}

function SignedIn({provider}: {provider: ProviderStore}) {
  useEffect(() => keepInStep(provider), [provider]);
  return (
    <Provider store={provider.store}>
      <PersistGate persistor={provider.persistor} loading={<Restoring />}>
        <Navigation>
          <SignedInStack />
        </Navigation>
      </PersistGate>
    </Provider>
  );
}

/** Shows one of the two stacks. No screen outlives the session that opened it. */
export default function Routes() {
  const session = useSessionState();
  switch (session.phase) {
    case 'starting':
      return <Loading />;
    case 'signedIn':
      return <SignedIn provider={session.provider} />;
    default:
      return (
        <Navigation>
          <SignedOutStack />
        </Navigation>
      );
  }
}
