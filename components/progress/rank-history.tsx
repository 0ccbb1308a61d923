import { CatalogRankEmblem } from '@/components/catalog/catalog-rank-emblem';
import { AppText } from '@/components/ui/app-text';
import { Column } from '@/components/ui/column';
import { GroupLabel } from '@/components/ui/group-label';
import { ListCard } from '@/components/ui/list-card';
import { ListRow } from '@/components/ui/list-row';
import { Row } from '@/components/ui/row';
import { SyncBadge } from '@/components/ui/sync-badge';
import { TextButton } from '@/components/ui/text-button';
import { findUndoableRankChange } from '@/domain/commands/undo';
import type { IsoDate, RankChange } from '@/domain/documents';
import { getRankName } from '@/domain/feed/feed-item';
import type { Stage } from '@/domain/rank-stages';
import { getAuthorName } from '@/domain/section-view';
import type { YouthProgress } from '@/domain/youth-progress';
import { useSection } from '@/hooks/use-section';
import { formatRelativeDate } from '@/utils/format-date';
import { joinDetails } from '@/utils/format-name';

interface RankHistoryProps {
  progress: YouthProgress;
  stages: readonly Stage[];
  today: IsoDate;
  onUndo?: (change: RankChange) => void;
}

export function RankHistory({ progress, stages, today, onUndo }: RankHistoryProps) {
  const view = useSection();
  if (progress.appliedRankChanges.length === 0) return null;
  const undoableChange = findUndoableRankChange(progress, view.membership.userId);

  function renderChange(change: RankChange) {
    const rankName = getRankName(view.catalog, change.toRankId);
    const verb = change.changeType === 'promotion' ? 'Moved up to' : 'Rank changed to';
    const stage = stages.find(({ id }) => id === change.toRankId);
    return (
      <ListRow
        key={change.id}
        title={`${verb} ${rankName}`}
        subtitle={joinDetails([
          formatRelativeDate(change.date, today),
          getAuthorName(view, change.authorId),
        ])}
        leading={<CatalogRankEmblem size="sm" rankId={change.toRankId} status={stage?.status} />}
        trailingControl={
          onUndo &&
          change === undoableChange && (
            <TextButton
              label="Undo"
              accessibilityLabel={`Undo the move to ${rankName}`}
              onPress={() => onUndo(change)}
            />
          )
        }
      >
        {change.note !== '' && (
          <AppText variant="caption" color="textMuted">
            “{change.note}”
          </AppText>
        )}
        {change.outboxState && (
          <Row>
            <SyncBadge state={change.outboxState} />
          </Row>
        )}
      </ListRow>
    );
  }

  return (
    <Column>
      <GroupLabel>Rank history</GroupLabel>
      <ListCard>{[...progress.appliedRankChanges].reverse().map(renderChange)}</ListCard>
    </Column>
  );
}
