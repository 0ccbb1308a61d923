import type { SignInScreenProps } from '@/app/navigation/routes';
import { ResendCodeButton } from '@/components/sign-in/resend-code-button';
import { Column } from '@/components/ui/column';
import { PixelButton } from '@/components/ui/pixel-button';
import { StepScreen } from '@/components/ui/step-screen';
import { TextButton } from '@/components/ui/text-button';
import { TextField } from '@/components/ui/text-field';
import { signInCodeSchema } from '@/domain/fields';
import { useServices } from '@/hooks/use-services';
import { useSingleFieldForm } from '@/hooks/use-single-field-form';

export function SignInCodeScreen({ navigation, route }: SignInScreenProps<'SignInCode'>) {
  const { email } = route.params;
  const { account } = useServices();
  const form = useSingleFieldForm({
    schema: signInCodeSchema,
    onSubmit: (code) => account.signInWithCode(email, code),
  });

  function changeCode(text: string) {
    form.fieldProps.onChangeText(text);
    if (signInCodeSchema.safeParse(text).success) void form.submit();
  }

  return (
    <StepScreen
      title="Check your email"
      description={`We sent a code to ${email}`}
      onBack={() => navigation.goBack()}
      footer={<PixelButton label="Continue" isBusy={form.isSubmitting} onPress={form.submit} />}
    >
      <TextField
        {...form.fieldProps}
        label="6-digit code"
        hint="It works for 10 minutes. Not there? Check spam."
        isCode
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onChangeText={changeCode}
      />
      <Column gap="xxs">
        <ResendCodeButton email={email} onSent={form.reset} />
        <TextButton icon="edit" label="Use another address" onPress={() => navigation.goBack()} />
      </Column>
    </StepScreen>
  );
}
