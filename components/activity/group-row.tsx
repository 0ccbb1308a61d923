import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Avatar } from '@/components/ui/avatar';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { SyncBadge } from '@/components/ui/sync-badge';
import { TextButton } from '@/components/ui/text-button';
import { ToneTile } from '@/components/ui/tone-tile';
import { Touchable } from '@/components/ui/touchable';
import { AVATAR_SIZE, SPACING } from '@/constants/layout';
import { canUndoItem, type GroupItem } from '@/domain/feed/feed-item';
import { getFullName } from '@/domain/text';
import { useConfirmUndo } from '@/hooks/use-confirm-undo';

import { MergeNotes } from './feed-notes';
import { feedRowStyles } from './feed-row-styles';
import { FeedSummary, type FeedContext } from './feed-summary';
import { UndoRecordButton } from './undo-record-button';

interface GroupRowProps {
  item: GroupItem;
  context: FeedContext;
  onOpenYouth: (youthId: string) => void;
}

export function GroupRow({ item, context, onOpenYouth }: GroupRowProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const confirmUndo = useConfirmUndo();
  const { records, isSingleYouth } = item;
  const [{ youth: firstYouth }] = records;

  return (
    <>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={feedRowStyles.row}
      >
        {isSingleYouth ? (
          <Avatar id={firstYouth.id} name={getFullName(firstYouth)} />
        ) : (
          <ToneTile tone="violet">
            <AppText variant="name" maxFontSizeMultiplier={1}>
              {records.length}
            </AppText>
          </ToneTile>
        )}
        <FeedSummary item={item} context={context} />
        <Icon name={isExpanded ? 'expand-less' : 'expand-more'} color="textMuted" />
      </Touchable>
      {isExpanded && (
        <View style={styles.records}>
          {records.map((record) => (
            <ListRow
              key={record.key}
              title={isSingleYouth ? record.requirementTitle : getFullName(record.youth)}
              subtitle={isSingleYouth ? undefined : record.youth.patrolName}
              leading={
                !isSingleYouth && (
                  <Avatar id={record.youth.id} name={getFullName(record.youth)} size="sm" />
                )
              }
              trailing={record.syncState !== 'synced' && <SyncBadge state={record.syncState} />}
              trailingControl={<UndoRecordButton item={record} />}
              onPress={() => onOpenYouth(record.youth.id)}
            >
              <MergeNotes item={record} authors={context} />
            </ListRow>
          ))}
          {canUndoItem(item, context.membership.userId) && (
            <TextButton
              label={`Undo all ${records.length}`}
              icon="undo"
              onPress={() => confirmUndo(records)}
            />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Aligns the names with the text of the summary.
  records: { paddingLeft: AVATAR_SIZE.md - AVATAR_SIZE.sm, paddingBottom: SPACING.xs },
});
