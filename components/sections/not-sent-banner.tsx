import { Banner } from '@/components/ui/banner';
import { formatCount } from '@/domain/text';
import { useOutbox, useUnsentCounts } from '@/hooks/use-sync';

/** Reports the failed and unreadable changes of all sections, including those the user has left. */
export function NotSentBanner({ onOpenNotSent }: { onOpenNotSent: () => void }) {
  const changeCount = useUnsentCounts().failedCount + useOutbox().unreadableSaveCount;
  if (changeCount === 0) return null;
  return (
    <Banner
      tone="error"
      message={`${formatCount(changeCount, 'change')} could not be sent.`}
      action={{ label: 'Review', onPress: onOpenNotSent }}
    />
  );
}
