import { Screen, ScreenHeader } from '../../components/ui';

export function RecentlyDeletedScreen() {
  return (
    <Screen>
      <ScreenHeader title="RecentlyDeleted" />
    </Screen>
  );
}
