import { Banner } from '@/components/ui/banner';
import { useAccountState, usePreference } from '@/hooks/use-services';

/** Explains why the user is on the sign-in screen, when they did not come to it themselves. */
export function SignInNotice() {
  const state = useAccountState();
  const [pendingInviteCode] = usePreference('pendingInviteCode');

  if (state.status === 'signed_out' && state.hasExpired) {
    return (
      <Banner
        tone="warning"
        title="You were signed out"
        message="Sign in with the same email. Anything not yet sent is safe, and will be sent then."
      />
    );
  }
  if (!pendingInviteCode) return null;
  return <Banner icon="mail-outline" message="You have an invitation. Sign in to accept it." />;
}
