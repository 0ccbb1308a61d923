import * as Linking from 'expo-linking';
import { useEffect } from 'react';

import { findLinkedInviteCode } from '@/domain/invitation';

import { useServices } from './use-services';

/** Stores the code of each opened invite link, so that it survives sign-in and a restart. */
export function useInviteLinks(): void {
  const { account, preferences } = useServices();

  useEffect(() => {
    async function storeLinkedCode(url: string | null) {
      const code = url && findLinkedInviteCode(url);
      if (!code) return;
      // `restore` loads the stored preferences, which an earlier update would overwrite.
      await account.restore();
      preferences.update({ pendingInviteCode: code });
    }

    void Linking.getInitialURL().then(storeLinkedCode);
    const subscription = Linking.addEventListener('url', ({ url }) => void storeLinkedCode(url));
    return () => subscription.remove();
  }, [account, preferences]);
}
