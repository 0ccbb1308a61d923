import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { Column } from '@/components/ui/column';
import { formatCount } from '@/domain/text';

interface NotSentNoticesProps {
  hasFailedItems: boolean;
  /** Whether a failed item belongs to a section that the user is no longer in. */
  canRejoin: boolean;
  unreadableSaveCount: number;
  onRejoin: () => void;
}

export function NotSentNotices({
  hasFailedItems,
  canRejoin,
  unreadableSaveCount,
  onRejoin,
}: NotSentNoticesProps) {
  return (
    <Column gap="md">
      {unreadableSaveCount > 0 && (
        <Banner
          tone="error"
          title={`${formatCount(unreadableSaveCount, 'save')} could not be read`}
          message="Something saved on this phone was damaged before it was sent. Check your latest records and enter any that are missing."
        />
      )}
      {hasFailedItems && (
        <AppText color="textMuted">
          These changes were not accepted, so no one else sees them and they do not count. That
          happens when you leave a section or your role changes.
        </AppText>
      )}
      {canRejoin && (
        <Banner
          message="Rejoin with a new code, then come back here to send them."
          action={{ label: 'Rejoin', onPress: onRejoin }}
        />
      )}
    </Column>
  );
}
