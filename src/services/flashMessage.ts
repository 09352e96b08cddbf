import { AccessibilityInfo } from 'react-native';
import { showMessage, type MessageOptions } from 'react-native-flash-message';

const DURATION_MS = 3500;
const DURATION_WITH_ACTION_MS = 7000;

export interface Flash {
  message: string;
  type?: 'success' | 'info' | 'danger';
  action?: { label: string; onPress: () => void };
}

/** Shows a short message over the current screen. An open sheet covers it, so sheets show errors inline. */
export function showFlash({ message, type = 'success', action }: Flash): void {
  const options: MessageOptions & Flash = {
    message,
    type,
    action,
    duration: action ? DURATION_WITH_ACTION_MS : DURATION_MS,
  };
  showMessage(options);
  AccessibilityInfo.announceForAccessibility(message);
}
