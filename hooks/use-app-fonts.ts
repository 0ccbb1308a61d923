import { PressStart2P_400Regular } from '@expo-google-fonts/press-start-2p/400Regular';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { useFonts } from 'expo-font';

import { PIXEL_FONT_FAMILY } from '@/constants/typography';

/** Returns true once loading has settled. After a failure, text uses the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [PIXEL_FONT_FAMILY]: PressStart2P_400Regular,
    ...MaterialIcons.font,
  });
  return isLoaded || error !== null;
}
