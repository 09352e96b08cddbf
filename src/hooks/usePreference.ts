import {
  PREFERENCES,
  type PreferenceKey,
  type Preferences,
} from '../store/preferences';
import { usePersistedValue } from './usePersistedValue';

/** `const [sort, setSort] = usePreference('librarySort');` */
export function usePreference<Key extends PreferenceKey>(key: Key) {
  return usePersistedValue<Preferences[Key]>(PREFERENCES[key]);
}
