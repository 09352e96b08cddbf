import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useClubAccess } from './useClubAccess';

/**
 * Returns a function that runs an action, or opens Subscription instead when
 * the active club has expired:
 *
 *     const guardEdit = useEditGuard();
 *     <AddButton onPress={() => guardEdit(() => navigate('BoardEditor'))} />
 */
export function useEditGuard(): (action: () => void) => void {
  const navigation = useNavigation();
  const { isExpired } = useClubAccess();
  return useCallback(
    action => (isExpired ? navigation.navigate('Subscription') : action()),
    [isExpired, navigation],
  );
}
