import type { SectionView } from '@/domain/section-view';
import type { RemoteDatabase } from '@/services/backend';
import type { LocalStore } from '@/services/storage/local-store';

const REPORTED_ZONE_NAME = 'reportedTimeZone';

/**
 * Gives the server a reminder setting in `timeZone` for each of `views`. An existing setting changes
 * only when this device's own zone has changed, so two devices in different zones do not alternate.
 * These writes bypass the outbox: the user did not make them, and the next call repeats a failed one.
 */
export async function reportTimeZone(
  timeZone: string,
  views: readonly SectionView[],
  { store, database }: { store: LocalStore; database: RemoteDatabase },
): Promise<void> {
  const hasZoneChanged = (await store.readValue(REPORTED_ZONE_NAME)) !== timeZone;
  for (const { section, reminderSetting } of views) {
    const isOutdated = hasZoneChanged && reminderSetting?.timeZone !== timeZone;
    if (!reminderSetting || isOutdated) await database.setReminderTimeZone(section.id, timeZone);
  }
  // A pending edit carries the zone in which it was made, and will overwrite the reported one.
  const hasPendingEdit = views.some((view) => view.reminderSetting?.outboxState === 'pending');
  if (hasZoneChanged && !hasPendingEdit) await store.writeValue(REPORTED_ZONE_NAME, timeZone);
}
