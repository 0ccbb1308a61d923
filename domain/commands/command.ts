import type { EpochMs, IsoDate } from '@/domain/documents';
import { AppError } from '@/domain/errors';
import type { SectionView } from '@/domain/section-view';
import type { DocumentWrite } from '@/domain/writes';

export interface CommandContext {
  /** The section as it is when the command runs, with every earlier save applied. */
  view: SectionView;
  now: EpochMs;
  today: IsoDate;
  createId: () => string;
}

/**
 * One user action. It validates its input, throws if the action is not allowed, and returns the
 * writes to store. The store saves all of them or none.
 */
export type Command = (context: CommandContext) => DocumentWrite[];

export function assertAdult(view: SectionView): void {
  if (view.membership.role === 'youth') throw new AppError('not_leader');
}

export function assertCoordinator(view: SectionView): void {
  if (view.membership.role !== 'coordinator') throw new AppError('not_coordinator');
}
