import { Screen, ScreenHeader } from '../../components/ui';

export function TeamEditorScreen() {
  return (
    <Screen>
      <ScreenHeader title="TeamEditor" />
    </Screen>
  );
}
