import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { CardList, type CardListSection } from '@/components/lists/card-list';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SPACING } from '@/constants/layout';
import type { RankOutline } from '@/domain/catalog-outline';
import { useCatalogActions } from '@/hooks/use-catalog-actions';

import { formatRankCounts } from './format-catalog-counts';
import { MovableRow } from './movable-row';
import { RankHeading } from './rank-heading';
import { RequirementText } from './requirement-text';

const LEVEL_OPTIONS = [
  { value: 'requirements', label: 'Requirements' },
  { value: 'ranks', label: 'Ranks' },
] as const;

export function CatalogReorderList({ outlines }: { outlines: readonly RankOutline[] }) {
  const [level, setLevel] = useState<'ranks' | 'requirements'>('requirements');
  const { moveItem } = useCatalogActions();

  const rankSection: CardListSection = {
    key: 'ranks',
    title: 'Youth move from the top rank down',
    data: outlines.map((outline, index) => ({
      key: outline.rank.id,
      render: () => (
        <MovableRow
          name={outline.rank.name}
          index={index}
          siblingCount={outlines.length}
          onMove={(direction) => moveItem(outline.rank, direction)}
        >
          <RankHeading
            index={index}
            name={outline.rank.name}
            details={formatRankCounts(outline)}
            isCompact
          />
        </MovableRow>
      ),
    })),
  };

  const requirementSections = outlines.map(({ rank, requirements }) => ({
    key: rank.id,
    title: rank.name,
    data: requirements.map((requirement, index) => ({
      key: requirement.id,
      render: () => (
        <MovableRow
          name={requirement.title}
          index={index}
          siblingCount={requirements.length}
          onMove={(direction) => moveItem(requirement, direction)}
        >
          <RequirementText index={index} title={requirement.title} />
        </MovableRow>
      ),
    })),
  }));

  const hasRequirements = outlines.some(({ requirements }) => requirements.length > 0);
  return (
    <>
      {hasRequirements && (
        <SegmentedControl
          label="What to reorder"
          options={LEVEL_OPTIONS}
          value={level}
          onChange={setLevel}
          style={styles.levels}
        />
      )}
      <CardList
        sections={hasRequirements && level === 'requirements' ? requirementSections : [rankSection]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  levels: { marginHorizontal: SPACING.lg, marginBottom: SPACING.xs },
});
