import Ban from 'lucide-react-native/icons/ban';
import Timer from 'lucide-react-native/icons/timer';
import { View } from 'react-native';
import type { ResolvedEntry } from '../../domain/session/resolveSession';
import { createThemedStyles, radii } from '../../theme';
import { ExerciseThumbnail } from '../Board/ExerciseThumbnail';
import { Icon } from '../ui';

const PICTURE_HEIGHT = 60;
const ICON_TILE_HEIGHT = 44;

interface EntryPictureProps {
  resolvedEntry: ResolvedEntry;
  width: number;
}

/** The exercise's board, or an icon for a break or a removed exercise. */
export function EntryPicture({ resolvedEntry, width }: EntryPictureProps) {
  const styles = useStyles();
  const { exercise, kind } = resolvedEntry;
  if (exercise) {
    return (
      <ExerciseThumbnail
        exerciseId={exercise.id}
        width={width}
        height={PICTURE_HEIGHT}
        style={styles.thumbnail}
      />
    );
  }
  return (
    <View style={[styles.tile, { width }]}>
      <Icon icon={kind === 'text' ? Timer : Ban} color="textSecondary" />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  thumbnail: { borderRadius: radii.input },
  tile: {
    height: ICON_TILE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    backgroundColor: colors.fill,
  },
}));
