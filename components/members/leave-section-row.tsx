import { BusyIndicator } from '@/components/ui/busy-indicator';
import { ListRow } from '@/components/ui/list-row';
import { useLeaveSection } from '@/hooks/use-leave-section';

interface LeaveSectionRowProps {
  sectionId: string;
  sectionName: string;
  onLeft: () => void;
}

export function LeaveSectionRow(props: LeaveSectionRowProps) {
  const { run, isRunning } = useLeaveSection(props);
  return (
    <ListRow
      icon="exit-to-app"
      title={`Leave ${props.sectionName}`}
      trailing={isRunning && <BusyIndicator />}
      isDestructive
      onPress={run}
    />
  );
}
