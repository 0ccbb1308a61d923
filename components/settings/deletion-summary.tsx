import { LabeledGroup } from '@/components/ui/labeled-group';
import { ListCard } from '@/components/ui/list-card';
import { ListRow } from '@/components/ui/list-row';
import type { SectionView } from '@/domain/section-view';
import { formatCount } from '@/domain/text';

/** What deleting the account removes, and what it keeps. */
export function DeletionSummary({ deletedSections }: { deletedSections: readonly SectionView[] }) {
  return (
    <>
      <LabeledGroup label="Deleted for good">
        <ListCard>
          <ListRow icon="person" title="Your name and email" />
          <ListRow icon="groups" title="Your place in every section" />
          <ListRow icon="star" title="Your favorites and reminders" />
          {deletedSections.map(({ section, allYouth }) => (
            <ListRow
              key={section.id}
              icon="flag"
              title={section.name}
              subtitle={`It has no other leader, so its ${formatCount(allYouth.length, 'youth', 'youth')} and all their records go too. To keep them, invite a leader and hand it over.`}
              isDestructive
            />
          ))}
        </ListCard>
      </LabeledGroup>
      <LabeledGroup label="Kept">
        <ListCard>
          <ListRow
            icon="history"
            title="Progress records"
            subtitle="They stay with the sections that carry on. Those you wrote show “Former member” in place of your name."
          />
        </ListCard>
      </LabeledGroup>
    </>
  );
}
