import type { SectionScreenProps } from '@/app/navigation/routes';
import { MemberList } from '@/components/members/member-list';
import { Footer } from '@/components/ui/footer';
import { PixelButton } from '@/components/ui/pixel-button';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useCreateInviteCode } from '@/hooks/use-create-invite-code';
import { useSection } from '@/hooks/use-section';
import { useToastAction } from '@/hooks/use-toast-action';

export function MembersScreen({ navigation }: SectionScreenProps<'Members'>) {
  const { section } = useSection();
  const createInviteCode = useCreateInviteCode();

  async function openNewCode(youthId: string | null) {
    const { code, expiresAt } = await createInviteCode(youthId);
    if (navigation.isFocused()) navigation.navigate('InviteCode', { code, expiresAt, youthId });
  }
  const leaderInvitation = useToastAction(() => openNewCode(null));

  return (
    <Screen>
      <ScreenHeader title="Members" subtitle={section.name} onBack={() => navigation.goBack()} />
      <MemberList
        onInviteYouth={openNewCode}
        onOpenCode={({ id, expiresAt, youthId }) =>
          navigation.navigate('InviteCode', { code: id, expiresAt, youthId })
        }
        onOpenNotSent={() => navigation.navigate('NotSent')}
      />
      <Footer>
        <PixelButton
          label="Invite a leader"
          icon="person-add"
          isBusy={leaderInvitation.isRunning}
          onPress={leaderInvitation.run}
        />
      </Footer>
    </Screen>
  );
}
