import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useEffect } from 'react';

import { usePreference } from '@/hooks/use-services';

import type { RootParamList } from './routes';

/** Opens the join form with the code of an invite link. The form clears the code when it closes. */
export function InviteLinkRedirect() {
  const navigation = useNavigation<NavigationProp<RootParamList>>();
  const [code] = usePreference('pendingInviteCode');

  useEffect(() => {
    if (code) navigation.navigate('JoinSection', { code });
  }, [navigation, code]);

  return null;
}
