import type { ReactNode } from 'react';

import { Column } from './column';
import { GroupLabel } from './group-label';

export function LabeledGroup({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Column>
      <GroupLabel>{label}</GroupLabel>
      {children}
    </Column>
  );
}
