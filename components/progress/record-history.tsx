import { StyleSheet } from 'react-native';

import { FailedDocumentActions } from '@/components/activity/failed-actions';
import { FeedNote } from '@/components/activity/feed-notes';
import { UndoRecordButton } from '@/components/activity/undo-record-button';
import { AppText } from '@/components/ui/app-text';
import { Column } from '@/components/ui/column';
import { Divider } from '@/components/ui/divider';
import { GroupLabel } from '@/components/ui/group-label';
import { Row } from '@/components/ui/row';
import { SyncBadge } from '@/components/ui/sync-badge';
import { SPACING } from '@/constants/layout';
import type { IsoDate, Youth } from '@/domain/documents';
import { getRecordItem, type RecordItem } from '@/domain/feed/feed-item';
import { explainBlockedRevert } from '@/domain/feed/sentences';
import type { ProgressRecord } from '@/domain/progress-record';
import { getAuthorName } from '@/domain/section-view';
import { useSection } from '@/hooks/use-section';
import { formatDateAndTime } from '@/utils/format-date';
import { joinDetails } from '@/utils/format-name';
import { describeRevision } from '@/utils/format-record';

interface RecordHistoryProps {
  youth: Youth;
  record: ProgressRecord;
  today: IsoDate;
}

/** Every save of `record`, newest first. */
export function RecordHistory({ youth, record, today }: RecordHistoryProps) {
  const { catalog } = useSection();
  if (record.history.length === 0) return null;
  const items = record.history.map((outcome) => getRecordItem(outcome, youth, catalog)).reverse();
  const replacedNoteIds = new Set(items.map((item) => item.replacedNoteRevision?.id));

  return (
    <Column>
      <GroupLabel>History</GroupLabel>
      {items.map((item) => (
        <HistoryRow
          key={item.key}
          item={item}
          isNoteReplaced={replacedNoteIds.has(item.revision.id)}
          today={today}
        />
      ))}
    </Column>
  );
}

interface HistoryRowProps {
  item: RecordItem;
  isNoteReplaced: boolean;
  today: IsoDate;
}

function HistoryRow({ item, isNoteReplaced, today }: HistoryRowProps) {
  const view = useSection();
  const { revision, recordedAt, syncState } = item;
  const description = describeRevision(revision, today);
  const blockedRevertText = explainBlockedRevert(item, view);

  return (
    <>
      <Divider />
      <Column gap="xxs" style={styles.row}>
        <Row>
          <Column gap="xxs" isFlexible>
            <AppText variant="bodyStrong">{description}</AppText>
            <AppText variant="caption" color="textMuted">
              {joinDetails([
                getAuthorName(view, revision.authorId),
                formatDateAndTime(recordedAt, today),
              ])}
            </AppText>
          </Column>
          {syncState !== 'synced' && <SyncBadge state={syncState} />}
          <UndoRecordButton item={item} />
        </Row>
        {!!revision.note && (
          <FeedNote label={isNoteReplaced ? 'Earlier note' : undefined} text={revision.note} />
        )}
        {!!blockedRevertText && <FeedNote label="Still done" text={blockedRevertText} />}
      </Column>
      {syncState === 'failed' && (
        <FailedDocumentActions documents={[revision]} description={description} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: SPACING.xxs } });
