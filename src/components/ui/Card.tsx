import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** Removes the padding, for content that reaches the card's edges. */
  isFlush?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, isFlush, style }: CardProps) {
  const styles = useStyles();
  return (
    <View style={[styles.card, !isFlush && styles.padded, style]}>
      {children}
    </View>
  );
}

interface TouchableCardProps extends CardProps {
  label: string;
  onPress: () => void;
  onLongPress?: () => void;
}

export function TouchableCard({
  isFlush,
  style,
  ...touchableProps
}: TouchableCardProps) {
  const styles = useStyles();
  return (
    <Touchable
      {...touchableProps}
      style={[styles.card, !isFlush && styles.padded, style]}
    />
  );
}

/** A card of rows with a divider between each two. */
export function ListCard({ children, style }: Omit<CardProps, 'isFlush'>) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card isFlush style={style}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  divider: {
    height: 1,
    marginHorizontal: spacing.lg,
    backgroundColor: colors.border,
  },
}));
