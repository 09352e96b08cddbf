import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  darkColors,
  darkTones,
  lightColors,
  lightTones,
  type Colors,
  type Tone,
  type ToneColors,
} from './colors';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  tones: Record<Tone, ToneColors>;
}

export type ThemeName = 'light' | 'dark' | 'navy';

const themes: Record<ThemeName, Theme> = {
  light: { isDark: false, colors: lightColors, tones: lightTones },
  dark: { isDark: true, colors: darkColors, tones: darkTones },
  navy: {
    isDark: true,
    colors: {
      ...darkColors,
      background: darkColors.navy,
      surface: darkColors.navy,
    },
    tones: darkTones,
  },
};

const ThemeContext = createContext(themes.light);

interface ThemeProviderProps {
  /** `navy` is for full-screen boards, which look the same in both themes. */
  name: ThemeName;
  children: ReactNode;
}

export function ThemeProvider({ name, children }: ThemeProviderProps) {
  return <ThemeContext value={themes[name]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet for the current theme. Each sheet is built once. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(buildStyles: (theme: Theme) => Styles): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles =
      stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
