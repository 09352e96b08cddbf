import { Screen, ScreenHeader } from '../../components/ui';

export function NoteEditorScreen() {
  return (
    <Screen>
      <ScreenHeader title="NoteEditor" />
    </Screen>
  );
}
