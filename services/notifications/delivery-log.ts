import { z } from 'zod';

import type { EpochMs, IsoDate } from '@/domain/documents';
import type { Reminder } from '@/domain/reminders/next-reminder';
import { parseStoredValue } from '@/services/storage/key-value-storage';
import type { LocalStore } from '@/services/storage/local-store';

const VALUE_NAME = 'reminderDeliveries';

const deliveriesSchema = z
  .array(z.object({ sectionId: z.string(), localDate: z.string(), remindAt: z.number() }))
  .catch([]);

type Delivery = Pick<Reminder, 'sectionId' | 'localDate' | 'remindAt'>;

/**
 * Each section's latest delivered reminder, and the reminders scheduled after it. The system does
 * not report a delivery to a closed app, so a scheduled reminder whose time has passed counts.
 */
export class DeliveryLog {
  private constructor(
    private readonly store: LocalStore,
    /** Ordered by time within each section. */
    private deliveries: readonly Delivery[],
  ) {}

  static async load(store: LocalStore): Promise<DeliveryLog> {
    const storedValue = parseStoredValue(await store.readValue(VALUE_NAME));
    return new DeliveryLog(store, deliveriesSchema.parse(storedValue));
  }

  getLastNotifiedDate(sectionId: string, now: EpochMs): IsoDate | null {
    return this.findLastDelivery(sectionId, now)?.localDate ?? null;
  }

  /** Replaces the future entries with `reminders`, and drops the sections not in `sectionIds`. */
  async update(sectionIds: string[], reminders: readonly Reminder[], now: EpochMs): Promise<void> {
    const pastDeliveries = sectionIds.flatMap((id) => this.findLastDelivery(id, now) ?? []);
    const deliveries = deliveriesSchema.parse([...pastDeliveries, ...reminders]);
    const value = JSON.stringify(deliveries);
    if (value === JSON.stringify(this.deliveries)) return;
    await this.store.writeValue(VALUE_NAME, value);
    this.deliveries = deliveries;
  }

  private findLastDelivery(sectionId: string, now: EpochMs): Delivery | undefined {
    return this.deliveries
      .filter((delivery) => delivery.sectionId === sectionId && delivery.remindAt <= now)
      .at(-1);
  }
}
