import { ActionMenu, type MenuAction } from '@/components/ui/action-menu';
import type { Youth } from '@/domain/documents';
import { getFullName } from '@/domain/text';
import { useMembership } from '@/hooks/use-section';

interface MapMenuProps {
  youth: Youth;
  stageName: string;
  onRecordSeveral: () => void;
  onShareReport: () => void;
  onEdit: () => void;
  onClose: () => void;
}

export function MapMenu({
  youth,
  stageName,
  onRecordSeveral,
  onShareReport,
  onEdit,
  onClose,
}: MapMenuProps) {
  const { role } = useMembership();
  const actions: MenuAction[] = [
    {
      label: 'Record several',
      description: `Many ${stageName} requirements in one save`,
      icon: 'done-all',
      onPress: onRecordSeveral,
    },
    {
      label: 'Share as PDF',
      description: 'A progress report to print or send home',
      icon: 'picture-as-pdf',
      onPress: onShareReport,
    },
  ];
  if (role === 'coordinator') {
    actions.push({
      label: 'Edit youth',
      description: 'Details, rank and invite code',
      icon: 'edit',
      onPress: onEdit,
    });
  }
  return <ActionMenu title={getFullName(youth)} actions={actions} onClose={onClose} />;
}
