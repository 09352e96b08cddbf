import { Screen, TabHeader } from '../../components/ui';

export function ClubScreen() {
  return (
    <Screen>
      <TabHeader title="Club" />
    </Screen>
  );
}
