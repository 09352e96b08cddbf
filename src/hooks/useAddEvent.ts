import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { DateKey } from '../domain/time';
import { useClubAccess } from './useClubAccess';
import { useEditGuard } from './useEditGuard';

/** Returns a function that opens the form of a new event, or undefined for a viewer. */
export function useAddEvent(): ((date: DateKey) => void) | undefined {
  const navigation = useNavigation();
  const guardEdit = useEditGuard();
  const { isViewer } = useClubAccess();
  const addEvent = useCallback(
    (date: DateKey) =>
      guardEdit(() => navigation.navigate('EventEditor', { date })),
    [guardEdit, navigation],
  );
  return isViewer ? undefined : addEvent;
}
