import type { SpriteName } from '@/assets/sprites/sprites';
import { SpriteTile } from '@/components/art/sprite-tile';
import type { Tone } from '@/constants/theme';
import type { SectionType } from '@/domain/documents';

const EMBLEMS: Record<SectionType, { sprite: SpriteName; tone: Tone }> = {
  troop: { sprite: 'shelter', tone: 'green' },
  pack: { sprite: 'paw', tone: 'yellow' },
  crew: { sprite: 'canoe', tone: 'blue' },
};
const UNKNOWN_TYPE_EMBLEM = { sprite: 'compass', tone: 'violet' } as const;

export function SectionEmblem({ type }: { type: SectionType | null }) {
  return <SpriteTile {...(type ? EMBLEMS[type] : UNKNOWN_TYPE_EMBLEM)} />;
}
