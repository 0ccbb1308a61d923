import { TextButton } from '@/components/ui/text-button';
import { useMembership, useSectionQuery } from '@/hooks/use-section';

/** Renders only for a coordinator whose section has archived youth. */
export function ArchivedYouthLink({ onPress }: { onPress: () => void }) {
  const { sectionId, role } = useMembership();
  const view = useSectionQuery(sectionId).data?.view;
  const archivedCount = view ? view.allYouth.length - view.activeYouth.length : 0;
  if (role !== 'coordinator' || archivedCount === 0) return null;
  return (
    <TextButton icon="inventory-2" label={`Archived youth (${archivedCount})`} onPress={onPress} />
  );
}
