import { Screen, ScreenHeader } from '../../components/ui';

export function WelcomeScreen() {
  return (
    <Screen>
      <ScreenHeader title="Welcome" />
    </Screen>
  );
}
