import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { ListRow } from '@/components/ui/list-row';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { TextButton } from '@/components/ui/text-button';
import { listArchivedItems } from '@/domain/catalog-outline';
import { useCatalogActions } from '@/hooks/use-catalog-actions';
import { useSection } from '@/hooks/use-section';

export function ArchivedItemsSheet({ onClose }: { onClose: () => void }) {
  const { catalog } = useSection();
  const { restoreItem } = useCatalogActions();
  const items = listArchivedItems(catalog);

  return (
    <ModalSheet
      title="Archived"
      subtitle="Hidden from every map. Their records are kept."
      onClose={onClose}
    >
      {items.length === 0 && <AppText color="textMuted">Nothing is archived.</AppText>}
      <View>
        {items.map((item) => {
          const [name, details] =
            'rankId' in item
              ? [item.title, `Requirement of ${catalog.rankById.get(item.rankId)?.name}`]
              : [item.name, 'Rank'];
          return (
            <ListRow
              key={item.id}
              title={name}
              subtitle={details}
              trailingControl={
                <TextButton
                  label="Restore"
                  accessibilityLabel={`Restore ${name}`}
                  onPress={() => restoreItem(item)}
                />
              }
            />
          );
        })}
      </View>
    </ModalSheet>
  );
}
