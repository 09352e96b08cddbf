import { BoardSkeleton } from '../../components/BoardPlayer/BoardSkeleton';
import { MissingDocument } from '../../components/ui';
import { useOpenedDocument } from '../../hooks/useOpenedDocument';
import type { ScreenProps } from '../../navigators/routeParameters';
import { ThemeProvider } from '../../theme';
import { Presentation } from './Presentation';

export function PresentationScreen({ route }: ScreenProps<'Presentation'>) {
  const { document: exercise, status } = useOpenedDocument(
    'exercise',
    route.params.exerciseId,
  );
  if (status === 'loading') {
    return <BoardSkeleton />;
  }
  if (!exercise || status === 'deleted') {
    return (
      <MissingDocument title="Exercise" isDeleted={status === 'deleted'} />
    );
  }
  return (
    <ThemeProvider name="navy">
      <Presentation exercise={exercise} />
    </ThemeProvider>
  );
}
