import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useConfirm } from './ConfirmProvider';

/**
 * Asks before the screen is left while `hasChanges` is true, by any route: the header,
 * the swipe gesture or Android's back button. Returns a function that turns the question
 * off, for a screen that navigates away in the same event as it saves.
 */
export function useDiscardGuard(
  hasChanges: boolean,
  onDiscard?: () => void,
): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (!isLeavingAllowedRef.current) {
      const isConfirmed = await confirm({
        title: 'Discard your changes?',
        message: 'What you changed here has not been saved.',
        confirmLabel: 'Discard changes',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      });
      if (!isConfirmed) {
        return;
      }
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return useCallback(() => {
    isLeavingAllowedRef.current = true;
  }, []);
}
