import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashScreen } from './components/App/CrashScreen';
import { ConfirmProvider, FlashHost } from './components/ui';
import { LocaleProvider } from './hooks/useLocale';
import { RootNavigator } from './navigators/RootNavigator';
import { ServicesContext } from './services/ServicesContext';
import type { Services } from './services/types';
import { ThemeProvider } from './theme';

export function App({ services }: { services: Services }) {
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <ThemeProvider name={systemThemeName}>
              <ErrorBoundary FallbackComponent={CrashScreen}>
                <LocaleProvider>
                  <ConfirmProvider>
                    <RootNavigator />
                  </ConfirmProvider>
                  <FlashHost />
                </LocaleProvider>
              </ErrorBoundary>
            </ThemeProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
