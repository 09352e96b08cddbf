import { useState } from 'react';

/**
 * For a sheet that is mounted only while it is open. `close(action)` starts its exit, and
 * `action`, or else `onDismiss`, runs once it has left the screen.
 */
export function useSheetExit(onClose: () => void, onDismiss?: () => void) {
  const [exit, setExit] = useState<{ action?: () => void }>();
  return {
    close: (action?: () => void) => setExit({ action }),
    sheetProps: {
      isOpen: exit === undefined,
      onClose() {
        onClose();
        (exit?.action ?? onDismiss)?.();
      },
    },
  };
}
