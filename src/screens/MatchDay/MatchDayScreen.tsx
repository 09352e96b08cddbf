import { Screen, ScreenHeader } from '../../components/ui';

export function MatchDayScreen() {
  return (
    <Screen>
      <ScreenHeader title="MatchDay" />
    </Screen>
  );
}
