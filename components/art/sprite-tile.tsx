import type { SpriteName } from '@/assets/sprites/sprites';
import { ToneTile } from '@/components/ui/tone-tile';
import type { Tone } from '@/constants/theme';

import { Sprite } from './sprite';

const SPRITE_SCALE = 4;

export function SpriteTile({ sprite, tone }: { sprite: SpriteName; tone: Tone }) {
  return (
    <ToneTile tone={tone} size="lg">
      <Sprite name={sprite} scale={SPRITE_SCALE} />
    </ToneTile>
  );
}
