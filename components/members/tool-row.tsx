import type { ReactNode } from 'react';

import { type IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import type { Tone } from '@/constants/theme';

interface ToolRowProps {
  title: string;
  subtitle: string;
  icon: IconName;
  tone: Tone;
  trailing?: ReactNode;
  onPress: () => void;
}

/** A row of the Section tab that leads to another screen. */
export function ToolRow({ icon, tone, ...rowProps }: ToolRowProps) {
  return <ListRow {...rowProps} leading={<IconTile icon={icon} tone={tone} />} />;
}
