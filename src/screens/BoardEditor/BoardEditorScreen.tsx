import { Screen, ScreenHeader } from '../../components/ui';

export function BoardEditorScreen() {
  return (
    <Screen>
      <ScreenHeader title="BoardEditor" />
    </Screen>
  );
}
