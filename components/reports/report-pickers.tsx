import { RankEmblem } from '@/components/art/rank-emblem';
import { formatRankCounts } from '@/components/catalog/format-catalog-counts';
import { CardList, type CardListRow } from '@/components/lists/card-list';
import { Avatar } from '@/components/ui/avatar';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { listRankOutlines } from '@/domain/catalog-outline';
import { getFullName } from '@/domain/text';
import { useSection } from '@/hooks/use-section';
import { useShareReport } from '@/hooks/use-share-report';

const SHARE_ICON = <Icon name="share" color="primary" />;

export function YouthReportPicker() {
  const { activeYouth } = useSection();
  const { shareYouthReport, isSharing } = useShareReport();

  const rows = activeYouth.map(({ youth, currentRank }): CardListRow => ({
    key: youth.id,
    render: () => (
      <ListRow
        title={getFullName(youth)}
        subtitle={currentRank?.name}
        accessibilityLabel={`Share the report of ${getFullName(youth)}`}
        leading={<Avatar id={youth.id} name={getFullName(youth)} />}
        trailing={SHARE_ICON}
        hasChevron={false}
        isDisabled={isSharing}
        onPress={() => void shareYouthReport(youth.id)}
      />
    ),
  }));
  return <CardList sections={[{ key: 'youth', title: 'Choose a youth', data: rows }]} />;
}

export function RankGridPicker() {
  const view = useSection();
  const { shareRankGrid, isSharing } = useShareReport();

  const rows = listRankOutlines(view).map((outline, index): CardListRow => ({
    key: outline.rank.id,
    render: () => (
      <ListRow
        title={outline.rank.name}
        subtitle={outline.youthCount > 0 ? formatRankCounts(outline) : 'No one is working on it'}
        accessibilityLabel={`Share the grid of ${outline.rank.name}`}
        leading={<RankEmblem index={index} size="sm" />}
        trailing={SHARE_ICON}
        hasChevron={false}
        isDisabled={isSharing || outline.youthCount === 0}
        onPress={() => void shareRankGrid(outline.rank.id)}
      />
    ),
  }));
  return <CardList sections={[{ key: 'ranks', title: 'Choose a rank', data: rows }]} />;
}
