import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppTheme } from './components/App/AppTheme';
import { CrashScreen } from './components/App/CrashScreen';
import { DataProvider } from './components/Sync/DataProvider';
import { ConfirmProvider, FlashHost } from './components/ui';
import { LocaleProvider } from './hooks/useLocale';
import { RootNavigator } from './navigators/RootNavigator';
import { ServicesContext } from './services/ServicesContext';
import type { Services } from './services/types';

function AppContent() {
  return (
    <DataProvider>
      <AppTheme>
        <LocaleProvider>
          <ConfirmProvider>
            <RootNavigator />
          </ConfirmProvider>
          <FlashHost />
        </LocaleProvider>
      </AppTheme>
    </DataProvider>
  );
}

export function App({ services }: { services: Services }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <ErrorBoundary FallbackComponent={CrashScreen}>
              <AppContent />
            </ErrorBoundary>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
