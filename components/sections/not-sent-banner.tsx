import { FailedBanner } from '@/components/sync/failed-banner';
import { useNotSentCount } from '@/hooks/use-sync';

/** The failed changes of all sections, for screens outside any of them. */
export function NotSentBanner({ onOpenNotSent }: { onOpenNotSent: () => void }) {
  return <FailedBanner changeCount={useNotSentCount()} onReview={onOpenNotSent} />;
}
