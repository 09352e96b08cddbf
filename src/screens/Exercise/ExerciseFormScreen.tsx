import { Screen, ScreenHeader } from '../../components/ui';

export function ExerciseFormScreen() {
  return (
    <Screen>
      <ScreenHeader title="ExerciseForm" />
    </Screen>
  );
}
