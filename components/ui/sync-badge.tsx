import type { SyncState } from '@/domain/documents';

import { AppText } from './app-text';
import { Badge } from './badge';
import { Icon } from './icon';
import { Row } from './row';

interface SyncBadgeProps {
  state: SyncState;
  /** Replaces the default word, for example with "3 pending". */
  label?: string;
}

export function SyncBadge({ state, label }: SyncBadgeProps) {
  switch (state) {
    case 'pending':
      return <Badge tone="orange" icon="schedule" label={label ?? 'Pending'} />;
    case 'failed':
      return <Badge tone="red" icon="error" label={label ?? 'Failed'} />;
    case 'synced':
      return (
        <Row gap="xs">
          <Icon name="cloud-done" size="xs" color="success" />
          <AppText variant="caption" color="textMuted">
            {label ?? 'Synced'}
          </AppText>
        </Row>
      );
  }
}
