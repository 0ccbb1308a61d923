import { MAX_FONT_SCALE } from '@/constants/typography';

import { PixelText, type PixelTextProps } from './pixel-text';

export function PixelHeading(props: PixelTextProps) {
  return <PixelText role="heading" maxFontSizeMultiplier={MAX_FONT_SCALE.compact} {...props} />;
}
