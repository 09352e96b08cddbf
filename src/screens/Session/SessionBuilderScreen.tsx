import { Screen, ScreenHeader } from '../../components/ui';

export function SessionBuilderScreen() {
  return (
    <Screen>
      <ScreenHeader title="SessionBuilder" />
    </Screen>
  );
}
