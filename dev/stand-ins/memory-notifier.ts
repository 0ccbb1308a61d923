import type { EpochMs } from '@/domain/documents';
import { getReminderId, type Reminder } from '@/domain/reminders/next-reminder';
import { Emitter, type Unsubscribe } from '@/services/emitter';
import type { NotificationPermission, Notifier } from '@/services/notifications/notifier';

/** Local notifications in memory, for the browser preview and the tests. */
export class MemoryNotifier implements Notifier {
  permission: NotificationPermission = 'undetermined';
  /** The user's answer to the system's prompt. */
  promptAnswer: NotificationPermission = 'granted';
  promptCount = 0;
  settingsOpenCount = 0;
  presentedReminders: Reminder[] = [];

  private readonly scheduledById = new Map<string, Reminder>();
  private readonly taps = new Emitter<void>();
  private tappedSectionId: string | null = null;

  getPermission = () => Promise.resolve(this.permission);

  requestPermission = () => {
    this.promptCount += 1;
    if (this.permission === 'undetermined') this.permission = this.promptAnswer;
    return Promise.resolve();
  };

  openSystemSettings = () => {
    this.settingsOpenCount += 1;
    return Promise.resolve();
  };

  present = (reminder: Reminder) => {
    this.presentedReminders.push(reminder);
    return Promise.resolve();
  };

  schedule = (reminder: Reminder) => {
    this.scheduledById.set(getReminderId(reminder), reminder);
    return Promise.resolve();
  };

  listScheduledIds = () => Promise.resolve([...this.scheduledById.keys()]);

  cancel = (id: string) => {
    this.scheduledById.delete(id);
    return Promise.resolve();
  };

  clear = () => {
    this.scheduledById.clear();
    this.presentedReminders = [];
    return Promise.resolve();
  };

  onTap = (listener: (sectionId: string) => void): Unsubscribe => {
    const reportTap = () => {
      const sectionId = this.tappedSectionId;
      this.tappedSectionId = null;
      if (sectionId !== null) listener(sectionId);
    };
    reportTap();
    return this.taps.subscribe(reportTap);
  };

  /** Returns the scheduled reminders, ordered by time. */
  listScheduledReminders(): Reminder[] {
    return [...this.scheduledById.values()].sort((left, right) => left.remindAt - right.remindAt);
  }

  /** Presents each scheduled reminder whose time has come, as the system does. */
  deliverDueReminders(now: EpochMs): void {
    for (const reminder of this.listScheduledReminders()) {
      if (reminder.remindAt > now) return;
      this.scheduledById.delete(getReminderId(reminder));
      this.presentedReminders.push(reminder);
    }
  }

  tapReminder(sectionId: string): void {
    this.tappedSectionId = sectionId;
    this.taps.emit();
  }
}
