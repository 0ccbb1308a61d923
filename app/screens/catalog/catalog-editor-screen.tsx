import { useState } from 'react';

import type { SectionScreenProps } from '@/app/navigation/routes';
import { ArchivedItemsSheet } from '@/components/catalog/archived-items-sheet';
import { CatalogEditList } from '@/components/catalog/catalog-edit-list';
import { CatalogEditSheet, type CatalogEdit } from '@/components/catalog/catalog-edit-sheet';
import { CatalogMenu } from '@/components/catalog/catalog-menu';
import { CatalogReorderList } from '@/components/catalog/catalog-reorder-list';
import { EmptyCatalog } from '@/components/catalog/empty-catalog';
import { formatCatalogCounts } from '@/components/catalog/format-catalog-counts';
import { Footer } from '@/components/ui/footer';
import { IconButton } from '@/components/ui/icon-button';
import { PixelButton } from '@/components/ui/pixel-button';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { listArchivedItems, listRankOutlines } from '@/domain/catalog-outline';
import { listRankDrafts } from '@/domain/catalog-text/format-catalog';
import { useSection } from '@/hooks/use-section';
import { useStepBack } from '@/hooks/use-step-back';

export function CatalogEditorScreen({ navigation }: SectionScreenProps<'CatalogEditor'>) {
  const view = useSection();
  const [isReordering, setIsReordering] = useState(false);
  const [edit, setEdit] = useState<CatalogEdit | null>(null);
  const [openSheet, setOpenSheet] = useState<'menu' | 'archive' | null>(null);
  useStepBack(isReordering, () => setIsReordering(false));

  const outlines = listRankOutlines(view);
  const drafts = listRankDrafts(view.catalog);
  const archivedCount = listArchivedItems(view.catalog).length;
  const hasRanks = outlines.length > 0;

  const addRank = () => setEdit({ type: 'add_rank' });
  const openStarter = () => navigation.navigate('StarterCatalog');
  const openPaste = () => navigation.navigate('PasteCatalog');

  if (isReordering) {
    return (
      <Screen>
        <ScreenHeader title="Reorder" onBack={() => navigation.goBack()} />
        <CatalogReorderList outlines={outlines} />
        <Footer>
          <PixelButton label="Done" onPress={() => setIsReordering(false)} />
        </Footer>
      </Screen>
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title="Ranks"
        subtitle={hasRanks ? formatCatalogCounts(drafts) : view.section.name}
        onBack={() => navigation.goBack()}
        actions={
          <>
            {hasRanks && (
              <IconButton icon="swap-vert" label="Reorder" onPress={() => setIsReordering(true)} />
            )}
            {(hasRanks || archivedCount > 0) && (
              <IconButton icon="more-vert" label="More" onPress={() => setOpenSheet('menu')} />
            )}
          </>
        }
      />
      {hasRanks ? (
        <>
          <CatalogEditList outlines={outlines} onEdit={setEdit} />
          <Footer>
            <PixelButton label="Add a rank" onPress={addRank} />
          </Footer>
        </>
      ) : (
        <EmptyCatalog onAddRank={addRank} onOpenStarter={openStarter} onOpenPaste={openPaste} />
      )}

      {edit && <CatalogEditSheet edit={edit} onChange={setEdit} />}
      {openSheet === 'menu' && (
        <CatalogMenu
          onOpenStarter={openStarter}
          onOpenPaste={openPaste}
          onOpenArchive={() => setOpenSheet('archive')}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'archive' && <ArchivedItemsSheet onClose={() => setOpenSheet(null)} />}
    </Screen>
  );
}
