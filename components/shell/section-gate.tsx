import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SectionViewContext } from '@/contexts/section-context';
import { useMembership, useSectionQuery } from '@/hooks/use-section';

import { SectionPlaceholder } from './section-placeholder';

/** Renders `children`, which may call `useSection`, once the open section is available. */
export function SectionGate({ children }: { children: ReactNode }) {
  const navigation = useNavigation();
  const view = useSectionQuery(useMembership().sectionId).data?.view;
  if (view) return <SectionViewContext value={view}>{children}</SectionViewContext>;
  return (
    <Screen>
      <ScreenHeader onBack={() => navigation.goBack()} />
      <SectionPlaceholder />
    </Screen>
  );
}
