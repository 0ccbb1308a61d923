import { createStore } from 'zustand/vanilla';

import { getReminderId, type Reminder } from '@/domain/reminders/next-reminder';
import type { Notifier } from '@/services/notifications/notifier';

interface NotificationLogState {
  presentedReminders: readonly Reminder[];
  /** Ordered by time. */
  scheduledReminders: readonly Reminder[];
}

const EMPTY_STATE: NotificationLogState = { presentedReminders: [], scheduledReminders: [] };

/** Records what the app has asked a notifier to show since launch, for the dev panel. */
export class NotificationLog {
  readonly state = createStore(() => EMPTY_STATE);

  decorateNotifier(notifier: Notifier): Notifier {
    return {
      ...notifier,
      present: (reminder) => {
        const { presentedReminders } = this.state.getState();
        this.state.setState({ presentedReminders: [...presentedReminders, reminder] });
        return notifier.present(reminder);
      },
      schedule: (reminder) => {
        this.replaceScheduled(getReminderId(reminder), [reminder]);
        return notifier.schedule(reminder);
      },
      cancel: (id) => {
        this.replaceScheduled(id, []);
        return notifier.cancel(id);
      },
      clear: () => {
        this.state.setState(EMPTY_STATE);
        return notifier.clear();
      },
    };
  }

  private replaceScheduled(id: string, replacements: Reminder[]): void {
    const scheduledReminders = this.state
      .getState()
      .scheduledReminders.filter((reminder) => getReminderId(reminder) !== id)
      .concat(replacements)
      .sort((left, right) => left.remindAt - right.remindAt);
    this.state.setState({ scheduledReminders });
  }
}
