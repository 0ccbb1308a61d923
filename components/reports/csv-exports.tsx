import { LabeledGroup } from '@/components/ui/labeled-group';
import { ProgressBar } from '@/components/ui/progress-bar';
import { createHistoryCsv } from '@/domain/reports/history-csv';
import { createRosterCsv } from '@/domain/reports/roster-csv';
import { useSection } from '@/hooks/use-section';
import { useShare } from '@/hooks/use-share';
import { useTaskProgress } from '@/hooks/use-task-progress';
import { useToday } from '@/hooks/use-today';

import { ReportCard } from './report-card';

export function CsvExports() {
  const view = useSection();
  const today = useToday();
  const { share, isSharing } = useShare();
  const { percent, runTask } = useTaskProgress();

  const shareRoster = () => share((files) => files.shareCsv(createRosterCsv(view, today)));
  const shareHistory = () =>
    share(async (files) => {
      const report = await runTask((reportProgress) =>
        createHistoryCsv(view, today, reportProgress),
      );
      if (report) await files.shareCsv(report);
    });

  return (
    <LabeledGroup label="Export to a spreadsheet (CSV)">
      <ReportCard
        title="Roster"
        description="Names, birth dates and ranks. It can be imported again."
        icon="groups"
        tone="green"
        isDisabled={isSharing || view.activeYouth.length === 0}
        onPress={() => void shareRoster()}
      />
      <ReportCard
        title={percent === null ? 'Full history' : `Preparing… ${percent}%`}
        description="Every record, note and rank change, with who made it."
        icon="history"
        tone="orange"
        isDisabled={isSharing && percent === null}
        onPress={() => void shareHistory()}
      />
      {percent !== null && <ProgressBar percent={percent} label="Preparing the history" />}
    </LabeledGroup>
  );
}
