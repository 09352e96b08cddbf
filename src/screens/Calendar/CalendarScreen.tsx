import { Screen, TabHeader } from '../../components/ui';

export function CalendarScreen() {
  return (
    <Screen>
      <TabHeader title="Calendar" />
    </Screen>
  );
}
