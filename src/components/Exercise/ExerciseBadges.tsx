import type { Exercise } from '../../domain/documents/types';
import { KIND_LABELS } from '../../domain/exercise/createExercise';
import { SPORT_LABELS } from '../../domain/sports';
import { formatCount } from '../../domain/text';
import type { Tone } from '../../theme';
import { Badge, Row } from '../ui';

const TAG_TONES: Tone[] = ['purple', 'yellow', 'blue', 'pink'];

export function ExerciseBadges({ exercise }: { exercise: Exercise }) {
  return (
    <Row isWrapping>
      <Badge label={SPORT_LABELS[exercise.sport]} tone="green" />
      {exercise.kind === 'setPiece' && <Badge label={KIND_LABELS.setPiece} />}
      {exercise.playerCount > 0 && (
        <Badge label={formatCount(exercise.playerCount, 'player')} />
      )}
      {exercise.tags.map((tag, index) => (
        <Badge
          key={index}
          label={tag}
          tone={TAG_TONES[index % TAG_TONES.length]}
        />
      ))}
    </Row>
  );
}
