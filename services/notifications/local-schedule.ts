import type { DevicePlan } from '@/domain/reminders/device-plan';
import { getReminderId, type Reminder } from '@/domain/reminders/next-reminder';

import type { Notifier } from './notifier';

/** Makes the system's scheduled notifications match a plan, with one call for each difference. */
export class LocalSchedule {
  /** Starts empty, so that each launch schedules again: Android drops alarms on a force stop. */
  private readonly scheduledById = new Map<string, Reminder>();

  constructor(private readonly notifier: Notifier) {}

  async apply({ dueReminders, futureReminders, retainedIds }: DevicePlan): Promise<void> {
    const plannedIds = new Set([...futureReminders.map(getReminderId), ...retainedIds]);
    for (const id of await this.notifier.listScheduledIds()) {
      if (plannedIds.has(id)) continue;
      await this.notifier.cancel(id);
      this.scheduledById.delete(id);
    }
    for (const reminder of dueReminders) await this.notifier.present(reminder);
    for (const reminder of futureReminders) await this.scheduleIfChanged(reminder);
  }

  private async scheduleIfChanged(reminder: Reminder): Promise<void> {
    const id = getReminderId(reminder);
    const scheduled = this.scheduledById.get(id);
    if (scheduled?.remindAt === reminder.remindAt && scheduled.body === reminder.body) return;
    await this.notifier.schedule(reminder);
    this.scheduledById.set(id, reminder);
  }
}
