import type { ClubDocument } from '../../domain/documents/types';
import { useClubAccess } from '../../hooks/useClubAccess';
import { useDocumentActions } from '../../hooks/useDocumentActions';
import type { DocumentStatus } from '../../hooks/useOpenedDocument';
import { DetailSkeleton } from '../skeletons/DetailSkeleton';
import { MissingDocument } from '../ui';

interface UnavailableDocumentProps {
  /** The header's title, which names the kind of document: "Exercise". */
  title: string;
  status: DocumentStatus;
  document: ClubDocument | undefined;
}

/** The whole screen for a document that is loading, deleted or missing. */
export function UnavailableDocument({
  title,
  status,
  document,
}: UnavailableDocumentProps) {
  const { canEdit } = useClubAccess();
  const { restore } = useDocumentActions();
  if (status === 'loading') {
    return <DetailSkeleton title={title} />;
  }
  return (
    <MissingDocument
      title={title}
      isDeleted={status === 'deleted'}
      onRestore={document && canEdit ? () => restore(document) : undefined}
    />
  );
}
