export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export type NotificationGroup = 'eventReminders' | 'runTimer';

export type NotificationData = Record<string, string>;

export interface ScheduledNotification {
  /** Unique within its group. */
  id: string;
  title: string;
  body: string;
  /** Milliseconds since the Unix epoch. */
  triggerAt: number;
  /** Passed to the `onPress` listeners. */
  data: NotificationData;
}

export interface NotificationService {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt, unless the user has already answered it. */
  requestPermission(): Promise<NotificationPermission>;
  /**
   * Replaces all pending notifications of `group`. Past ones are skipped, and
   * only the earliest MAX_PENDING_COUNTS[group] are kept.
   */
  replaceScheduled(
    group: NotificationGroup,
    notifications: ScheduledNotification[],
  ): Promise<void>;
  /**
   * Listens for presses on the notifications of `group`. A press that came
   * before any listener, such as the one that launched the app, goes to the
   * first listener. Returns a function that removes the listener.
   */
  onPress(
    group: NotificationGroup,
    listener: (data: NotificationData) => void,
  ): () => void;
}
