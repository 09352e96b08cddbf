import { Screen, TabHeader } from '../../components/ui';

export function PlansScreen() {
  return (
    <Screen>
      <TabHeader title="Plans" />
    </Screen>
  );
}
