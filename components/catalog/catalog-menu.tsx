import { ActionMenu, type MenuAction } from '@/components/ui/action-menu';
import { listArchivedItems } from '@/domain/catalog-outline';
import { formatCatalogText, listRankDrafts } from '@/domain/catalog-text/format-catalog';
import { useSection } from '@/hooks/use-section';
import { useShare } from '@/hooks/use-share';

interface CatalogMenuProps {
  onOpenStarter: () => void;
  onOpenPaste: () => void;
  onOpenArchive: () => void;
  onClose: () => void;
}

export function CatalogMenu({
  onOpenStarter,
  onOpenPaste,
  onOpenArchive,
  onClose,
}: CatalogMenuProps) {
  const { catalog } = useSection();
  const { share } = useShare();
  const drafts = listRankDrafts(catalog);
  const archivedCount = listArchivedItems(catalog).length;

  const actions: MenuAction[] = [
    {
      label: 'Share as text',
      description: 'Another section can paste it in',
      icon: 'share',
      isDisabled: drafts.length === 0,
      onPress: () => void share((files) => files.shareText(formatCatalogText(drafts))),
    },
    { label: 'Paste a catalog', icon: 'content-paste', onPress: onOpenPaste },
    { label: 'Add the starter catalog', icon: 'auto-awesome', onPress: onOpenStarter },
    {
      label: `Archived (${archivedCount})`,
      icon: 'inventory-2',
      isDisabled: archivedCount === 0,
      onPress: onOpenArchive,
    },
  ];
  return <ActionMenu title="Ranks and requirements" actions={actions} onClose={onClose} />;
}
