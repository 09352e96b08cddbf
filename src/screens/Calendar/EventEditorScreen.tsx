import { Screen, ScreenHeader } from '../../components/ui';

export function EventEditorScreen() {
  return (
    <Screen>
      <ScreenHeader title="EventEditor" />
    </Screen>
  );
}
