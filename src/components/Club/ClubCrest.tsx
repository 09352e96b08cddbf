import { Image } from 'react-native';
import type { Club } from '../../domain/documents/types';
import { useClubCrest } from '../../hooks/useClubCrest';
import { createThemedStyles } from '../../theme';
import { Avatar } from '../ui';

/** The club's crest, or its initials while it has none. */
export function ClubCrest({ club, size }: { club: Club; size: number }) {
  const styles = useStyles();
  const uri = useClubCrest(club);
  if (!uri) {
    return <Avatar name={club.name} size={size} />;
  }
  return (
    <Image
      accessibilityLabel={`Crest of ${club.name}`}
      source={{ uri }}
      resizeMode="contain"
      style={[
        styles.crest,
        { width: size, height: size, borderRadius: size / 4 },
      ]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  crest: { backgroundColor: colors.white },
}));
