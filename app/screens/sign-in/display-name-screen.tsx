import { ConnectionNotice } from '@/components/sync/connection-notice';
import { PixelButton } from '@/components/ui/pixel-button';
import { StepScreen } from '@/components/ui/step-screen';
import { TextButton } from '@/components/ui/text-button';
import { TextField } from '@/components/ui/text-field';
import { displayNameSchema } from '@/domain/fields';
import { useServices } from '@/hooks/use-services';
import { useUser } from '@/hooks/use-session';
import { useSingleFieldForm } from '@/hooks/use-single-field-form';
import { useToastAction } from '@/hooks/use-toast-action';

export function DisplayNameScreen() {
  const { account } = useServices();
  const { email } = useUser();
  const signOut = useToastAction(() => account.signOut());
  const form = useSingleFieldForm({
    schema: displayNameSchema,
    onSubmit: (displayName) => account.updateDisplayName(displayName),
  });

  return (
    <StepScreen
      title="What’s your name?"
      description={`Welcome! You are new here as ${email}.`}
      footer={<PixelButton label="Continue" isBusy={form.isSubmitting} onPress={form.submit} />}
    >
      <ConnectionNotice message="Saving your name needs a connection." />
      <TextField
        {...form.fieldProps}
        label="Your name"
        hint="People in your section see it. You can change it later."
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <TextButton icon="logout" label="Use another address" onPress={() => signOut.run()} />
    </StepScreen>
  );
}
