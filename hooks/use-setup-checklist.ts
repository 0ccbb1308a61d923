import { listCompletedSetupSteps, SETUP_STEPS } from '@/domain/setup-steps';

import { useMembership, useSectionQuery } from './use-section';
import { usePreference } from './use-services';

/** Returns null unless the user coordinates the section and its checklist is open and incomplete. */
export function useSetupChecklist() {
  const { sectionId, role } = useMembership();
  const view = useSectionQuery(sectionId).data?.view;
  const [dismissedIds, setDismissedIds] = usePreference('dismissedChecklistSectionIds');
  if (!view || role !== 'coordinator' || dismissedIds.includes(sectionId)) return null;

  const completedSteps = listCompletedSetupSteps(view);
  if (completedSteps.length === SETUP_STEPS.length) return null;
  return { completedSteps, dismiss: () => setDismissedIds([...dismissedIds, sectionId]) };
}
