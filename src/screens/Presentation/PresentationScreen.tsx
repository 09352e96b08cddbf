import { UnavailableDocument } from '../../components/Sync/UnavailableDocument';
import { useOpenedDocument } from '../../hooks/useOpenedDocument';
import type { ScreenProps } from '../../navigators/routeParameters';
import { ThemeProvider } from '../../theme';
import { Presentation } from './Presentation';

export function PresentationScreen({ route }: ScreenProps<'Presentation'>) {
  const { document: exercise, status } = useOpenedDocument(
    'exercise',
    route.params.exerciseId,
  );
  if (!exercise || status !== 'ready') {
    return (
      <UnavailableDocument
        title="Exercise"
        status={status}
        document={exercise}
      />
    );
  }
  return (
    <ThemeProvider name="navy">
      <Presentation exercise={exercise} />
    </ThemeProvider>
  );
}
