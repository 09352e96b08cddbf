import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState } from 'react';
import { DownloadProgressBar } from '../../components/Sync/DownloadProgressBar';
import { Button, EmptyState, Screen, ScrollContent } from '../../components/ui';
import { useSyncNow } from '../../hooks/useApi';
import { useAppSelector } from '../../hooks/useDataLayer';
import { useSignOut } from '../../hooks/useSignOut';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import type { SyncFailure } from '../../store/slices/sync';

const FAILURE_MESSAGES: Record<SyncFailure, string> = {
  unreachable: 'Check your connection. It continues where it stopped.',
  server: 'Chalkline is having trouble. It continues where it stopped.',
  device: 'This device couldn’t store your plans. Free up some space.',
};

/** Shown while the auth status is `downloading`. */
export function FirstDownloadScreen() {
  const { download } = useSyncStatus();
  const failure = useAppSelector(state => state.sync.failure);
  const syncNow = useSyncNow();
  const signOut = useSignOut();
  const [isRetrying, setIsRetrying] = useState(false);

  async function handleRetry() {
    setIsRetrying(true);
    await syncNow();
    setIsRetrying(false);
  }

  return (
    <Screen>
      <ScrollContent>
        {failure ? (
          <EmptyState
            icon={CloudOff}
            title="The download is paused"
            message={FAILURE_MESSAGES[failure]}
            action={{
              label: 'Try again',
              isLoading: isRetrying,
              onPress: handleRetry,
            }}
          >
            <Button label="Sign out" variant="plain" onPress={signOut} />
          </EmptyState>
        ) : (
          <EmptyState
            icon={CloudDownload}
            title="Getting your plans"
            message="This happens once. After it, everything works without a connection."
          >
            <DownloadProgressBar progress={download} />
          </EmptyState>
        )}
      </ScrollContent>
    </Screen>
  );
}
