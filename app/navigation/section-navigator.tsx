import { useEffect } from 'react';

import { RemovedScreen } from '@/components/shell/removed-screen';
import { MembershipContext } from '@/contexts/section-context';
import { useServices } from '@/hooks/use-services';
import { useMemberships } from '@/hooks/use-session';

import type { RootScreenProps } from './routes';
import { SectionStack } from './section-stack';

/** Shows one section, and replaces whichever of its screens is open when the membership ends. */
export function SectionNavigator({ navigation, route }: RootScreenProps<'Section'>) {
  const { sectionId } = route.params;
  const { preferences } = useServices();
  const membership = useMemberships()?.find((candidate) => candidate.sectionId === sectionId);

  useEffect(() => preferences.update({ lastSectionId: sectionId }), [preferences, sectionId]);

  if (!membership) {
    return <RemovedScreen sectionId={sectionId} onOpenSections={() => navigation.popToTop()} />;
  }
  return (
    <MembershipContext value={membership}>
      <SectionStack key={membership.joinedAt} />
    </MembershipContext>
  );
}
