import type { Command } from '@/domain/commands/command';
import { AppError } from '@/domain/errors';
import type { DocumentWrite } from '@/domain/writes';

import type { SimulatedDevice } from './simulated-device';

export interface LedgerEntry {
  device: SimulatedDevice;
  write: DocumentWrite;
  /** Identifies the membership under which the write was made. */
  joinedAt: number;
  /** The save resolved, so the user was told that it is stored. */
  isConfirmed: boolean;
  isDiscarded: boolean;
  /** A shard was damaged after the save, so the write may be hidden until it is pulled again. */
  mayBeDamaged: boolean;
}

/** A merge may have lost superseded fields, but each value that a random command writes is unique. */
export function isSameWrite(left: DocumentWrite, right: DocumentWrite): boolean {
  if (left.id !== right.id || left.operation !== right.operation) return false;
  if (left.collection !== right.collection) return false;
  if (left.operation !== 'merge') return true;
  return listEditedFields(left).some(([name, value]) => right.fields[name] === value);
}

export function listEditedFields(write: DocumentWrite): [name: string, value: unknown][] {
  if (write.operation !== 'merge') return [];
  return Object.entries(write.fields).filter(([name]) => name !== 'updatedAt');
}

/** What the users did and were told, recorded outside the code under test. */
export class Ledger {
  /** In the order that the commands ran. */
  readonly entries: LedgerEntry[] = [];

  async save(device: SimulatedDevice, command: Command): Promise<void> {
    let entries: LedgerEntry[] = [];
    const recordedCommand: Command = (context) => {
      const writes = command(context);
      const { joinedAt } = context.view.membership;
      const flags = { isConfirmed: false, isDiscarded: false, mayBeDamaged: false };
      entries = writes.map((write) => ({ device, write, joinedAt, ...flags }));
      this.entries.push(...entries);
      return writes;
    };
    const writes = await device.save(recordedCommand).catch((error) => {
      if (!(error instanceof AppError)) throw error;
    });
    for (const entry of entries) entry.isConfirmed = Boolean(writes);
  }

  listDeviceEntries(device: SimulatedDevice): LedgerEntry[] {
    return this.entries.filter((entry) => entry.device === device);
  }

  markDiscarded(device: SimulatedDevice, write: DocumentWrite): void {
    for (const entry of this.listDeviceEntries(device)) {
      entry.isDiscarded ||= isSameWrite(entry.write, write);
    }
  }
}
