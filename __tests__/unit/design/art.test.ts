import { DAY_SPRITE_PALETTE } from '@/assets/sprites/palettes';
import { SPRITES } from '@/assets/sprites/sprites';
import { drawSprite } from '@/components/art/layers';
import { getScrollOffset, getStageWidth, getStageY } from '@/components/art/trail-layout';

describe.each(Object.entries(SPRITES))('sprite %s', (name, rows) => {
  test('has rows of one length', () => {
    expect(new Set(rows.map((row) => row.length)).size).toBe(1);
  });

  test('is drawn as one path per color', () => {
    const characters = [...rows.join('').replaceAll('.', '')];
    const expectedColors = new Set(characters.map((character) => DAY_SPRITE_PALETTE[character]));

    const layers = drawSprite({ name, centerX: 0, bottom: 0, scale: 1 }, DAY_SPRITE_PALETTE);

    expect(layers.map((layer) => layer.color)).toEqual([...expectedColors]);
  });
});

describe('trail layout', () => {
  const createLayout = (stageCount) => ({ stageCount, stageWidth: 90, reachedIndex: 0 });

  test('stages that fit share the viewport', () => {
    expect(getStageWidth(3, 390, 1)).toBe(130);
  });

  test('stages that do not fit keep their minimum width', () => {
    expect(getStageWidth(12, 390, 1)).toBe(90);
  });

  test.each([
    [0, 0],
    [5, 300],
    [9, 510],
  ])('stage %i of 10 opens at offset %i', (index, expected) => {
    expect(getScrollOffset(createLayout(10), index, 390)).toBe(expected);
  });

  test.each([1, 2, 4, 6, 40])('each of %i stages leaves room for its emblem and label', (count) => {
    const centers = Array.from({ length: count }, (_, i) => getStageY(createLayout(count), i));

    expect(Math.min(...centers)).toBeGreaterThanOrEqual(35);
    expect(Math.max(...centers)).toBeLessThanOrEqual(125);
  });
});
