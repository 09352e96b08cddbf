import CircleCheck from 'lucide-react-native/icons/circle-check';
import { ConflictChoices } from '../../components/Sync/ConflictChoices';
import { UnavailableDocument } from '../../components/Sync/UnavailableDocument';
import { VersionComparison } from '../../components/Sync/VersionComparison';
import {
  Banner,
  Column,
  EmptyState,
  Screen,
  ScreenHeader,
  ScrollContent,
  Text,
} from '../../components/ui';
import { getDocumentTitle } from '../../domain/documents/labels';
import { useClubAccess } from '../../hooks/useClubAccess';
import { useAppSelector } from '../../hooks/useDataLayer';
import { useOpenedDocument } from '../../hooks/useOpenedDocument';
import type { ScreenProps } from '../../navigators/routeParameters';
import { selectDocumentOfType } from '../../store/selectors/documents';

const TITLE = 'Review versions';

export function ConflictReviewScreen({
  navigation,
  route,
}: ScreenProps<'ConflictReview'>) {
  const { documentType, conflictCopyId } = route.params;
  const { document: copy, status } = useOpenedDocument(
    documentType,
    conflictCopyId,
  );
  const current = useAppSelector((state, persistence) =>
    selectDocumentOfType(
      state,
      persistence,
      documentType,
      copy?.conflictSourceId,
    ),
  );
  const { isViewer } = useClubAccess();

  if (!copy) {
    return (
      <UnavailableDocument
        title="Conflict copy"
        status={status}
        document={copy}
      />
    );
  }
  if (copy.deleted || !current) {
    return (
      <Screen>
        <ScreenHeader title={TITLE} />
        <ScrollContent>
          <EmptyState
            icon={CircleCheck}
            title="Nothing left to review"
            message="A choice has been made between these two versions."
            action={{ label: 'Go back', onPress: navigation.goBack }}
          />
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={TITLE} />
      <ScrollContent>
        <Column gap="xs">
          <Text role="heading" variant="title">
            {getDocumentTitle(current)}
          </Text>
          <Text color="textSecondary">
            Two edits crossed. Here is what differs.
          </Text>
        </Column>
        <VersionComparison current={current} copy={copy} />
        <Banner
          message={
            isViewer
              ? 'An editor or admin can choose which version to keep.'
              : 'A version that you don’t keep goes to Recently deleted.'
          }
        />
      </ScrollContent>
      {!isViewer && <ConflictChoices current={current} copy={copy} />}
    </Screen>
  );
}
