import type { RootScreenProps } from '@/app/navigation/routes';
import { DeletionSummary } from '@/components/settings/deletion-summary';
import { HandOverCard } from '@/components/settings/hand-over-card';
import { ConnectionNotice } from '@/components/sync/connection-notice';
import { Banner } from '@/components/ui/banner';
import { Footer } from '@/components/ui/footer';
import { LabeledGroup } from '@/components/ui/labeled-group';
import { PixelButton } from '@/components/ui/pixel-button';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollContent } from '@/components/ui/scroll-content';
import { listLeaders } from '@/domain/members';
import { useCoordinatedSections } from '@/hooks/use-coordinated-sections';
import { useDeleteAccount } from '@/hooks/use-delete-account';

export function DeleteAccountScreen({ navigation }: RootScreenProps<'DeleteAccount'>) {
  const sections = useCoordinatedSections();
  const deletion = useDeleteAccount();
  const sectionsToTransfer = sections?.filter((view) => listLeaders(view).length > 0) ?? [];
  const deletedSections = sections?.filter((view) => listLeaders(view).length === 0) ?? [];

  function getDisabledReason() {
    if (!sections) return 'Waiting for your sections to download';
    return sectionsToTransfer.length > 0 ? 'Hand over to a leader first' : undefined;
  }
  const disabledReason = getDisabledReason();

  return (
    <Screen>
      <ScreenHeader title="Delete account" onBack={() => navigation.goBack()} />
      <ScrollContent>
        <ConnectionNotice message="Deleting your account needs a connection." />
        {sectionsToTransfer.length > 0 && (
          <LabeledGroup label="Hand over first">
            {sectionsToTransfer.map((view) => (
              <HandOverCard
                key={view.section.id}
                view={view}
                onOpenNotSent={() => navigation.navigate('NotSent')}
              />
            ))}
          </LabeledGroup>
        )}
        <DeletionSummary deletedSections={deletedSections} />
      </ScrollContent>
      <Footer hint={disabledReason}>
        {deletion.errorMessage && <Banner tone="error" message={deletion.errorMessage} />}
        <PixelButton
          label="Delete my account"
          variant="danger"
          isDisabled={!!disabledReason}
          isBusy={deletion.isRunning}
          onPress={() => deletion.run(deletedSections)}
        />
      </Footer>
    </Screen>
  );
}
