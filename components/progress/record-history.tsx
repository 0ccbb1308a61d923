import { AppText } from '@/components/ui/app-text';
import { Column } from '@/components/ui/column';
import { Divider } from '@/components/ui/divider';
import { GroupLabel } from '@/components/ui/group-label';
import { Row } from '@/components/ui/row';
import { SyncBadge } from '@/components/ui/sync-badge';
import { RADIUS, SPACING } from '@/constants/layout';
import { toIsoDate } from '@/domain/dates';
import type { IsoDate } from '@/domain/documents';
import { getRecordedAt } from '@/domain/history';
import type { ProgressRecord, RevisionOutcome } from '@/domain/progress-record';
import { getAuthorName } from '@/domain/section-view';
import { useSection } from '@/hooks/use-section';
import { createThemedStyles } from '@/hooks/use-theme';
import { formatRelativeDate, formatTime } from '@/utils/format-date';
import { joinDetails } from '@/utils/format-name';
import { describeRevision } from '@/utils/format-record';

/** Every save of `record`, newest first. */
export function RecordHistory({ record, today }: { record: ProgressRecord; today: IsoDate }) {
  if (record.history.length === 0) return null;
  const replacedNoteIds = new Set(
    record.history.map(({ replacedNoteRevision }) => replacedNoteRevision?.id),
  );

  return (
    <Column>
      <GroupLabel>History</GroupLabel>
      {[...record.history].reverse().map((outcome) => (
        <HistoryEntry
          key={outcome.revision.id}
          outcome={outcome}
          isNoteReplaced={replacedNoteIds.has(outcome.revision.id)}
          today={today}
        />
      ))}
    </Column>
  );
}

interface HistoryEntryProps {
  outcome: RevisionOutcome;
  isNoteReplaced: boolean;
  today: IsoDate;
}

function HistoryEntry({ outcome, isNoteReplaced, today }: HistoryEntryProps) {
  const styles = useStyles();
  const view = useSection();
  const { revision, blockedByUserId } = outcome;
  const recordedAt = getRecordedAt(revision);

  return (
    <>
      <Divider />
      <Column gap="xxs" style={styles.entry}>
        <Row justify="space-between">
          <AppText variant="bodyStrong">{describeRevision(revision, today)}</AppText>
          {revision.outboxState && <SyncBadge state={revision.outboxState} />}
        </Row>
        <AppText variant="caption" color="textMuted">
          {joinDetails([
            getAuthorName(view, revision.authorId),
            `${formatRelativeDate(toIsoDate(recordedAt), today)}, ${formatTime(recordedAt)}`,
          ])}
        </AppText>
        {blockedByUserId && (
          <AppText variant="caption">
            It stayed done. {getAuthorName(view, blockedByUserId)} had already marked it done.
          </AppText>
        )}
        {!!revision.note && (
          <Column gap="xxs" style={styles.note}>
            {isNoteReplaced && (
              <AppText variant="badge" color="textMuted">
                Earlier note
              </AppText>
            )}
            <AppText variant="caption">{revision.note}</AppText>
          </Column>
        )}
      </Column>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  entry: { paddingHorizontal: SPACING.xxs },
  note: {
    marginTop: SPACING.xxs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
    backgroundColor: colors.surfaceMuted,
  },
}));
