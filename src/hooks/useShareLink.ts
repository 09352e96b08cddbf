import { showFlash } from '../services/flashMessage';
import { useServices } from './useServices';

const LINK_SEGMENTS = {
  exercise: 'exercise',
  session: 'session',
  matchSetup: 'match',
};

interface LinkedDocument {
  documentType: keyof typeof LINK_SEGMENTS;
  id: string;
}

/**
 * Returns a function that opens the share sheet with `title` and a link to a document. The
 * link's page holds no content: it opens the app, which shows the document to the club's staff.
 */
export function useShareLink() {
  const { serverUrl, share } = useServices();
  return async function shareLink(
    { documentType, id }: LinkedDocument,
    title: string,
  ): Promise<void> {
    const url = `${serverUrl}/open/${LINK_SEGMENTS[documentType]}/${id}`;
    try {
      await share.shareText({ message: `${title} on Chalkline`, url });
    } catch {
      showFlash({
        message: 'The link couldn’t be shared. Try again.',
        type: 'danger',
      });
    }
  };
}
