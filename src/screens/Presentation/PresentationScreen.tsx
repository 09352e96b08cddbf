import { Screen, ScreenHeader } from '../../components/ui';

export function PresentationScreen() {
  return (
    <Screen>
      <ScreenHeader title="Presentation" />
    </Screen>
  );
}
