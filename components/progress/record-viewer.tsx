import { FeedNote } from '@/components/activity/feed-notes';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/column';
import { GroupLabel } from '@/components/ui/group-label';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import type { Requirement, Youth } from '@/domain/documents';
import type { ProgressRecord } from '@/domain/progress-record';
import { getAuthorName } from '@/domain/section-view';
import { useSection } from '@/hooks/use-section';
import { useToday } from '@/hooks/use-today';
import { formatRecordStatus } from '@/utils/format-record';

import { StateMark } from './state-mark';

export interface RecordSheetProps {
  youth: Youth;
  requirement: Requirement;
  record: ProgressRecord;
  subtitle: string;
  onClose: () => void;
}

const STATE_TONES = { not_started: undefined, in_progress: 'yellow', done: 'green' } as const;

/** The record sheet of a youth member. It omits the history, which has replaced and removed notes. */
export function RecordViewer({ requirement, record, subtitle, onClose }: RecordSheetProps) {
  const view = useSection();
  const today = useToday();
  return (
    <Sheet title={requirement.title} subtitle={subtitle} onClose={onClose}>
      <Card tone={STATE_TONES[record.state]}>
        <Row>
          <StateMark state={record.state} />
          <Column gap="xxs" isFlexible>
            <AppText variant="name">{formatRecordStatus(view, record, today)}</AppText>
            {record.state !== 'done' && (
              <AppText variant="caption" color="textMuted">
                Show a leader when you can do it.
              </AppText>
            )}
          </Column>
        </Row>
      </Card>
      {record.noteAuthorId !== null && (
        <Column>
          <GroupLabel>{`Note from ${getAuthorName(view, record.noteAuthorId)}`}</GroupLabel>
          <FeedNote text={record.note} />
        </Column>
      )}
    </Sheet>
  );
}
