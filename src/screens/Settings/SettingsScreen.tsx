import { Screen, ScreenHeader } from '../../components/ui';

export function SettingsScreen() {
  return (
    <Screen>
      <ScreenHeader title="Settings" />
    </Screen>
  );
}
