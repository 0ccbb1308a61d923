import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { useMembership } from '@/hooks/use-section';
import { useConnection, useUnsentCounts } from '@/hooks/use-sync';
import { joinDetails } from '@/utils/format-name';

const APPEARANCES = {
  online: { label: 'Live', icon: 'cloud-done', color: 'success' },
  connecting: { label: 'Connecting', icon: 'cloud-queue', color: 'textMuted' },
  offline: { label: 'Not live', icon: 'cloud-off', color: 'textMuted' },
} as const;

/** Says whether other leaders' records arrive as they are made. */
export function FeedStatus() {
  const { label, icon, color } = APPEARANCES[useConnection()];
  const { pendingCount } = useUnsentCounts(useMembership().sectionId);
  return (
    <Row gap="xs">
      <Icon name={icon} size="xs" color={color} />
      <AppText variant="caption" color="textMuted">
        {joinDetails([label, pendingCount > 0 && `${pendingCount} pending`])}
      </AppText>
    </Row>
  );
}
