import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { AppState } from 'react-native';
import { shallowEqual } from 'react-redux';
import {
  createDateFormatter,
  type DateFormatter,
} from '../domain/dateFormatter';
import type { LocaleSettings } from '../services/locale/types';
import { useServices } from './useServices';

export type Locale = LocaleSettings & DateFormatter;

const LocaleContext = createContext<Locale | undefined>(undefined);

/** Reads the device's locale settings, and again each time the app returns to the foreground. */
export function LocaleProvider({ children }: { children: ReactNode }) {
  const { locale } = useServices();
  const [settings, setSettings] = useState(() => locale.getSettings());

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => {
      const current = locale.getSettings();
      setSettings(previous =>
        shallowEqual(previous, current) ? previous : current,
      );
    });
    return () => subscription.remove();
  }, [locale]);

  const value = useMemo(
    () => ({
      ...settings,
      ...createDateFormatter(settings.languageTag, settings.uses24HourClock),
    }),
    [settings],
  );
  return <LocaleContext value={value}>{children}</LocaleContext>;
}

/** The device's settings and date formats. The value changes when the time zone or a setting does. */
export function useLocale(): Locale {
  const locale = useContext(LocaleContext);
  if (!locale) {
    throw new Error('useLocale requires a LocaleProvider ancestor');
  }
  return locale;
}
