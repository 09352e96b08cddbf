import { Screen, ScreenHeader } from '../../components/ui';

export function TeamsScreen() {
  return (
    <Screen>
      <ScreenHeader title="Teams" />
    </Screen>
  );
}
