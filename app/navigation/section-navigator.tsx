import { useEffect } from 'react';

import { MessageScreen } from '@/components/shell/message-screen';
import { EmptyState } from '@/components/ui/empty-state';
import { PixelButton } from '@/components/ui/pixel-button';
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
    return (
      <MessageScreen>
        <EmptyState
          illustration="storm"
          title="You are no longer in this section"
          message="Its records have been removed from this phone. If that is a mistake, ask the coordinator for a new code."
        >
          <PixelButton label="My sections" onPress={() => navigation.popToTop()} />
        </EmptyState>
      </MessageScreen>
    );
  }
  return (
    <MembershipContext value={membership}>
      <SectionStack key={membership.joinedAt} />
    </MembershipContext>
  );
}
