import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet } from 'react-native';
import { formatCount } from '../../domain/text';
import { useActiveClub } from '../../hooks/useActiveClub';
import { useClubAccess } from '../../hooks/useClubAccess';
import { useLocale } from '../../hooks/useLocale';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { Banner, Icon, Text, TouchableCard } from '../ui';

/** The trial's days left, or the end of access. A renewing subscription shows nothing. */
export function SubscriptionNotice() {
  const navigation = useNavigation();
  const { formatDate } = useLocale();
  const expiresAt = useActiveClub()?.subscriptionExpiresAt;
  const { isAdmin, isExpired, subscriptionStatus, trialDaysLeft } =
    useClubAccess();
  const action = {
    label: isAdmin ? 'See plans' : 'Details',
    onPress: () => navigation.navigate('Subscription'),
  };

  if (isExpired) {
    return (
      <Banner
        tone="yellow"
        icon={Lock}
        message={`${expiresAt ? 'The subscription' : 'The free trial'} has ended. You can still read and export everything.`}
        action={action}
      />
    );
  }
  if (subscriptionStatus === 'canceled' && expiresAt) {
    return (
      <Banner
        icon={Hourglass}
        message={`The subscription ends on ${formatDate(new Date(expiresAt), 'dayMonth')}.`}
        action={action}
      />
    );
  }
  if (trialDaysLeft === undefined) {
    return null;
  }
  const daysLeft = `${formatCount(trialDaysLeft, 'day')} left`;
  return (
    <TouchableCard
      isFlush
      label={`${daysLeft} in your free trial, ${action.label}`}
      onPress={action.onPress}
      style={styles.card}
    >
      <Icon icon={Hourglass} size={18} color="warning" />
      <Text style={styles.message}>
        <Text variant="bodyBold" style={styles.size}>
          {daysLeft}
        </Text>{' '}
        in your free trial
      </Text>
      <Text
        variant="subheading"
        maxFontSizeMultiplier={1.3}
        style={styles.size}
      >
        {action.label}
      </Text>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  message: { flex: 1, fontSize: 14 },
  size: { fontSize: 14 },
});
