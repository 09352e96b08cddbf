import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import type { DocumentLink } from '../domain/appLinks';
import { useAuthStatus } from '../hooks/useAuthStatus';
import { usePersistedValue } from '../hooks/usePersistedValue';
import {
  PASSWORD_PROMPT,
  PENDING_DOCUMENT_LINK,
  PENDING_INVITE_TOKEN,
} from '../store/pendingActions';

/** A push, because navigating would hand another document to an editor that is open. */
function createOpenAction({ documentType, documentId }: DocumentLink) {
  switch (documentType) {
    case 'exercise':
      return StackActions.push('ExerciseDetails', { exerciseId: documentId });
    case 'session':
      return StackActions.push('SessionBuilder', { sessionId: documentId });
    case 'matchSetup':
      return StackActions.push('MatchDay', { matchSetupId: documentId });
    case 'event':
      return StackActions.push('EventDetails', { eventId: documentId });
  }
}

/** Opens what waits for a signed-in user, one at a time: a password prompt, an invite, a linked document. */
export function usePendingNavigation(): void {
  const navigation = useNavigation();
  const isReady = useAuthStatus() === 'ready';
  const [passwordPrompt] = usePersistedValue(PASSWORD_PROMPT);
  const [inviteToken] = usePersistedValue(PENDING_INVITE_TOKEN);
  const [documentLink, setDocumentLink] = usePersistedValue(
    PENDING_DOCUMENT_LINK,
  );

  useEffect(() => {
    if (passwordPrompt) {
      navigation.navigate('NewPassword', { reason: passwordPrompt });
    } else if (inviteToken) {
      navigation.navigate('Invite', { token: inviteToken });
    }
  }, [navigation, passwordPrompt, inviteToken]);

  const canOpenDocument = isReady && !passwordPrompt && !inviteToken;
  useEffect(() => {
    if (documentLink && canOpenDocument) {
      setDocumentLink(undefined);
      navigation.dispatch(createOpenAction(documentLink));
    }
  }, [navigation, documentLink, canOpenDocument, setDocumentLink]);
}
