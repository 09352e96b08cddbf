import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Sport } from '../../domain/documents/types';
import { KIND_LABELS } from '../../domain/exercise/createExercise';
import { SPORT_LABELS } from '../../domain/sports';
import { buildTemplateExercise } from '../../domain/templates/buildTemplate';
import { listTemplates } from '../../domain/templates/templates';
import type { ExerciseTemplate } from '../../domain/templates/types';
import { formatCount } from '../../domain/text';
import { formatMinutes } from '../../domain/time';
import { spacing } from '../../theme';
import { BoardThumbnail } from '../Board/BoardThumbnail';
import { Column, Sheet, Text, TouchableCard } from '../ui';

interface TemplateCardProps {
  template: ExerciseTemplate;
  onPress: () => void;
}

function TemplateCard({ template, onPress }: TemplateCardProps) {
  const exercise = useMemo(() => buildTemplateExercise(template), [template]);
  const facts = [
    exercise.kind === 'setPiece' && KIND_LABELS.setPiece,
    formatMinutes(exercise.durationMin),
    formatCount(exercise.playerCount, 'player'),
  ];
  return (
    <TouchableCard
      isFlush
      label={exercise.title}
      onPress={onPress}
      style={styles.card}
    >
      <BoardThumbnail board={exercise} style={styles.drawing} />
      <Column isFlexible gap="xs" style={styles.summary}>
        <Text variant="subheading">{exercise.title}</Text>
        <Text variant="captionBold" color="textSecondary">
          {facts.filter(Boolean).join(' · ')}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={3}>
          {exercise.description}
        </Text>
      </Column>
    </TouchableCard>
  );
}

interface TemplatePickerSheetProps {
  isOpen: boolean;
  sport: Sport;
  onClose: () => void;
  /** Runs after `onClose`, once the sheet has left the screen. */
  onSelect: (templateId: string) => void;
}

export function TemplatePickerSheet({
  isOpen,
  sport,
  onClose,
  onSelect,
}: TemplatePickerSheetProps) {
  const [selectedId, setSelectedId] = useState<string>();

  function handleClose() {
    setSelectedId(undefined);
    onClose();
    if (selectedId) {
      onSelect(selectedId);
    }
  }

  return (
    <Sheet
      title={`${SPORT_LABELS[sport]} templates`}
      isOpen={isOpen && !selectedId}
      onClose={handleClose}
    >
      <Column>
        {listTemplates(sport).map(template => (
          <TemplateCard
            key={template.id}
            template={template}
            onPress={() => setSelectedId(template.id)}
          />
        ))}
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  drawing: { width: '40%', minHeight: 124 },
  summary: { padding: spacing.md, justifyContent: 'center' },
});
