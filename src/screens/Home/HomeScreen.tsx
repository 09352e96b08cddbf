import { Screen, TabHeader } from '../../components/ui';

export function HomeScreen() {
  return (
    <Screen>
      <TabHeader title="Home" />
    </Screen>
  );
}
