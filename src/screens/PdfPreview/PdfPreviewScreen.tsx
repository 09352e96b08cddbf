import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import { PdfPane } from '../../components/PdfPreview/PdfPane';
import {
  usePrintout,
  type PrintableDocument,
} from '../../components/PdfPreview/usePrintout';
import { UnavailableDocument } from '../../components/Sync/UnavailableDocument';
import {
  EmptyState,
  Screen,
  ScreenHeader,
  ScrollContent,
  SegmentedControl,
} from '../../components/ui';
import { EMPTY_SESSION_MESSAGE } from '../../domain/session/resolveSession';
import { useOpenedDocument } from '../../hooks/useOpenedDocument';
import { usePreference } from '../../hooks/usePreference';
import type { ScreenProps } from '../../navigators/routeParameters';

const LAYOUTS = [
  { value: 'detailed', label: 'Detailed' },
  { value: 'compact', label: 'Compact' },
] as const;

const DOCUMENT_LABELS = {
  exercise: 'Exercise',
  session: 'Session',
  matchSetup: 'Match day',
};

function PdfPreview({ document }: { document: PrintableDocument }) {
  const navigation = useNavigation();
  const [layout, setLayout] = usePreference('pdfLayout');
  const printout = usePrintout(document, layout);
  const hasLayouts = printout && document.documentType !== 'matchSetup';
  return (
    <Screen>
      <ScreenHeader title="PDF preview">
        {hasLayouts && (
          <SegmentedControl
            options={LAYOUTS}
            value={layout}
            onChange={setLayout}
          />
        )}
      </ScreenHeader>
      {printout ? (
        <PdfPane printout={printout} />
      ) : (
        <ScrollContent>
          <EmptyState
            icon={FileText}
            title={EMPTY_SESSION_MESSAGE}
            message="This session has nothing to print yet."
            action={{ label: 'Go back', onPress: navigation.goBack }}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}

export function PdfPreviewScreen({ route }: ScreenProps<'PdfPreview'>) {
  const { documentType, documentId } = route.params;
  const { document, status } = useOpenedDocument(documentType, documentId);
  return document && status === 'ready' ? (
    <PdfPreview document={document} />
  ) : (
    <UnavailableDocument
      title={DOCUMENT_LABELS[documentType]}
      status={status}
      document={document}
    />
  );
}
