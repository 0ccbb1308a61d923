import { useState } from 'react';

import type { SectionScreenProps } from '@/app/navigation/routes';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SkeletonList } from '@/components/ui/skeleton-list';
import { AddYouthForm, type YouthDefaults } from '@/components/youth/add-youth-form';
import { EditYouthForm } from '@/components/youth/edit-youth-form';
import { useCreateInviteCode } from '@/hooks/use-create-invite-code';
import { useSection } from '@/hooks/use-section';
import { useToastAction } from '@/hooks/use-toast-action';

export function YouthFormScreen({ navigation, route }: SectionScreenProps<'YouthForm'>) {
  const { catalog, youthById } = useSection();
  const createInviteCode = useCreateInviteCode();
  const [addedCount, setAddedCount] = useState(0);
  const [defaults, setDefaults] = useState<YouthDefaults>({
    patrolName: '',
    rankId: catalog.activeRanks[0]?.id ?? '',
  });
  const close = () => navigation.goBack();

  const invite = useToastAction(async (youthId: string) => {
    const { code, expiresAt } = await createInviteCode(youthId);
    if (navigation.isFocused()) navigation.navigate('InviteCode', { code, expiresAt, youthId });
  });

  if (!route.params) {
    return (
      <AddYouthForm
        key={addedCount}
        defaults={defaults}
        onClose={close}
        onAddAnother={(nextDefaults) => {
          setDefaults(nextDefaults);
          setAddedCount(addedCount + 1);
        }}
        onInvite={(youthId) => {
          // The screen becomes the saved youth's form, from which a failed invite can be retried.
          navigation.setParams({ youthId });
          void invite.run(youthId);
        }}
      />
    );
  }

  const progress = youthById.get(route.params.youthId);
  if (!progress) {
    return (
      <Screen>
        <ScreenHeader title="Edit youth" onBack={close} />
        <SkeletonList />
      </Screen>
    );
  }
  return (
    <EditYouthForm
      progress={progress}
      isInviting={invite.isRunning}
      onInvite={() => invite.run(progress.youth.id)}
      onArchived={() => navigation.popToTop()}
      onClose={close}
    />
  );
}
