import { View } from 'react-native';
import { getPlayingLine } from '../../domain/team/positions';
import type { PlayerFields } from '../../domain/team/roster';
import { formatInitials } from '../../domain/text';
import { createThemedStyles, radii } from '../../theme';
import { Text } from '../ui';

interface ShirtNumberProps {
  player: PlayerFields;
  /** Grey, for a player who is not selected. */
  isMuted?: boolean;
}

/** A player's number in the colors of their token, or their initials when they have none. */
export function ShirtNumber({ player, isMuted }: ShirtNumberProps) {
  const styles = useStyles();
  const isGoalkeeper = getPlayingLine(player.position) === 'goal';
  return (
    <View
      aria-hidden
      style={[
        styles.shirt,
        isGoalkeeper && styles.goalkeeper,
        isMuted && styles.muted,
      ]}
    >
      <Text
        variant="subheading"
        color={isMuted ? 'textSecondary' : 'white'}
        numberOfLines={1}
        maxFontSizeMultiplier={1}
      >
        {player.number ?? formatInitials(player.name)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  shirt: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.teamA,
  },
  goalkeeper: { backgroundColor: colors.goalkeeper },
  muted: { backgroundColor: colors.fill },
}));
