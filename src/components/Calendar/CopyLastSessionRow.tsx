import Copy from 'lucide-react-native/icons/copy';
import type { PlanChoice } from '../../domain/calendar/eventForm';
import type { TrainingSession } from '../../domain/documents/types';
import { useLocale } from '../../hooks/useLocale';
import { ListRow } from '../ui';

interface CopyLastSessionRowProps {
  session: TrainingSession;
  onChoose: (choice: PlanChoice) => void;
}

export function CopyLastSessionRow({
  session,
  onChoose,
}: CopyLastSessionRowProps) {
  const { formatDate } = useLocale();
  return (
    <ListRow
      icon={Copy}
      title="Copy last session"
      subtitle={[session.title, session.team, formatDate(session.date)]
        .filter(Boolean)
        .join(' · ')}
      onPress={() => onChoose({ kind: 'copy', planId: session.id })}
    />
  );
}
