import { useAuthStatus } from '../hooks/useAuthStatus';
import { NoClubScreen } from '../screens/Auth/NoClubScreen';
import { OnboardingScreen } from '../screens/Auth/OnboardingScreen';
import { FirstDownloadScreen } from '../screens/Sync/FirstDownloadScreen';
import { TabNavigator } from './TabNavigator';
import { usePendingNavigation } from './usePendingNavigation';

/**
 * The bottom of a signed-in user's stack. It is one route for every status, so that a
 * screen above it stays open while it changes the status, as joining or deleting a club does.
 */
export function SignedInRoot() {
  const status = useAuthStatus();
  usePendingNavigation();
  switch (status) {
    case 'needsOnboarding':
      return <OnboardingScreen />;
    case 'downloading':
      return <FirstDownloadScreen />;
    case 'noClub':
      return <NoClubScreen />;
    case 'ready':
      return <TabNavigator />;
    case 'signedOut':
      return null;
  }
}
