import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import type { Sport } from '../../domain/documents/types';
import { SPORT_LABELS } from '../../domain/sports';
import { useActiveSport } from '../../hooks/useActiveSport';
import { useClubAccess } from '../../hooks/useClubAccess';
import { useCreateExercise } from '../../hooks/useCreateExercise';
import { useEditGuard } from '../../hooks/useEditGuard';
import { TemplatePickerSheet } from '../Templates/TemplatePickerSheet';
import { Button, EmptyState } from '../ui';

/** For a library with no exercise at all, or with none in `sport`. */
export function LibraryEmptyState({ sport }: { sport: Sport | undefined }) {
  const { isViewer } = useClubAccess();
  const [activeSport] = useActiveSport();
  const createExercise = useCreateExercise();
  const guardEdit = useEditGuard();
  const [isTemplateSheetOpen, setIsTemplateSheetOpen] = useState(false);
  const title = sport
    ? `No ${SPORT_LABELS[sport].toLowerCase()} exercises yet`
    : 'Your library is empty';

  if (isViewer) {
    return (
      <EmptyState
        icon={PencilLine}
        title={title}
        message="Exercises appear here when your club’s coaches draw them."
      />
    );
  }
  return (
    <EmptyState
      icon={PencilLine}
      title={title}
      message="Add players, draw arrows, press Play."
      action={{
        label: 'New exercise',
        icon: Plus,
        onPress: () => createExercise({ sport }),
      }}
    >
      <Button
        label="Start from a template"
        variant="plain"
        icon={LayoutTemplate}
        onPress={() => guardEdit(() => setIsTemplateSheetOpen(true))}
      />
      <TemplatePickerSheet
        isOpen={isTemplateSheetOpen}
        sport={sport ?? activeSport}
        onClose={() => setIsTemplateSheetOpen(false)}
        onSelect={templateId => createExercise({ sport, templateId })}
      />
    </EmptyState>
  );
}
