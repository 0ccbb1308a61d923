import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { CardSegment, type SegmentPosition } from '@/components/ui/card-segment';
import { Row } from '@/components/ui/row';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/layout';
import { listItemEntries, type FeedItem } from '@/domain/feed/feed-item';
import { describeFeedItem, formatSentence } from '@/domain/feed/sentences';
import { getFullName } from '@/domain/text';

import { FailedDocumentActions } from './failed-actions';
import { MergeNotes } from './feed-notes';
import { feedRowStyles } from './feed-row-styles';
import { FeedSummary, type FeedContext } from './feed-summary';
import { GroupRow } from './group-row';
import { hasPromotionCard, PromotionCard } from './promotion-card';
import { UndoRecordButton } from './undo-record-button';

interface FeedRowProps {
  item: FeedItem;
  context: FeedContext;
  position: SegmentPosition;
  onOpenYouth: (youthId: string) => void;
}

export const FeedRow = memo(function FeedRow({
  item,
  context,
  position,
  onOpenYouth,
}: FeedRowProps) {
  if (item.type === 'rank_change' && hasPromotionCard(item)) {
    return (
      <PromotionCard item={item} context={context} onPress={() => onOpenYouth(item.youth.id)} />
    );
  }
  return (
    <CardSegment position={position}>
      {item.type === 'group' ? (
        <GroupRow item={item} context={context} onOpenYouth={onOpenYouth} />
      ) : (
        <Row gap="xxs" align="flex-start">
          <Touchable
            onPress={() => onOpenYouth(item.youth.id)}
            style={[feedRowStyles.row, styles.summary]}
          >
            <Avatar id={item.youth.id} name={getFullName(item.youth)} />
            <FeedSummary item={item} context={context}>
              {item.type === 'record' && <MergeNotes item={item} authors={context} />}
            </FeedSummary>
          </Touchable>
          {item.type === 'record' && (
            <View style={styles.undo}>
              <UndoRecordButton item={item} />
            </View>
          )}
        </Row>
      )}
      {item.syncState === 'failed' && (
        <FailedDocumentActions
          documents={listItemEntries(item)}
          description={formatSentence(describeFeedItem(item, context.catalog))}
        />
      )}
    </CardSegment>
  );
});

const styles = StyleSheet.create({ summary: { flex: 1 }, undo: { paddingTop: SPACING.sm } });
