import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { parseAppLink } from '../domain/appLinks';
import { useSetPersistedValue } from '../hooks/usePersistedValue';
import { useServices } from '../hooks/useServices';
import { showFlash } from '../services/flashMessage';
import {
  PENDING_DOCUMENT_LINK,
  PENDING_INVITE_TOKEN,
} from '../store/pendingActions';

/** Receives deep links. Invites and documents are stored, and `usePendingNavigation` opens them. */
export function useIncomingLinks(): void {
  const navigation = useNavigation();
  const { links } = useServices();
  const setInviteToken = useSetPersistedValue(PENDING_INVITE_TOKEN);
  const setDocumentLink = useSetPersistedValue(PENDING_DOCUMENT_LINK);

  const handleUrl = useEffectEvent((url: string) => {
    const link = parseAppLink(url);
    switch (link?.kind) {
      case 'signIn':
        return navigation.navigate('SignInLink', { token: link.token });
      case 'invite':
        return setInviteToken(link.token);
      case 'document':
        return setDocumentLink(link.target);
      default:
        return showFlash({
          type: 'danger',
          message: 'That link is incomplete. Ask for it again.',
        });
    }
  });

  useEffect(() => links.onIncomingUrl(url => handleUrl(url)), [links]);
}
