import { OfflineBanner } from '../../components/Club/OfflineBanner';
import { AskAdminSection } from '../../components/Subscription/AskAdminSection';
import { IncludedFeatures } from '../../components/Subscription/IncludedFeatures';
import { PurchaseSection } from '../../components/Subscription/PurchaseSection';
import { StatusCard } from '../../components/Subscription/StatusCard';
import {
  Columns,
  Screen,
  ScreenHeader,
  ScrollContent,
} from '../../components/ui';
import { useActiveClub } from '../../hooks/useActiveClub';
import { useClubAccess } from '../../hooks/useClubAccess';

export function SubscriptionScreen() {
  const club = useActiveClub();
  const { isAdmin } = useClubAccess();
  return (
    <Screen>
      <ScreenHeader title="Subscription" />
      {club && (
        <ScrollContent isFullWidth>
          <OfflineBanner consequence="This is the last known status." />
          <Columns
            first={
              <>
                <StatusCard club={club} />
                {isAdmin ? (
                  <PurchaseSection club={club} />
                ) : (
                  <AskAdminSection />
                )}
              </>
            }
            second={<IncludedFeatures />}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}
