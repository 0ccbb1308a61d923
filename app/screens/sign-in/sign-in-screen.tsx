import { StyleSheet } from 'react-native';

import type { SignInScreenProps } from '@/app/navigation/routes';
import { WelcomeScene } from '@/components/art/welcome-scene';
import { SignInNotice } from '@/components/sign-in/sign-in-notice';
import { AppText } from '@/components/ui/app-text';
import { Column } from '@/components/ui/column';
import { Footer } from '@/components/ui/footer';
import { FormScrollView } from '@/components/ui/form-scroll-view';
import { PixelButton } from '@/components/ui/pixel-button';
import { Screen } from '@/components/ui/screen';
import { TextField } from '@/components/ui/text-field';
import { SPACING } from '@/constants/layout';
import { emailSchema } from '@/domain/fields';
import { useServices } from '@/hooks/use-services';
import { useSingleFieldForm } from '@/hooks/use-single-field-form';

export function SignInScreen({ navigation }: SignInScreenProps<'SignIn'>) {
  const { account } = useServices();
  const form = useSingleFieldForm({
    schema: emailSchema,
    onSubmit: async (email) => {
      await account.requestSignInCode(email);
      navigation.navigate('SignInCode', { email });
    },
  });

  return (
    <Screen isFullBleed>
      <FormScrollView bounces={false} contentContainerStyle={styles.content}>
        <WelcomeScene />
        <Column gap="md" style={styles.form}>
          <SignInNotice />
          <TextField
            {...form.fieldProps}
            label="Email"
            placeholder="you@example.org"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="send"
          />
        </Column>
        <Footer isInline>
          <PixelButton label="Sign in" isBusy={form.isSubmitting} onPress={form.submit} />
          <AppText variant="caption" color="textMuted" isCentered>
            We’ll email you a 6-digit code. No password.
          </AppText>
        </Footer>
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  form: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xl, paddingBottom: SPACING.sm },
});
