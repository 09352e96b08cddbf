import { StyleSheet } from 'react-native';
import {
  DOCUMENT_TYPE_LABELS,
  getDocumentTitle,
} from '../../domain/documents/labels';
import type { DocumentSummary } from '../../domain/documents/summary';
import { useClubAccess } from '../../hooks/useClubAccess';
import { useDocumentActions } from '../../hooks/useDocumentActions';
import { useEditGuard } from '../../hooks/useEditGuard';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { showFlash } from '../../services/flashMessage';
import { spacing } from '../../theme';
import { Button, Card } from '../ui';
import { DocumentRow } from './DocumentRow';
import { useFormatInstant } from './useFormatInstant';

const MIN_INLINE_BUTTON_WINDOW_WIDTH = 360;

export function DeletedCard({ summary }: { summary: DocumentSummary }) {
  const { isViewer } = useClubAccess();
  const { restore } = useDocumentActions();
  const guardEdit = useEditGuard();
  const formatInstant = useFormatInstant();
  const { width, hasLargeText } = useWindowLayout();
  const isStacked = hasLargeText || width < MIN_INLINE_BUTTON_WINDOW_WIDTH;
  const deletion = `Deleted ${formatInstant(summary.updatedAt)}`;

  function handleRestore() {
    if (restore(summary)) {
      const typeLabel = DOCUMENT_TYPE_LABELS[summary.documentType];
      showFlash({ message: `${typeLabel} restored` });
    }
  }

  const restoreButton = !isViewer && (
    <Button
      label="Restore"
      accessibilityLabel={`Restore ${getDocumentTitle(summary)}`}
      variant="secondary"
      isCompact
      onPress={() => guardEdit(handleRestore)}
      style={isStacked && styles.stackedButton}
    />
  );
  return (
    <Card isFlush style={styles.card}>
      <DocumentRow
        document={summary}
        detail={
          summary.conflictSourceId ? `Conflict copy · ${deletion}` : deletion
        }
        trailing={!isStacked && restoreButton}
      />
      {isStacked && restoreButton}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center' },
  stackedButton: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
