import { useEffect, useState } from 'react';

import type { RootScreenProps } from '@/app/navigation/routes';
import { useOpenJoinedSection } from '@/app/navigation/use-open-joined-section';
import { ConnectionNotice } from '@/components/sync/connection-notice';
import { PixelButton } from '@/components/ui/pixel-button';
import { StepScreen } from '@/components/ui/step-screen';
import { TextField } from '@/components/ui/text-field';
import { findPastedInviteCode, formatInviteCode } from '@/domain/invitation';
import { typedInviteCodeSchema } from '@/domain/invite-code';
import { useServices } from '@/hooks/use-services';
import { useSingleFieldForm } from '@/hooks/use-single-field-form';
import { useWaitUntilJoined } from '@/hooks/use-wait-until-joined';

export function JoinSectionScreen({ navigation, route }: RootScreenProps<'JoinSection'>) {
  const linkedCode = route.params?.code;
  const { backend, preferences } = useServices();
  const waitUntilJoined = useWaitUntilJoined();
  const [joinedSectionId, setJoinedSectionId] = useState<string | null>(null);
  const form = useSingleFieldForm({
    schema: typedInviteCodeSchema,
    initialText: linkedCode && formatInviteCode(linkedCode),
    onSubmit: async (code) => {
      const { sectionId } = await backend.call('redeemInviteCode', { code });
      setJoinedSectionId(sectionId);
      await waitUntilJoined(sectionId);
    },
  });
  useOpenJoinedSection(joinedSectionId, form.isDirty);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => preferences.update({ pendingInviteCode: null })),
    [navigation, preferences],
  );

  function changeCode(text: string) {
    const pastedCode = findPastedInviteCode(text);
    form.fieldProps.onChangeText(pastedCode ? formatInviteCode(pastedCode) : text);
  }

  return (
    <StepScreen
      title={linkedCode ? 'You’re invited' : 'Enter your code'}
      description={
        linkedCode
          ? 'The code from your link is filled in.'
          : 'Type its 8 characters, or paste the whole invitation.'
      }
      onBack={() => navigation.goBack()}
      footer={<PixelButton label="Join section" isBusy={form.isSubmitting} onPress={form.submit} />}
    >
      <ConnectionNotice message="Joining needs a connection." />
      <TextField
        {...form.fieldProps}
        label="Invite code"
        hint="A code works once, for 7 days. Your coordinator can make a new one."
        isCode
        autoFocus={!linkedCode}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onChangeText={changeCode}
      />
    </StepScreen>
  );
}
