import { useNavigation } from '@react-navigation/native';
import GitCompare from 'lucide-react-native/icons/git-compare';
import type { ClubDocument } from '../../domain/documents/types';
import { useConflictCopyId } from '../../hooks/useDocumentSummaries';
import { Badge, Banner } from '../ui';

interface ConflictProps {
  /** A document or its summary. */
  document: Pick<ClubDocument, 'id' | 'documentType' | 'conflictSourceId'>;
}

/** Marks a conflict copy in a list. It renders nothing for other documents. */
export function ConflictBadge({ document }: ConflictProps) {
  return document.conflictSourceId ? (
    <Badge label="Conflict copy" tone="yellow" icon={GitCompare} />
  ) : null;
}

/** Leads to the review from the screen of a conflict copy, or of its source. */
export function ConflictBanner({ document }: ConflictProps) {
  const navigation = useNavigation();
  const { id, documentType, conflictSourceId } = document;
  const ownCopyId = useConflictCopyId(documentType, id);
  const conflictCopyId = conflictSourceId ? id : ownCopyId;
  if (!conflictCopyId) {
    return null;
  }
  return (
    <Banner
      tone="yellow"
      icon={GitCompare}
      message={
        conflictSourceId
          ? 'Conflict copy: two edits crossed, and both were kept.'
          : 'Two edits crossed. The other one is kept as a copy.'
      }
      action={{
        label: 'Review',
        onPress: () =>
          navigation.navigate('ConflictReview', {
            documentType,
            conflictCopyId,
          }),
      }}
    />
  );
}
