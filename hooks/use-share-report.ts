import { createRankGridReport } from '@/domain/reports/rank-grid-report';
import { createYouthReport } from '@/domain/reports/youth-report';

import { useSection } from './use-section';
import { useShare } from './use-share';
import { useToast } from './use-toast';
import { useToday } from './use-today';

/** Prints a PDF and opens the share sheet. The returned functions never reject. */
export function useShareReport() {
  const view = useSection();
  const today = useToday();
  const showToast = useToast();
  const { share, isSharing } = useShare();

  function shareYouthReport(youthId: string): Promise<void> {
    return share((files) => files.sharePdf(createYouthReport(view, youthId, today)));
  }

  async function shareRankGrid(rankId: string): Promise<void> {
    if (view.activeYouth.some(({ currentRankId }) => currentRankId === rankId)) {
      await share((files) => files.sharePdf(createRankGridReport(view, rankId, today)));
    } else {
      showToast({
        message: 'No one is working on this rank, so its grid is empty.',
        tone: 'error',
      });
    }
  }

  return { shareYouthReport, shareRankGrid, isSharing };
}
