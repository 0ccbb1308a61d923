import type { SectionScreenProps } from '@/app/navigation/routes';
import { OpenInvitation } from '@/components/members/open-invitation';
import { MessageScreen } from '@/components/shell/message-screen';
import { EmptyState } from '@/components/ui/empty-state';
import { PixelButton } from '@/components/ui/pixel-button';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { TextButton } from '@/components/ui/text-button';
import { useInviteCodes } from '@/hooks/use-invite-codes';
import { useNow } from '@/hooks/use-now';
import { useRevokeInviteCode } from '@/hooks/use-revoke-invite-code';
import { useSection } from '@/hooks/use-section';

export function InviteCodeScreen({ navigation, route }: SectionScreenProps<'InviteCode'>) {
  const { code, expiresAt, youthId } = route.params;
  const view = useSection();
  const now = useNow();
  const inviteCode = useInviteCodes().inviteCodes?.find(({ id }) => id === code);
  const goBack = () => navigation.goBack();
  const revocation = useRevokeInviteCode(code, () => navigation.isFocused() && goBack());

  if (inviteCode?.redeemedByUserId) {
    const member = view.members.find(({ userId }) => userId === inviteCode.redeemedByUserId);
    return (
      <MessageScreen onBack={goBack}>
        <EmptyState
          illustration="camp"
          title={member ? `${member.displayName} has joined` : 'This code has been used'}
          message="Not who you expected? You can remove them in Members."
        >
          <PixelButton label="Done" onPress={goBack} />
        </EmptyState>
      </MessageScreen>
    );
  }
  if (now >= expiresAt || (inviteCode?.revoked && !revocation.isRunning)) {
    return (
      <MessageScreen onBack={goBack}>
        <EmptyState
          illustration="signpost"
          title="This code is no longer valid"
          message="Go back to make a new one."
        >
          <PixelButton label="Done" onPress={goBack} />
        </EmptyState>
      </MessageScreen>
    );
  }
  return (
    <Screen>
      <ScreenHeader
        title="Invite"
        subtitle={view.section.name}
        onBack={goBack}
        actions={
          <TextButton
            label="Revoke"
            color="danger"
            isDisabled={revocation.isRunning}
            onPress={revocation.run}
          />
        }
      />
      <OpenInvitation
        code={code}
        expiresAt={expiresAt}
        youth={view.youth.find(({ id }) => id === youthId)}
        now={now}
      />
    </Screen>
  );
}
