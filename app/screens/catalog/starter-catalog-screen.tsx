import type { SectionScreenProps } from '@/app/navigation/routes';
import { CatalogPreview } from '@/components/catalog/catalog-preview';
import { STARTER_CATALOGS } from '@/domain/starter-catalogs';
import { useCatalogImport } from '@/hooks/use-catalog-import';
import { useSection } from '@/hooks/use-section';

export function StarterCatalogScreen({ navigation }: SectionScreenProps<'StarterCatalog'>) {
  const drafts = STARTER_CATALOGS[useSection().section.type];
  const { importDrafts, isImporting } = useCatalogImport(() => navigation.popTo('CatalogEditor'));

  return (
    <CatalogPreview
      title="Starter catalog"
      drafts={drafts}
      isBusy={isImporting}
      onConfirm={() => void importDrafts(drafts)}
      onBack={() => navigation.goBack()}
    />
  );
}
