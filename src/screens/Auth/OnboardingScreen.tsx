import { Screen, ScreenHeader } from '../../components/ui';

export function OnboardingScreen() {
  return (
    <Screen>
      <ScreenHeader title="Onboarding" />
    </Screen>
  );
}
