import { EmptyState } from '@/components/ui/empty-state';
import { PixelButton } from '@/components/ui/pixel-button';
import { useMembership, useSectionSummary } from '@/hooks/use-section';

const TITLE = 'No youth yet — add the first one';

interface EmptyRosterProps {
  onAddYouth: () => void;
  onImportRoster: () => void;
}

export function EmptyRoster({ onAddYouth, onImportRoster }: EmptyRosterProps) {
  const { role } = useMembership();
  const sectionNoun = useSectionSummary()?.type ?? 'section';

  if (role !== 'coordinator') {
    return (
      <EmptyState
        illustration="camp"
        title={TITLE}
        message="Ask your coordinator to add them. They will appear here for you."
      />
    );
  }
  return (
    <EmptyState
      illustration="camp"
      title={TITLE}
      message={`Or bring in the whole ${sectionNoun} from a spreadsheet.`}
    >
      <PixelButton label="Add youth" onPress={onAddYouth} />
      <PixelButton label="Import a roster" variant="secondary" onPress={onImportRoster} />
    </EmptyState>
  );
}
