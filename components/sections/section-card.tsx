import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/column';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { SyncBadge } from '@/components/ui/sync-badge';
import type { Role, SectionType } from '@/domain/documents';
import { ROLE_LABELS, SECTION_TYPE_LABELS } from '@/domain/labels';
import { useSectionSyncStatus } from '@/hooks/use-section-sync-status';
import { joinDetails } from '@/utils/format-name';

import { SectionEmblem } from './section-emblem';

interface SectionCardProps {
  sectionId: string;
  role: Role;
  /** Null, as is `type`, until the section's document has been pulled. */
  name: string | null;
  type: SectionType | null;
  onPress: () => void;
}

export function SectionCard({ sectionId, role, name, type, onPress }: SectionCardProps) {
  const syncStatus = useSectionSyncStatus(sectionId);
  const title = name ?? 'New section';

  return (
    <Card
      accessibilityLabel={`${title}, ${ROLE_LABELS[role]}, ${syncStatus.label}`}
      onPress={onPress}
    >
      <Row gap="md">
        <SectionEmblem type={type} />
        <Column gap="xxs" align="flex-start" isFlexible>
          <AppText variant="name">{title}</AppText>
          <AppText variant="caption" color="textMuted">
            {joinDetails([type && SECTION_TYPE_LABELS[type], ROLE_LABELS[role]])}
          </AppText>
          <SyncBadge {...syncStatus} />
        </Column>
        <Icon name="chevron-right" color="textMuted" />
      </Row>
    </Card>
  );
}
