import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SectionViewContext } from '@/contexts/section-context';
import { useMembership } from '@/hooks/use-section';
import { useSession } from '@/hooks/use-session';

import { SectionPlaceholder } from './section-placeholder';

/** Renders `children`, which may call `useSection`, once the open section is available. */
export function SectionGate({ children }: { children: ReactNode }) {
  const navigation = useNavigation();
  const query = useSession().queries.getSection(useMembership().sectionId);
  // Covered screens and other tabs stay mounted. They catch up on focus, not on every save.
  const view = useQuery({ ...query, subscribed: useIsFocused() }).data?.view;
  if (view) return <SectionViewContext value={view}>{children}</SectionViewContext>;
  return (
    <Screen>
      <ScreenHeader onBack={() => navigation.goBack()} />
      <SectionPlaceholder />
    </Screen>
  );
}
