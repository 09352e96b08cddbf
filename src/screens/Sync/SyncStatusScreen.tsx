import { Screen, ScreenHeader } from '../../components/ui';

export function SyncStatusScreen() {
  return (
    <Screen>
      <ScreenHeader title="SyncStatus" />
    </Screen>
  );
}
