import { Screen, ScreenHeader } from '../../components/ui';

export function SubscriptionScreen() {
  return (
    <Screen>
      <ScreenHeader title="Subscription" />
    </Screen>
  );
}
