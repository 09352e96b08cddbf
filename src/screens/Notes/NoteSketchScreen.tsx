import { Screen, ScreenHeader } from '../../components/ui';

export function NoteSketchScreen() {
  return (
    <Screen>
      <ScreenHeader title="NoteSketch" />
    </Screen>
  );
}
