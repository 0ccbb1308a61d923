import type { RankDraft } from '@/domain/commands/edit-catalog';
import type { YouthDraft } from '@/domain/commands/edit-roster';
import { listImportCommands } from '@/domain/roster-import/import-youth';
import { formatYouthCount } from '@/domain/text';

import { useAsyncAction } from './use-async-action';
import { useHaptics } from './use-haptics';
import { useSave } from './use-save';
import { useTaskProgress } from './use-task-progress';
import { useToast } from './use-toast';

/** Stores a confirmed import. After a failed save, confirming again adds only the remaining youth. */
export function useRosterSave(onSaved: () => void) {
  const save = useSave();
  const showToast = useToast();
  const haptics = useHaptics();
  const { percent, runTask } = useTaskProgress();

  const { run } = useAsyncAction(
    async (drafts: readonly YouthDraft[], newRanks: readonly RankDraft[]) => {
      const commands = listImportCommands(drafts, newRanks);
      const addedCount = await runTask(async (reportProgress) => {
        let youthCount = 0;
        for (const [index, command] of commands.entries()) {
          const writes = await save(command);
          if (!writes) return null;
          youthCount += writes.filter(({ collection }) => collection === 'youth').length;
          await reportProgress((index + 1) / commands.length);
        }
        return youthCount;
      });
      if (addedCount === null) return;
      haptics.playSuccess();
      showToast({ message: `${formatYouthCount(addedCount)} added` });
      onSaved();
    },
  );

  return { saveRoster: run, percent };
}
