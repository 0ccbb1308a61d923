import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { YOUTH_SORTS } from '@/domain/youth-rows';

import { parseStoredValue, type KeyValueStorage } from './key-value-storage';
import { PREFERENCES_KEY } from './storage-keys';

const preferencesSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  youthSort: z.enum(YOUTH_SORTS).catch('name'),
  /** The section that the app opens on. */
  lastSectionId: z.string().nullable().catch(null),
  /** The code of an invite link that the user has opened and not yet used. */
  pendingInviteCode: z.string().nullable().catch(null),
  /** The sections whose set-up checklist the user has hidden. */
  dismissedChecklistSectionIds: z.array(z.string()).catch([]),
  /** The user has declined the card that offers to turn on notifications. */
  isReminderPromptDismissed: z.boolean().catch(false),
});
export type PreferenceValues = z.output<typeof preferencesSchema>;

/** Settings of this device. They hold no personal data and outlive a sign-out. */
export class Preferences {
  readonly state = createStore<PreferenceValues>(() => preferencesSchema.parse({}));

  private isLoaded = false;

  constructor(private readonly storage: KeyValueStorage) {}

  async load(): Promise<void> {
    const storedValue = parseStoredValue(await this.storage.getItem(PREFERENCES_KEY));
    const { data } = preferencesSchema.safeParse(storedValue);
    if (data) this.state.setState(data);
    this.isLoaded = true;
  }

  /** Takes effect at once. If storage fails, the change lasts until the app closes. */
  update(changes: Partial<PreferenceValues>): void {
    this.state.setState(changes);
    // Storage of a newer format is never loaded, and must stay untouched.
    if (!this.isLoaded) return;
    this.storage.setItem(PREFERENCES_KEY, JSON.stringify(this.state.getState())).catch(() => {});
  }
}
