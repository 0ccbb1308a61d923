import { Row } from '@/components/ui/row';
import { getIntervalDays, hasAnyRecord, listOverdueYouth } from '@/domain/plan/follow-up';
import { formatCount } from '@/domain/text';
import { useSection } from '@/hooks/use-section';
import { useToday } from '@/hooks/use-today';

import { SummaryCard } from './summary-card';

interface PlanSummaryProps {
  readyCount: number;
  onOpenReady: () => void;
  onOpenFollowUp: () => void;
}

export function PlanSummary({ readyCount, onOpenReady, onOpenFollowUp }: PlanSummaryProps) {
  const view = useSection();
  const today = useToday();
  const hasRecords = hasAnyRecord(view);
  const intervalText = formatCount(getIntervalDays(view), 'day');
  return (
    <Row align="stretch">
      <SummaryCard
        count={readyCount}
        label="Ready to promote"
        icon="military-tech"
        tone="yellow"
        onPress={onOpenReady}
      />
      <SummaryCard
        count={listOverdueYouth(view, today).length}
        label={hasRecords ? `No record in ${intervalText}` : 'No record yet'}
        icon="hourglass-bottom"
        tone={hasRecords ? 'red' : 'violet'}
        onPress={onOpenFollowUp}
      />
    </Row>
  );
}
