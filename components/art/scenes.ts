import { SCENE_COLORS } from '@/constants/scene-colors';
import type { ColorScheme } from '@/constants/theme';

import { createRectPath, drawSprites, snapToCell, type Layer } from './layers';
import { drawGround, drawMountain } from './terrain';

interface SceneOptions {
  width: number;
  height: number;
  scheme: ColorScheme;
  /** The width at each side that has no stars. */
  starMargin?: number;
}

const STAR_COUNT = 22;
/** Clears the icon button in each corner of a header. */
const HEADER_STAR_MARGIN = 56;

/** Scatters stars with irrational strides, so that they look random but never move. */
export function drawStars({ width, height, scheme, starMargin = 0 }: SceneOptions): Layer {
  const paths = Array.from({ length: STAR_COUNT }, (_, index) => {
    const size = index % 4 === 0 ? 3 : 2;
    const x = starMargin + Math.round(((0.1 + index * 0.7549) % 1) * (width - 2 * starMargin));
    const y = Math.round(((0.3 + index * 0.5698) % 1) * height * 0.7);
    return createRectPath(x, y, size, size);
  });
  return { color: SCENE_COLORS[scheme].star, path: paths.join('') };
}

/** Draws clouds by day and the moon and stars by night, around the point (`x`, `y`). */
function drawSkyDetails(options: SceneOptions, x: number, y: number): Layer[] {
  if (options.scheme === 'light') {
    return drawSprites([{ name: 'cloud', centerX: x, bottom: y + 9, scale: 3 }], 'light');
  }
  const moon = drawSprites([{ name: 'moon', centerX: x, bottom: y + 12, scale: 3 }], 'dark');
  return [drawStars(options), ...moon];
}

/** The top of the welcome sky, behind the wordmark. */
export function drawHighSky(options: SceneOptions): Layer[] {
  const { width, height, scheme } = options;
  if (scheme === 'dark') return [drawStars(options)];
  return drawSprites(
    [
      { name: 'cloud', centerX: width * 0.08, bottom: height * 0.5, scale: 5 },
      { name: 'cloud', centerX: width * 0.86, bottom: height * 0.35, scale: 4 },
    ],
    scheme,
  );
}

export function drawWelcomeScene(options: SceneOptions): Layer[] {
  const { width, height: bottom, scheme } = options;
  const colors = SCENE_COLORS[scheme];
  const bounds = { left: 0, right: width, bottom };
  const peakX = snapToCell(width * 0.28);
  const peakY = 45;
  const scale = bottom < 260 ? 4 : 6;
  const meadowTop = bottom - 12 * scale;
  const snowRowCount = Math.round(bottom / 32);

  return [
    ...drawSkyDetails(options, width * 0.76, 35),
    ...drawMountain(
      { peakX: width * 0.78, peakY: snapToCell(bottom * 0.34), bottom, snowRowCount: 4 },
      colors,
    ),
    ...drawMountain({ peakX, peakY, bottom, snowRowCount }, colors),
    drawGround(
      colors.ridge,
      bounds,
      (x) => meadowTop - (bottom / 70) * (scale + 3 + 3 * Math.cos(x / 33)),
    ),
    drawGround(colors.meadow, bounds, (x) => meadowTop + 5 * Math.sin(x / 45)),
    drawGround(colors.grass, bounds, () => bottom - 5 * scale),
    ...drawSprites(
      [
        { name: 'flag', centerX: peakX + 16, bottom: peakY, scale: 4 },
        { name: 'pine', centerX: width * 0.25, bottom: bottom - 10 * scale, scale: scale - 1 },
        { name: 'pine', centerX: width * 0.1, bottom: bottom - 7 * scale, scale: scale + 1 },
        { name: 'pine', centerX: width * 0.89, bottom: bottom - 5 * scale, scale: scale + 2 },
        { name: 'tent', centerX: width * 0.46, bottom: bottom - 5 * scale, scale },
        { name: 'campfire', centerX: width * 0.7, bottom: bottom - 3 * scale, scale: scale - 1 },
        { name: 'flower', centerX: width * 0.2, bottom: bottom - 2 * scale, scale: 3 },
      ],
      scheme,
    ),
  ];
}

export function drawStepScene(options: SceneOptions): Layer[] {
  const { width, height: bottom, scheme } = options;
  const colors = SCENE_COLORS[scheme];
  const bounds = { left: 0, right: width, bottom };
  // In a short scene, a full-size pine would reach the header's icon buttons.
  const cornerPineScale = bottom < 120 ? 3 : 4;

  return [
    ...drawSkyDetails({ ...options, starMargin: HEADER_STAR_MARGIN }, width * 0.33, 25),
    ...drawMountain({ peakX: width * 0.86, peakY: 60, bottom, snowRowCount: 2 }, colors),
    ...drawMountain({ peakX: width * 0.57, peakY: 15, bottom, snowRowCount: 6 }, colors),
    drawGround(colors.ridge, bounds, (x) => bottom - 45 - 8 * Math.cos(x / 30)),
    drawGround(colors.meadow, bounds, (x) => bottom - 27 + 4 * Math.sin(x / 40)),
    drawGround(colors.grass, bounds, () => bottom - 10),
    ...drawSprites(
      [
        { name: 'pine', centerX: width * 0.09, bottom: bottom - 10, scale: cornerPineScale },
        { name: 'pine', centerX: width * 0.19, bottom: bottom - 18, scale: 3 },
        { name: 'tent', centerX: width * 0.66, bottom: bottom - 10, scale: 3 },
        { name: 'campfire', centerX: width * 0.8, bottom: bottom - 6, scale: 2 },
        { name: 'pine', centerX: width * 0.93, bottom: bottom - 8, scale: cornerPineScale },
      ],
      scheme,
    ),
  ];
}

/** The fixed mountains behind the scrolling rank trail. */
export function drawTrailBackdrop(options: SceneOptions): Layer[] {
  const { width, height: bottom, scheme } = options;
  const colors = SCENE_COLORS[scheme];
  return [
    ...drawSkyDetails(options, width * 0.17, 18),
    ...drawMountain({ peakX: width * 0.32, peakY: 35, bottom, snowRowCount: 2 }, colors),
    ...drawMountain({ peakX: width * 0.74, peakY: 0, bottom, snowRowCount: 6 }, colors),
  ];
}
