import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import type { Sport } from '../../domain/documents/types';
import { SPORT_LABELS } from '../../domain/sports';
import { useClubAccess } from '../../hooks/useClubAccess';
import { useCreateExercise } from '../../hooks/useCreateExercise';
import { useRecentSummaries } from '../../hooks/useDocumentSummaries';
import { useEditGuard } from '../../hooks/useEditGuard';
import { TemplatePickerSheet } from '../Templates/TemplatePickerSheet';
import { Button, Card, EmptyState } from '../ui';

/** Stands in for the recent exercises while the club has none of `sport`. */
export function FirstExercisePrompt({ sport }: { sport: Sport }) {
  const { isViewer } = useClubAccess();
  const guardEdit = useEditGuard();
  const createExercise = useCreateExercise();
  const hasOtherExercises = useRecentSummaries('exercise', 1).length > 0;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const sportName = SPORT_LABELS[sport].toLowerCase();
  const title = `No ${hasOtherExercises ? `${sportName} ` : ''}exercises yet`;

  if (isViewer) {
    return (
      <Card isFlush>
        <EmptyState
          icon={PencilRuler}
          title={title}
          message="They show here as soon as your staff draw one."
        />
      </Card>
    );
  }
  return (
    <Card isFlush>
      <EmptyState
        icon={PencilRuler}
        title={title}
        message="Draw players, passes and runs on the board, then press Play."
        action={{
          label: hasOtherExercises
            ? `New ${sportName} exercise`
            : 'Create your first exercise',
          icon: Plus,
          onPress: () => createExercise({ sport }),
        }}
      >
        <Button
          label="Start from a template"
          variant="plain"
          onPress={() => guardEdit(() => setIsPickerOpen(true))}
        />
      </EmptyState>
      <TemplatePickerSheet
        isOpen={isPickerOpen}
        sport={sport}
        onClose={() => setIsPickerOpen(false)}
        onSelect={templateId => createExercise({ sport, templateId })}
      />
    </Card>
  );
}
