import type { AVATAR_SIZE } from '@/constants/layout';
import type { Tone } from '@/constants/theme';
import { getInitials } from '@/utils/format-name';

import { AppText } from './app-text';
import { ToneTile } from './tone-tile';

/** Red is excluded because it signals a failure. */
const AVATAR_TONES: Tone[] = ['pink', 'blue', 'green', 'orange', 'violet', 'yellow'];
const TEXT_VARIANTS = { sm: 'badge', md: 'name', lg: 'title' } as const;

function getAvatarTone(id: string): Tone {
  const checksum = [...id].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'violet';
}

interface AvatarProps {
  /** Selects the tone, so that a person keeps their color after a rename. */
  id: string;
  name: string;
  size?: keyof typeof AVATAR_SIZE;
}

export function Avatar({ id, name, size = 'md' }: AvatarProps) {
  return (
    <ToneTile tone={getAvatarTone(id)} size={size}>
      <AppText variant={TEXT_VARIANTS[size]} maxFontSizeMultiplier={1}>
        {getInitials(name)}
      </AppText>
    </ToneTile>
  );
}
