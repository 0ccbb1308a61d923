import { formatCatalogCounts } from '@/components/catalog/format-catalog-counts';
import { Badge } from '@/components/ui/badge';
import { LabeledGroup } from '@/components/ui/labeled-group';
import { ListCard } from '@/components/ui/list-card';
import { type Catalog } from '@/domain/catalog';
import { listRankDrafts } from '@/domain/catalog-text/format-catalog';
import { listLeaderFollowUps, listLeaders } from '@/domain/members';
import { formatCount } from '@/domain/text';
import { useSection } from '@/hooks/use-section';
import { useToday } from '@/hooks/use-today';

import { ToolRow } from './tool-row';

interface CoordinatorToolsProps {
  onOpenCatalog: () => void;
  onOpenMembers: () => void;
  onOpenRosterImport: () => void;
  onOpenArchivedYouth: () => void;
}

function describeCatalog(catalog: Catalog): string {
  const drafts = listRankDrafts(catalog);
  return drafts.length === 0 ? 'No ranks yet' : formatCatalogCounts(drafts);
}

export function CoordinatorTools(props: CoordinatorToolsProps) {
  const view = useSection();
  const leaderCount = listLeaders(view).length;
  const overdueCount = listLeaderFollowUps(view, useToday()).filter(
    ({ isOverdue }) => isOverdue,
  ).length;
  const archivedCount = view.allYouth.length - view.activeYouth.length;

  return (
    <LabeledGroup label="Manage">
      <ListCard>
        <ToolRow
          icon="military-tech"
          tone="yellow"
          title="Ranks and requirements"
          subtitle={describeCatalog(view.catalog)}
          onPress={props.onOpenCatalog}
        />
        <ToolRow
          icon="groups"
          tone="pink"
          title="Members"
          subtitle={
            leaderCount === 0
              ? 'Invite leaders and youth'
              : `You and ${formatCount(leaderCount, 'leader')}`
          }
          trailing={overdueCount > 0 && <Badge tone="red" label={`${overdueCount} overdue`} />}
          onPress={props.onOpenMembers}
        />
        <ToolRow
          icon="upload-file"
          tone="green"
          title="Import a roster"
          subtitle="Add many youth from a spreadsheet"
          onPress={props.onOpenRosterImport}
        />
        <ToolRow
          icon="inventory-2"
          tone="orange"
          title="Archived youth"
          subtitle={archivedCount === 0 ? 'None' : `${archivedCount} with their history kept`}
          onPress={props.onOpenArchivedYouth}
        />
      </ListCard>
    </LabeledGroup>
  );
}
