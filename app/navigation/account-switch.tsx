import { DisplayNameScreen } from '@/app/screens/sign-in/display-name-screen';
import { MessageScreen } from '@/components/shell/message-screen';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { Screen } from '@/components/ui/screen';
import { SkeletonList } from '@/components/ui/skeleton-list';
import { SessionProvider } from '@/contexts/session-context';
import { useAccountState, useServices } from '@/hooks/use-services';

import { RootNavigator } from './root-navigator';
import { SignInNavigator } from './sign-in-navigator';

/** Shows the part of the app that matches the account state. */
export function AccountSwitch() {
  const { account } = useServices();
  const state = useAccountState();

  switch (state.status) {
    case 'loading':
      return (
        <Screen>
          <SkeletonList />
        </Screen>
      );
    case 'storage_failed':
      return (
        <MessageScreen>
          <ErrorState
            title="Trailmark could not open its storage"
            message="Your phone may be out of space. Free some, then try again."
            onRetry={() => account.restore()}
          />
        </MessageScreen>
      );
    case 'update_required':
      return (
        <MessageScreen>
          <EmptyState
            illustration="storm"
            title="Update Trailmark to continue"
            message="A newer version saved the records on this phone. They are safe, and will open after the update."
          />
        </MessageScreen>
      );
    case 'signed_out':
      return <SignInNavigator />;
    case 'signed_in':
      return (
        <SessionProvider state={state}>
          {state.user.displayName ? <RootNavigator /> : <DisplayNameScreen />}
        </SessionProvider>
      );
  }
}
