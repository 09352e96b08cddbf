import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { usePreference } from '../../hooks/usePreference';
import { ThemeProvider, type ThemeName } from '../../theme';

export function useSystemThemeName(): ThemeName {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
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
