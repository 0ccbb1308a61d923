import { SegmentedList } from '@/components/lists/segmented-list';
import { ConnectionNotice } from '@/components/sync/connection-notice';
import { Banner } from '@/components/ui/banner';
import { CardSegment } from '@/components/ui/card-segment';
import { Column } from '@/components/ui/column';
import type { InviteCode } from '@/domain/documents';
import { listMemberGroups, type MemberItem } from '@/domain/member-groups';
import { useInviteCodes } from '@/hooks/use-invite-codes';
import { useNow } from '@/hooks/use-now';
import { useSection } from '@/hooks/use-section';

import { InviteCodeRow } from './invite-code-row';
import { LeaderRow } from './leader-row';
import { YouthAccessRow } from './youth-access-row';

const INITIAL_ROW_COUNT = 20;

interface MemberListProps {
  onInviteYouth: (youthId: string) => Promise<void>;
  onOpenCode: (inviteCode: InviteCode) => void;
  onOpenNotSent: () => void;
}

export function MemberList({ onInviteYouth, onOpenCode, onOpenNotSent }: MemberListProps) {
  const view = useSection();
  const now = useNow();
  const { inviteCodes, hasFailed, retry } = useInviteCodes();

  function renderRow(item: MemberItem) {
    switch (item.type) {
      case 'leader':
        return <LeaderRow {...item.followUp} onOpenNotSent={onOpenNotSent} />;
      case 'youth':
        return <YouthAccessRow {...item.access} onInvite={onInviteYouth} onOpenCode={onOpenCode} />;
      case 'code':
        return (
          <InviteCodeRow
            inviteCode={item.inviteCode}
            youth={item.youth}
            now={now}
            onPress={() => onOpenCode(item.inviteCode)}
          />
        );
    }
  }

  return (
    <SegmentedList
      sections={listMemberGroups(view, inviteCodes ?? [], now)}
      initialNumToRender={INITIAL_ROW_COUNT}
      getKey={({ key }) => key}
      renderRow={(item, position) => (
        <CardSegment position={position}>{renderRow(item)}</CardSegment>
      )}
      ListHeaderComponent={
        <Column>
          <ConnectionNotice message="Invite codes and changes to members need a connection." />
          {hasFailed && (
            <Banner
              tone="error"
              message="The open codes could not be loaded."
              action={{ label: 'Try again', onPress: retry }}
            />
          )}
        </Column>
      }
    />
  );
}
