import { Screen, ScreenHeader } from '../../components/ui';

export function ExerciseDetailsScreen() {
  return (
    <Screen>
      <ScreenHeader title="ExerciseDetails" />
    </Screen>
  );
}
