import { Banner } from '@/components/ui/banner';
import { formatCount } from '@/domain/text';

interface FailedBannerProps {
  changeCount: number;
  onReview: () => void;
}

/** Renders nothing while `changeCount` is 0. */
export function FailedBanner({ changeCount, onReview }: FailedBannerProps) {
  if (changeCount === 0) return null;
  return (
    <Banner
      tone="error"
      message={`${formatCount(changeCount, 'change')} could not be sent.`}
      action={{ label: 'Review', onPress: onReview }}
    />
  );
}
