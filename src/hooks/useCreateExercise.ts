import { useNavigation } from '@react-navigation/native';
import type { Sport } from '../domain/documents/types';
import { useActiveSport } from './useActiveSport';
import { useEditGuard } from './useEditGuard';

/** Returns a function that opens the Board Editor on a new exercise, in the active sport by default. */
export function useCreateExercise() {
  const navigation = useNavigation();
  const guardEdit = useEditGuard();
  const [activeSport] = useActiveSport();
  return function createExercise(
    options: { sport?: Sport; templateId?: string } = {},
  ): void {
    const { sport = activeSport, templateId } = options;
    guardEdit(() => navigation.navigate('BoardEditor', { sport, templateId }));
  };
}
