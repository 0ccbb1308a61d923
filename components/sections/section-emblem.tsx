import type { SpriteName } from '@/assets/sprites/sprites';
import { Sprite } from '@/components/art/sprite';
import { ToneTile } from '@/components/ui/tone-tile';
import type { Tone } from '@/constants/theme';
import type { SectionType } from '@/domain/documents';

const EMBLEMS: Record<SectionType, { sprite: SpriteName; tone: Tone }> = {
  troop: { sprite: 'shelter', tone: 'green' },
  pack: { sprite: 'paw', tone: 'yellow' },
  crew: { sprite: 'canoe', tone: 'blue' },
};
const UNKNOWN_TYPE_EMBLEM = { sprite: 'compass', tone: 'violet' } as const;

export function SectionEmblem({ type }: { type: SectionType | null }) {
  const { sprite, tone } = type ? EMBLEMS[type] : UNKNOWN_TYPE_EMBLEM;
  return (
    <ToneTile tone={tone} size="lg">
      <Sprite name={sprite} scale={4} />
    </ToneTile>
  );
}
