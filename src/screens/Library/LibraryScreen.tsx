import { Screen, TabHeader } from '../../components/ui';

export function LibraryScreen() {
  return (
    <Screen>
      <TabHeader title="Library" />
    </Screen>
  );
}
