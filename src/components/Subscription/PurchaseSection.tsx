import { useNavigation } from '@react-navigation/native';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useState } from 'react';
import type { Club } from '../../domain/documents/types';
import { useClubAccess } from '../../hooks/useClubAccess';
import { useIsPurchaseAvailable, usePurchase } from '../../hooks/usePurchase';
import type { PlanId } from '../../services/billing/types';
import { Banner, Button, Card, Section, Text } from '../ui';
import { PlanCards } from './PlanCards';

function PurchaseUnavailable({ club }: { club: Club }) {
  const navigation = useNavigation();
  const draft = `I’d like to talk about the subscription of ${club.name} (club ${club.id}).\n\n`;
  return (
    <Card>
      <Text variant="heading">Buying in the app is unavailable</Text>
      <Text color="textSecondary">
        Write to us, and we’ll arrange your club’s subscription.
      </Text>
      <Button
        label="Contact support"
        icon={LifeBuoy}
        onPress={() => navigation.navigate('Support', { draft })}
      />
    </Card>
  );
}

/** What an admin can do about the subscription. */
export function PurchaseSection({ club }: { club: Club }) {
  const isAvailable = useIsPurchaseAvailable();
  const isActive = useClubAccess(club.id).subscriptionStatus === 'active';
  const { buy, restore, pendingAction, notice } = usePurchase(club.id);
  const [planId, setPlanId] = useState<PlanId>('yearly');

  if (!isAvailable) {
    return <PurchaseUnavailable club={club} />;
  }
  return (
    <Section title={isActive ? 'Your plan' : 'Choose a plan'}>
      {isActive ? (
        <Card>
          <Text color="textSecondary">
            The subscription renews until it is cancelled. Change or cancel it
            in the subscription settings of the store where it was bought.
          </Text>
        </Card>
      ) : (
        <PlanCards value={planId} onChange={setPlanId} />
      )}
      {notice && (notice.isError || !isActive) && (
        <Banner
          tone={notice.isError ? 'red' : 'gray'}
          message={notice.message}
        />
      )}
      {!isActive && (
        <>
          <Button
            label={`Subscribe ${planId}`}
            isLoading={pendingAction === 'buy'}
            isDisabled={pendingAction !== undefined}
            onPress={() => buy(planId)}
          />
          <Text variant="caption" color="textSecondary" align="center">
            The store shows the price before you pay. It renews until you
            cancel.
          </Text>
        </>
      )}
      <Button
        label="Restore purchase"
        variant="plain"
        isCompact
        isLoading={pendingAction === 'restore'}
        isDisabled={pendingAction !== undefined}
        onPress={restore}
      />
    </Section>
  );
}
