import { Screen, ScreenHeader } from '../../components/ui';

export function FormationEditorScreen() {
  return (
    <Screen>
      <ScreenHeader title="FormationEditor" />
    </Screen>
  );
}
