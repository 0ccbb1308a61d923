import type { SectionView } from './section-view';

export const SETUP_STEPS = ['ranks', 'youth', 'leaders'] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];

/** Counts archived items and removed leaders, so that a completed step stays completed. */
export function listCompletedSetupSteps(view: SectionView): SetupStep[] {
  // The previous coordinator's membership is gone if they have deleted their account.
  const wasHandedOver = view.section.createdBy !== view.membership.userId;
  const isCompletedByStep = {
    ranks: view.ranks.length > 0,
    youth: view.youth.length > 0,
    leaders: wasHandedOver || view.members.some(({ role }) => role === 'leader'),
  };
  return SETUP_STEPS.filter((step) => isCompletedByStep[step]);
}
