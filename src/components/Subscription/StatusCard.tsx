import { View } from 'react-native';
import { TRIAL_DAY_COUNT } from '../../domain/access/clubAccess';
import type { Club } from '../../domain/documents/types';
import { useClubAccess } from '../../hooks/useClubAccess';
import { useSubscriptionDescription } from '../../hooks/useSubscriptionDescription';
import { createThemedStyles, spacing } from '../../theme';
import { NavyCard } from '../Club/NavyCard';
import { Column, Text } from '../ui';

/** One mark for each day of the trial, lit for those that are left. */
function TrialDays({ daysLeft }: { daysLeft: number }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.days}>
      {Array.from({ length: TRIAL_DAY_COUNT }, (_, index) => (
        <View
          key={index}
          style={[styles.day, index >= daysLeft && styles.usedDay]}
        />
      ))}
    </View>
  );
}

export function StatusCard({ club }: { club: Club }) {
  const { trialDaysLeft } = useClubAccess(club.id);
  const { label, title, detail } = useSubscriptionDescription(club);
  return (
    <NavyCard>
      <Column gap="xs">
        <Text variant="overline" color="accent">
          {club.name} · {label}
        </Text>
        <Text role="heading" variant="title" color="onNavy">
          {title}
        </Text>
      </Column>
      {trialDaysLeft !== undefined && <TrialDays daysLeft={trialDaysLeft} />}
      <Text color="onNavySecondary">{detail}</Text>
    </NavyCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  days: { flexDirection: 'row', gap: 3 },
  day: {
    flex: 1,
    height: spacing.lg,
    borderRadius: 3,
    backgroundColor: colors.accent,
  },
  usedDay: { backgroundColor: colors.onNavy, opacity: 0.16 },
}));
