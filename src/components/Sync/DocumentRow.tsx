import {
  DOCUMENT_TYPE_LABELS,
  getDocumentTitle,
} from '../../domain/documents/labels';
import type { DocumentSummary } from '../../domain/documents/summary';
import type { ClubDocument } from '../../domain/documents/types';
import { toDateKey } from '../../domain/time';
import { useLocale } from '../../hooks/useLocale';
import { ListRow, type ListRowProps } from '../ui';
import { DocumentTile } from './DocumentTile';

interface DocumentRowProps extends Pick<ListRowProps, 'onPress' | 'trailing'> {
  document: ClubDocument | DocumentSummary;
  /** What happened to it, such as "Deleted today, 18:04". */
  detail: string;
}

/** The events of a series, and the copies of a plan, differ in nothing but their date. */
function getDocumentDate(document: DocumentRowProps['document']) {
  if (document.documentType === 'event') {
    return toDateKey(document.start);
  }
  return 'date' in document ? document.date : undefined;
}

/** A document of any type in a list. */
export function DocumentRow({
  document,
  detail,
  ...rowProps
}: DocumentRowProps) {
  const { formatDate } = useLocale();
  const typeLabel = DOCUMENT_TYPE_LABELS[document.documentType];
  const date = getDocumentDate(document);
  const kind = date ? `${typeLabel} on ${formatDate(date)}` : typeLabel;
  return (
    <ListRow
      leading={
        <DocumentTile id={document.id} documentType={document.documentType} />
      }
      title={getDocumentTitle(document)}
      subtitle={`${kind}\n${detail}`}
      {...rowProps}
    />
  );
}
