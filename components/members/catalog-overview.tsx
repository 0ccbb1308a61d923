import { useState } from 'react';
import { View } from 'react-native';

import { RankEmblem } from '@/components/art/rank-emblem';
import { LabeledGroup } from '@/components/ui/labeled-group';
import { ListCard } from '@/components/ui/list-card';
import { ListRow } from '@/components/ui/list-row';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { listActiveRequirements } from '@/domain/catalog';
import { formatCount } from '@/domain/text';
import { useSection } from '@/hooks/use-section';

/** The catalog without edit controls. A rank opens its requirements in a sheet. */
export function CatalogOverview() {
  const { catalog } = useSection();
  const [openRankId, setOpenRankId] = useState<string | null>(null);
  const openRank = catalog.activeRanks.find(({ id }) => id === openRankId);
  const describeRank = (rankId: string) =>
    formatCount(listActiveRequirements(catalog, rankId).length, 'requirement');

  return (
    <LabeledGroup label="Ranks and requirements">
      <ListCard>
        {catalog.activeRanks.length === 0 && (
          <ListRow
            icon="military-tech"
            title="No ranks yet"
            subtitle="The coordinator adds them."
          />
        )}
        {catalog.activeRanks.map(({ id, name }, index) => (
          <ListRow
            key={id}
            leading={<RankEmblem index={index} size="sm" />}
            title={name}
            subtitle={describeRank(id)}
            onPress={() => setOpenRankId(id)}
          />
        ))}
      </ListCard>
      {openRank && (
        <ModalSheet
          title={openRank.name}
          subtitle={describeRank(openRank.id)}
          onClose={() => setOpenRankId(null)}
        >
          <View>
            {listActiveRequirements(catalog, openRank.id).map(({ id, title }) => (
              <ListRow key={id} icon="outlined-flag" title={title} />
            ))}
          </View>
        </ModalSheet>
      )}
    </LabeledGroup>
  );
}
