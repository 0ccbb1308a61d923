import { LeaveSectionRow } from '@/components/members/leave-section-row';
import { LabeledGroup } from '@/components/ui/labeled-group';
import { ListCard } from '@/components/ui/list-card';
import { ListRow } from '@/components/ui/list-row';
import { useSectionSummariesQuery } from '@/hooks/use-session';

/** A youth leaves a section here, because they have no Section tab. */
export function SectionsGroup({ onOpenPicker }: { onOpenPicker: () => void }) {
  const summaries = useSectionSummariesQuery().data ?? [];
  if (summaries.length === 0) return null;

  return (
    <LabeledGroup label="Sections">
      <ListCard>
        <ListRow icon="swap-horiz" title="Switch or add a section" onPress={onOpenPicker} />
        {summaries
          .filter(({ role }) => role === 'youth')
          .map(({ sectionId, name }) => (
            <LeaveSectionRow
              key={sectionId}
              sectionId={sectionId}
              sectionName={name ?? 'this section'}
              onLeft={onOpenPicker}
            />
          ))}
      </ListCard>
    </LabeledGroup>
  );
}
