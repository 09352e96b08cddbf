import { Screen, ScreenHeader } from '../../components/ui';

export function PdfPreviewScreen() {
  return (
    <Screen>
      <ScreenHeader title="PdfPreview" />
    </Screen>
  );
}
