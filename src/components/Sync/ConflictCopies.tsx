import { useNavigation } from '@react-navigation/native';
import { useConflictCopies } from '../../hooks/useDocumentSummaries';
import { Section } from '../ui';
import { CappedList } from './CappedList';
import { DocumentRow } from './DocumentRow';
import { useFormatInstant } from './useFormatInstant';

/** The active club's conflict copies, each leading to its review. */
export function ConflictCopies() {
  const navigation = useNavigation();
  const copies = useConflictCopies();
  const formatInstant = useFormatInstant();
  if (copies.length === 0) {
    return null;
  }

  return (
    <Section title="Conflict copies" detail={String(copies.length)}>
      <CappedList
        items={copies}
        renderItem={copy => (
          <DocumentRow
            key={copy.id}
            document={copy}
            detail={`Edited ${formatInstant(copy.updatedAt)}`}
            onPress={() =>
              navigation.navigate('ConflictReview', {
                documentType: copy.documentType,
                conflictCopyId: copy.id,
              })
            }
          />
        )}
      />
    </Section>
  );
}
