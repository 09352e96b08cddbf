import { createBufferedEmitter } from '../createBufferedEmitter';
import type { NotificationData } from './types';

/** Returns one emitter of presses for each NotificationGroup. */
export function createPressEmitters() {
  return {
    eventReminders: createBufferedEmitter<NotificationData>(),
    runTimer: createBufferedEmitter<NotificationData>(),
  };
}
