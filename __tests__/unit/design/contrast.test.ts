import { SCENE_COLORS } from '@/constants/scene-colors';
import { THEMES, TONES } from '@/constants/theme';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

const SURFACES = ['background', 'surface', 'surfaceMuted', 'primarySoft'];
const TEXT_PAIRS = [
  ...['text', 'textMuted', 'primary', 'danger'].flatMap((text) =>
    SURFACES.map((surface) => [text, surface]),
  ),
  ['success', 'background'],
  ['success', 'surface'],
  ['success', 'surfaceMuted'],
  ['onPrimary', 'primary'],
  ['onPrimarySoft', 'primarySoft'],
  ['onSuccess', 'success'],
  ['onDanger', 'danger'],
  ['onDisabled', 'disabled'],
  ['onInverse', 'inverseSurface'],
  ['inverseAccent', 'inverseSurface'],
];
const GRAPHIC_PAIRS = [
  ['controlBorder', 'surface'],
  ['controlBorder', 'background'],
  ['star', 'surface'],
  ['star', 'background'],
];

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((start) => parseInt(hexColor.slice(start, start + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(foreground, background) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('the contrast formula gives the WCAG value for a known pair', () => {
  expect(getContrast('#767676', '#FFFFFF')).toBeCloseTo(4.54, 2);
});

describe.each(Object.values(THEMES))('$scheme theme', ({ scheme, colors }) => {
  test.each(TEXT_PAIRS)('%s text is readable on %s', (text, surface) => {
    expect(getContrast(colors[text], colors[surface])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(GRAPHIC_PAIRS)('%s is distinguishable on %s', (graphic, surface) => {
    expect(getContrast(colors[graphic], colors[surface])).toBeGreaterThanOrEqual(
      MIN_GRAPHIC_CONTRAST,
    );
  });

  test.each(['text', 'onScene', 'logo'])('%s text is readable on every sky band', (text) => {
    const contrasts = SCENE_COLORS[scheme].sky.map((band) => getContrast(colors[text], band));
    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

test.each(Object.entries(TONES))('the text of the %s tone is readable on its fill', (_, tone) => {
  expect(getContrast(tone.text, tone.fill)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
