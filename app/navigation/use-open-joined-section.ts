import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useEffect } from 'react';

import { useDiscardPrompt } from '@/hooks/use-discard-prompt';
import { useMemberships } from '@/hooks/use-session';

import type { RootParamList } from './routes';
import { createSectionState } from './section-state';

/**
 * Replaces a create or join form with its section once the membership is in the store, even if
 * the server's reply was lost. Until then it protects the form's unsaved input.
 */
export function useOpenJoinedSection(sectionId: string | null, hasUnsavedInput: boolean): void {
  const navigation = useNavigation<NavigationProp<RootParamList>>();
  const allowLeaving = useDiscardPrompt(hasUnsavedInput);
  const isMember = useMemberships()?.some((membership) => membership.sectionId === sectionId);

  useEffect(() => {
    if (!sectionId || !isMember) return;
    allowLeaving();
    navigation.reset(createSectionState(sectionId));
  }, [navigation, allowLeaving, sectionId, isMember]);
}
