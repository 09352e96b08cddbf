import { View } from 'react-native';
import { useDocument } from '../../hooks/useDocument';
import { useTheme } from '../../theme';
import { BoardThumbnail, type BoardThumbnailProps } from './BoardThumbnail';

interface ExerciseThumbnailProps extends Omit<BoardThumbnailProps, 'board'> {
  exerciseId: string | undefined;
}

/** The drawing of a stored exercise, for lists that hold only summaries. A deleted one leaves a blank tile. */
export function ExerciseThumbnail({
  exerciseId,
  ...thumbnailProps
}: ExerciseThumbnailProps) {
  const { colors } = useTheme();
  const exercise = useDocument('exercise', exerciseId);
  if (!exercise) {
    const { width, height, style } = thumbnailProps;
    return (
      <View style={[{ width, height, backgroundColor: colors.fill }, style]} />
    );
  }
  return <BoardThumbnail board={exercise} {...thumbnailProps} />;
}
