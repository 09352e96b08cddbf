import FileText from 'lucide-react-native/icons/file-text';
import Play from 'lucide-react-native/icons/play';
import Share from 'lucide-react-native/icons/share';
import { SessionBody } from '../../components/Session/SessionBody';
import { SessionMenu } from '../../components/Session/SessionMenu';
import { useHasLimitedWidth } from '../../components/Session/useHasLimitedWidth';
import { useSessionDraft } from '../../components/Session/useSessionDraft';
import { UnavailableDocument } from '../../components/Sync/UnavailableDocument';
import {
  BottomBar,
  Button,
  IconButton,
  Screen,
  ScreenHeader,
  useDiscardGuard,
} from '../../components/ui';
import { EMPTY_SESSION_MESSAGE } from '../../domain/session/resolveSession';
import { useClubAccess } from '../../hooks/useClubAccess';
import { useResolvedSession } from '../../hooks/useResolvedSession';
import { useShareLink } from '../../hooks/useShareLink';
import type { ScreenProps } from '../../navigators/routeParameters';
import { showFlash } from '../../services/flashMessage';

export function SessionBuilderScreen({
  navigation,
  route,
}: ScreenProps<'SessionBuilder'>) {
  const parameters = route.params ?? {};
  const { draft, titleError, changeTitle, saveSession } =
    useSessionDraft(parameters);
  const { document: session, status, isDirty, isNew } = draft;
  const { canEdit, isViewer } = useClubAccess();
  const resolved = useResolvedSession(session);
  const hasLimitedWidth = useHasLimitedWidth();
  const shareLink = useShareLink();
  const allowLeaving = useDiscardGuard(canEdit && isDirty, draft.discard);
  const isDeleted = status === 'deleted';

  if (!session || (isDeleted && !(canEdit && isDirty))) {
    return (
      <UnavailableDocument title="Session" status={status} document={session} />
    );
  }
  const hasUnsavedChanges = isDirty || isNew;

  /** Sharing, printing and running use the saved session, so they save first. */
  function ensureSaved(): boolean {
    return canEdit && hasUnsavedChanges ? saveSession() !== undefined : !isNew;
  }

  function runIfNotEmpty(action: () => void) {
    if (resolved.exerciseCount === 0) {
      showFlash({ message: EMPTY_SESSION_MESSAGE, type: 'info' });
    } else if (ensureSaved()) {
      action();
    }
  }

  const actions = (
    <>
      <IconButton
        label="Share"
        icon={Share}
        onPress={() => ensureSaved() && shareLink(session, session.title)}
      />
      {!isViewer && !isNew && (
        <SessionMenu
          session={session}
          ensureSaved={ensureSaved}
          onDuplicate={copy =>
            navigation.replace('SessionBuilder', { sessionId: copy.id })
          }
          onDelete={() => {
            allowLeaving();
            navigation.goBack();
          }}
        />
      )}
      {canEdit && hasUnsavedChanges && (
        <Button isCompact label="Save" onPress={saveSession} />
      )}
      {!canEdit && !isViewer && (
        <Button
          isCompact
          label="Edit"
          onPress={() => navigation.navigate('Subscription')}
        />
      )}
    </>
  );
  return (
    <Screen>
      <ScreenHeader
        title={isNew ? 'New session' : 'Session'}
        actions={actions}
      />
      <SessionBody
        session={session}
        resolved={resolved}
        eventId={parameters.eventId}
        ensureSaved={ensureSaved}
        editing={
          canEdit
            ? {
                update: draft.update,
                titleError,
                onTitleChange: changeTitle,
                isDeleted,
              }
            : undefined
        }
      />
      <BottomBar>
        <Button
          label="Export PDF"
          icon={hasLimitedWidth ? undefined : FileText}
          variant="secondary"
          onPress={() =>
            runIfNotEmpty(() =>
              navigation.navigate('PdfPreview', {
                documentType: 'session',
                documentId: session.id,
              }),
            )
          }
        />
        <Button
          label="Run session"
          icon={hasLimitedWidth ? undefined : Play}
          onPress={() =>
            runIfNotEmpty(() =>
              navigation.navigate('RunSession', { sessionId: session.id }),
            )
          }
        />
      </BottomBar>
    </Screen>
  );
}
