import SunMoon from 'lucide-react-native/icons/sun-moon';
import { StyleSheet, View } from 'react-native';
import { usePreference } from '../../hooks/usePreference';
import { spacing } from '../../theme';
import { ListRow, SegmentedControl } from '../ui';

const THEME_MODES = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function ThemeRow() {
  const [themeMode, setThemeMode] = usePreference('themeMode');
  return (
    <View>
      <ListRow icon={SunMoon} title="Theme" />
      <SegmentedControl
        options={THEME_MODES}
        value={themeMode}
        onChange={setThemeMode}
        style={styles.control}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  control: { marginHorizontal: spacing.lg, marginBottom: spacing.lg },
});
