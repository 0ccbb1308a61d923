import type { ReactNode } from 'react';

import { Icon, type IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { ToneTile } from '@/components/ui/tone-tile';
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
  return (
    <ListRow
      {...rowProps}
      leading={
        <ToneTile tone={tone}>
          <Icon name={icon} />
        </ToneTile>
      }
    />
  );
}
