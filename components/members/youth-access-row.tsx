import { useState } from 'react';

import { ActionMenu, type MenuAction } from '@/components/ui/action-menu';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { BusyIndicator } from '@/components/ui/busy-indicator';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { Row } from '@/components/ui/row';
import { TextButton } from '@/components/ui/text-button';
import type { InviteCode } from '@/domain/documents';
import type { YouthAccess } from '@/domain/members';
import { getFullName } from '@/domain/text';
import { useRemoveMember } from '@/hooks/use-remove-member';
import { useToastAction } from '@/hooks/use-toast-action';

interface YouthAccessRowProps extends YouthAccess {
  onInvite: (youthId: string) => Promise<void>;
  onOpenCode: (inviteCode: InviteCode) => void;
}

function describeAccess({ youth, members, openCode }: YouthAccess): string {
  if (youth.archived) return 'Archived. Remove their access if they have left.';
  if (members.length === 0) return openCode ? 'Invited, not joined yet' : 'Not joined';
  return `Joined as ${members.map(({ displayName }) => displayName).join(', ')}`;
}

export function YouthAccessRow({ onInvite, onOpenCode, ...access }: YouthAccessRowProps) {
  const { youth, members, openCode } = access;
  const name = getFullName(youth);
  const invitation = useToastAction(() => onInvite(youth.id));
  const removal = useRemoveMember();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const showCode = () => (openCode ? onOpenCode(openCode) : void invitation.run());
  const inviteAction: MenuAction = {
    label: openCode ? 'Show the open code' : 'Invite another account',
    description: 'For a parent or guardian, or a new email address.',
    icon: 'qr-code',
    onPress: showCode,
  };
  const removeActions = members.map<MenuAction>((member) => ({
    key: member.id,
    label: `Remove access for ${member.displayName}`,
    icon: 'person-remove',
    isDestructive: true,
    onPress: () => void removal.run(member),
  }));

  function renderControl() {
    if (invitation.isRunning || removal.isRunning) return <BusyIndicator />;
    if (members.length > 0) {
      return (
        <IconButton
          icon="more-vert"
          label={`Options for ${name}`}
          color="textMuted"
          onPress={() => setIsMenuOpen(true)}
        />
      );
    }
    return (
      <TextButton
        label={openCode ? 'Code' : 'Invite'}
        accessibilityLabel={openCode ? `Show the code for ${name}` : `Invite ${name}`}
        onPress={showCode}
      />
    );
  }

  return (
    <>
      <ListRow
        leading={<Avatar id={youth.id} name={name} />}
        title={name}
        subtitle={describeAccess(access)}
        trailingControl={renderControl()}
      >
        {youth.archived && (
          <Row>
            <Badge tone="orange" icon="lock-open" label="Still has access" />
          </Row>
        )}
      </ListRow>
      {isMenuOpen && (
        <ActionMenu
          title={name}
          subtitle={describeAccess(access)}
          actions={youth.archived ? removeActions : [inviteAction, ...removeActions]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
