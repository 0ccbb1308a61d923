import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollContent } from '@/components/ui/scroll-content';

interface MessageScreenProps {
  /** An `EmptyState` or an `ErrorState`. */
  children: ReactNode;
  onBack?: () => void;
}

export function MessageScreen({ children, onBack }: MessageScreenProps) {
  return (
    <Screen>
      {onBack && <ScreenHeader onBack={onBack} />}
      <ScrollContent>{children}</ScrollContent>
    </Screen>
  );
}
