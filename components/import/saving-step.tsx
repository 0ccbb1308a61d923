import { EmptyState } from '@/components/ui/empty-state';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';

export function SavingStep({ percent }: { percent: number }) {
  return (
    <Screen>
      <ScrollContent>
        <EmptyState illustration="camp" title="Adding your youth" message={`${percent}% done`}>
          <ProgressBar percent={percent} label="Adding your youth" />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
