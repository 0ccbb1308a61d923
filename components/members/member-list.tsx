import { SectionList, StyleSheet } from 'react-native';

import { ConnectionNotice } from '@/components/sync/connection-notice';
import { SyncRefreshControl } from '@/components/sync/sync-refresh-control';
import { Banner } from '@/components/ui/banner';
import { CardSegment, getSegmentPosition } from '@/components/ui/card-segment';
import { Column } from '@/components/ui/column';
import { GroupLabel } from '@/components/ui/group-label';
import { SPACING } from '@/constants/layout';
import type { InviteCode } from '@/domain/documents';
import { listMemberGroups, type MemberItem } from '@/domain/member-groups';
import { useInviteCodes } from '@/hooks/use-invite-codes';
import { useNow } from '@/hooks/use-now';
import { useSection } from '@/hooks/use-section';

import { InviteCodeRow } from './invite-code-row';
import { LeaderRow } from './leader-row';
import { YouthAccessRow } from './youth-access-row';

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
    <SectionList
      sections={listMemberGroups(view, inviteCodes ?? [], now)}
      initialNumToRender={20}
      stickySectionHeadersEnabled={false}
      renderSectionHeader={({ section }) => <GroupLabel isListHeader>{section.title}</GroupLabel>}
      renderItem={({ item, index, section }) => (
        <CardSegment position={getSegmentPosition(index, section.data.length)}>
          {renderRow(item)}
        </CardSegment>
      )}
      refreshControl={<SyncRefreshControl />}
      contentContainerStyle={styles.list}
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

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
