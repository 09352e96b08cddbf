import { useSyncExternalStore, type ReactNode } from 'react';
import { Appearance } from 'react-native';
import { usePreference } from '../../hooks/usePreference';
import { ThemeProvider, type ThemeName } from '../../theme';

function subscribeToAppearance(onChange: () => void): () => void {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
}

export function useSystemThemeName(): ThemeName {
  const colorScheme = useSyncExternalStore(subscribeToAppearance, () =>
    Appearance.getColorScheme(),
  );
  return colorScheme === 'dark' ? 'dark' : 'light';
}

/** Provides the theme that the coach chose in Settings. */
export function AppTheme({ children }: { children: ReactNode }) {
  const [themeMode] = usePreference('themeMode');
  const systemThemeName = useSystemThemeName();
  return (
    <ThemeProvider name={themeMode === 'system' ? systemThemeName : themeMode}>
      {children}
    </ThemeProvider>
  );
}
