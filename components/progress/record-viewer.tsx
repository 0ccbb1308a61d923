import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/column';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { StateCheckBox } from '@/components/ui/state-check-box';
import type { Requirement, Youth } from '@/domain/documents';
import type { ProgressRecord } from '@/domain/progress-record';
import { useSection } from '@/hooks/use-section';
import { useToday } from '@/hooks/use-today';
import { formatRecordStatus } from '@/utils/format-record';

import { RecordHistory } from './record-history';

export interface RecordSheetProps {
  youth: Youth;
  requirement: Requirement;
  record: ProgressRecord;
  subtitle: string;
  onClose: () => void;
}

const STATE_TONES = { not_started: undefined, in_progress: 'yellow', done: 'green' } as const;

/** The read-only record sheet of a youth member. */
export function RecordViewer({ youth, requirement, record, subtitle, onClose }: RecordSheetProps) {
  const view = useSection();
  const today = useToday();
  return (
    <Sheet title={requirement.title} subtitle={subtitle} onClose={onClose}>
      <Card tone={STATE_TONES[record.state]}>
        <Row>
          <StateCheckBox state={record.state} />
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
      <RecordHistory youth={youth} record={record} today={today} />
    </Sheet>
  );
}
