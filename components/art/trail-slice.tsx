import { memo } from 'react';

import { useTheme } from '@/hooks/use-theme';

import { PixelCanvas } from './pixel-canvas';
import { drawTrailSlice, TRAIL_HEIGHT, type TrailLayout } from './trail-layout';

export const TrailSlice = memo(function TrailSlice({
  index,
  ...layout
}: TrailLayout & { index: number }) {
  const left = Math.floor(index * layout.stageWidth);
  return (
    <PixelCanvas
      layers={drawTrailSlice(layout, index, useTheme())}
      originX={left}
      // Overlaps the next slice, which hides the seam at fractional pixel densities.
      width={Math.ceil(layout.stageWidth) + 1}
      height={TRAIL_HEIGHT}
      style={{ position: 'absolute', left }}
    />
  );
});
