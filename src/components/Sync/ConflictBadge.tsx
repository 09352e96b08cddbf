import { useNavigation } from '@react-navigation/native';
import GitCompare from 'lucide-react-native/icons/git-compare';
import type { ClubDocument } from '../../domain/documents/types';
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

/** Leads from a conflict copy's own screen to its review. */
export function ConflictBanner({ document }: ConflictProps) {
  const navigation = useNavigation();
  if (!document.conflictSourceId) {
    return null;
  }
  return (
    <Banner
      tone="yellow"
      icon={GitCompare}
      message="Conflict copy: two edits crossed, and both were kept."
      action={{
        label: 'Review',
        onPress: () =>
          navigation.navigate('ConflictReview', {
            documentType: document.documentType,
            conflictCopyId: document.id,
          }),
      }}
    />
  );
}
