import { useState } from 'react';

import { ActionMenu } from '@/components/ui/action-menu';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { BusyIndicator } from '@/components/ui/busy-indicator';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { Row } from '@/components/ui/row';
import type { LeaderFollowUp } from '@/domain/members';
import { formatCount } from '@/domain/text';
import { useRemoveMember } from '@/hooks/use-remove-member';
import { useTransferSection } from '@/hooks/use-transfer-section';

interface LeaderRowProps extends LeaderFollowUp {
  onOpenNotSent: () => void;
}

function describeLastRecord(dayCount: number | null): string {
  if (dayCount === null) return 'No records yet';
  return dayCount === 0 ? 'Last record today' : `Last record ${formatCount(dayCount, 'day')} ago`;
}

export function LeaderRow({
  member,
  daysSinceLastRecord,
  isOverdue,
  onOpenNotSent,
}: LeaderRowProps) {
  const { sectionId, userId, displayName, role } = member;
  const transfer = useTransferSection(sectionId, onOpenNotSent);
  const removal = useRemoveMember();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const lastRecordText = describeLastRecord(daysSinceLastRecord);

  return (
    <>
      <ListRow
        leading={<Avatar id={userId} name={displayName} />}
        title={role === 'coordinator' ? `${displayName} (you)` : displayName}
        subtitle={lastRecordText}
        trailing={(transfer.isRunning || removal.isRunning) && <BusyIndicator />}
        trailingControl={
          role === 'leader' && (
            <IconButton
              icon="more-vert"
              label={`Options for ${displayName}`}
              color="textMuted"
              onPress={() => setIsMenuOpen(true)}
            />
          )
        }
      >
        {isOverdue && (
          <Row>
            <Badge tone="red" icon="hourglass-bottom" label="Overdue" />
          </Row>
        )}
      </ListRow>
      {isMenuOpen && (
        <ActionMenu
          title={displayName}
          subtitle={lastRecordText}
          actions={[
            {
              label: 'Make coordinator',
              description: 'Hand over the section. You become a leader.',
              icon: 'flag',
              onPress: () => void transfer.run(member),
            },
            {
              label: 'Remove from section',
              icon: 'person-remove',
              isDestructive: true,
              onPress: () => void removal.run(member),
            },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
