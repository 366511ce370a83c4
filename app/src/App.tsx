import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {PaperProvider} from 'react-native-paper';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import ErrorBoundary from './components/common/ErrorBoundary';
import Routes from './routes/Routes';
import {SessionContext} from './shared/session/context';
import {startSession} from './shared/session/startSession';
import {colors} from './styles';
import {paperTheme} from './styles/theme';
import './utils/language';

// Outside React, because Android may mount the app again in the same process.
const session = startSession();

export default function App() {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <PaperProvider theme={paperTheme}>
          <StatusBar barStyle="dark-content" />
          <SessionContext value={session}>
            <ErrorBoundary>
              <Routes />
            </ErrorBoundary>
          </SessionContext>
        </PaperProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1, backgroundColor: colors.mint},
});
