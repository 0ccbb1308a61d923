import type { Reminder } from '@/domain/reminders/next-reminder';
import type { Unsubscribe } from '@/services/emitter';

/** "undetermined" means that the app has not asked yet. */
export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

/** The operating system's local notifications. A notification's id is its `getReminderId`. */
export interface Notifier {
  getPermission: () => Promise<NotificationPermission>;
  /** Shows the system's prompt, and resolves once the user has answered it. */
  requestPermission: () => Promise<void>;
  openSystemSettings: () => Promise<void>;
  present: (reminder: Reminder) => Promise<void>;
  /** Replaces the scheduled notification that has the same id. */
  schedule: (reminder: Reminder) => Promise<void>;
  listScheduledIds: () => Promise<string[]>;
  cancel: (id: string) => Promise<void>;
  /** Cancels the scheduled notifications and dismisses the presented ones. */
  clear: () => Promise<void>;
  /** Reports each tap once, including a tap made before the call, such as one that launched the app. */
  onTap: (listener: (sectionId: string) => void) => Unsubscribe;
}
