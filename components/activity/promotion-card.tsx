import { CatalogRankEmblem } from '@/components/catalog/catalog-rank-emblem';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import type { FeedItem, RankChangeItem } from '@/domain/feed/feed-item';

import { FeedSummary, type FeedContext } from './feed-summary';

/** A correction or a failed promotion is an ordinary row. */
export function hasPromotionCard(item: FeedItem): boolean {
  return (
    item.type === 'rank_change' &&
    item.change.changeType === 'promotion' &&
    item.syncState !== 'failed'
  );
}

interface PromotionCardProps {
  item: RankChangeItem;
  context: FeedContext;
  onPress: () => void;
}

export function PromotionCard({ item, context, onPress }: PromotionCardProps) {
  return (
    <Card tone="yellow" onPress={onPress}>
      <Row gap="md">
        <CatalogRankEmblem rankId={item.change.toRankId} status="upcoming" />
        <FeedSummary item={item} context={context} />
      </Row>
    </Card>
  );
}
