import { Screen, ScreenHeader } from '../../components/ui';

export function RunSessionScreen() {
  return (
    <Screen>
      <ScreenHeader title="RunSession" />
    </Screen>
  );
}
