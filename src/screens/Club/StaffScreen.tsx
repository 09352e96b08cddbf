import { Screen, ScreenHeader } from '../../components/ui';

export function StaffScreen() {
  return (
    <Screen>
      <ScreenHeader title="Staff" />
    </Screen>
  );
}
