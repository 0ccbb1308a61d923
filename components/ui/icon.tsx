import MaterialIcons from '@expo/vector-icons/MaterialIcons';

import { ICON_SIZE } from '@/constants/layout';
import type { ColorName } from '@/constants/theme';
import { useForegroundColor } from '@/hooks/use-theme';

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: keyof typeof ICON_SIZE;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 'md', color }: IconProps) {
  const iconColor = useForegroundColor(color);
  return <MaterialIcons aria-hidden name={name} size={ICON_SIZE[size]} color={iconColor} />;
}
