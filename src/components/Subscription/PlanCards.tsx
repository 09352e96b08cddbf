import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import type { PlanId } from '../../services/billing/types';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Column, Icon, Text, Touchable } from '../ui';

const PLANS: { id: PlanId; name: string; description: string }[] = [
  { id: 'yearly', name: 'Yearly', description: 'One payment for the season' },
  { id: 'monthly', name: 'Monthly', description: 'Stop in any month' },
];

interface PlanCardsProps {
  value: PlanId;
  onChange: (planId: PlanId) => void;
}

export function PlanCards({ value, onChange }: PlanCardsProps) {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.cards}>
      {PLANS.map(({ id, name, description }) => (
        <Touchable
          key={id}
          role="radio"
          label={`${name}, ${description}`}
          aria-checked={id === value}
          onPress={() => onChange(id)}
          style={[styles.card, id === value && styles.selectedCard]}
        >
          <Column gap="xs" isFlexible>
            <Text variant="heading">{name}</Text>
            <Text variant="caption" color="textSecondary">
              {description}
            </Text>
          </Column>
          <Icon
            icon={id === value ? CircleCheck : Circle}
            size={24}
            color={id === value ? 'primary' : 'textSecondary'}
          />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cards: { gap: spacing.sm },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  selectedCard: { borderColor: colors.primary },
}));
