import { Screen, ScreenHeader } from '../../components/ui';

export function EventDetailsScreen() {
  return (
    <Screen>
      <ScreenHeader title="EventDetails" />
    </Screen>
  );
}
