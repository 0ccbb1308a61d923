import { CardList, type CardListSection } from '@/components/lists/card-list';
import { Row } from '@/components/ui/row';
import { TextButton } from '@/components/ui/text-button';
import type { RankOutline } from '@/domain/catalog-outline';

import type { CatalogEdit } from './catalog-edit-sheet';
import { EditableRow } from './editable-row';
import { formatRankCounts } from './format-catalog-counts';
import { RankHeading } from './rank-heading';
import { RequirementText } from './requirement-text';

interface CatalogEditListProps {
  outlines: readonly RankOutline[];
  onEdit: (edit: CatalogEdit) => void;
}

export function CatalogEditList({ outlines, onEdit }: CatalogEditListProps) {
  function createSection(outline: RankOutline, rankIndex: number): CardListSection {
    const { rank, requirements } = outline;
    const headingRow = {
      key: 'heading',
      render: () => (
        <EditableRow name={rank.name} onEdit={() => onEdit({ type: 'edit_rank', rank })}>
          <RankHeading index={rankIndex} name={rank.name} details={formatRankCounts(outline)} />
        </EditableRow>
      ),
    };
    const requirementRows = requirements.map((requirement, index) => ({
      key: requirement.id,
      render: () => (
        <EditableRow
          name={requirement.title}
          onEdit={() => onEdit({ type: 'edit_requirement', requirement })}
        >
          <RequirementText index={index} title={requirement.title} />
        </EditableRow>
      ),
    }));
    const addRow = {
      key: 'add',
      render: () => (
        <Row>
          <TextButton
            icon="add"
            label="Add requirements"
            accessibilityLabel={`Add requirements to ${rank.name}`}
            onPress={() => onEdit({ type: 'add_requirements', rankId: rank.id })}
          />
        </Row>
      ),
    };
    return { key: rank.id, data: [headingRow, ...requirementRows, addRow] };
  }

  return <CardList sections={outlines.map(createSection)} />;
}
