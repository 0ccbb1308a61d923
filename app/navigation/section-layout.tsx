import type { ReactNode } from 'react';

import { SectionGate } from '@/components/shell/section-gate';

/** The `layout` of each screen that calls `useSection`. */
export function renderInSectionGate({ children }: { children: ReactNode }) {
  return <SectionGate>{children}</SectionGate>;
}
