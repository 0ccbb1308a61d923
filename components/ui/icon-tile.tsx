import type { Tone } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { ToneTile } from './tone-tile';

export function IconTile({ icon, tone }: { icon: IconName; tone: Tone }) {
  return (
    <ToneTile tone={tone}>
      <Icon name={icon} />
    </ToneTile>
  );
}
