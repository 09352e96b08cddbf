import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useIsOffline } from '../../hooks/useSyncStatus';
import { Banner } from '../ui';

/** While the server is unreachable, says what that means for the current screen. */
export function OfflineBanner({ consequence }: { consequence: string }) {
  return (
    useIsOffline() && (
      <Banner icon={WifiOff} message={`You’re offline. ${consequence}`} />
    )
  );
}
