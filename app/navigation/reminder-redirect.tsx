import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@/hooks/use-services';
import { useSession } from '@/hooks/use-session';

import type { RootParamList } from './routes';
import { createSectionState } from './section-state';

/** Opens the section of a tapped reminder, if the user still belongs to it. */
export function ReminderRedirect() {
  const navigation = useNavigation<NavigationProp<RootParamList>>();
  const { notifier } = useServices();
  const { store } = useSession();

  useEffect(
    () =>
      notifier.onTap((sectionId) => {
        const isMember = store.getMemberships()?.some((member) => member.sectionId === sectionId);
        if (isMember) navigation.reset(createSectionState(sectionId));
      }),
    [navigation, notifier, store],
  );
  return null;
}
