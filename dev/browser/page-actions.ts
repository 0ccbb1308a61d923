import type { Locator, Page } from 'playwright-core';

const SWIPE_STEP_DISTANCE = 8;

/** Screens lower in the stack stay in the document, inside an `aria-hidden` element. */
function filterActive(page: Page, locator: Locator): Locator {
  const isOutsideHiddenScreen = page.locator(':not([aria-hidden="true"] *)');
  return locator.and(isOutsideHiddenScreen).filter({ visible: true });
}

/** A string must match a whole label or text in `press` and `fill`, and a part in `waitForText`. */
export function createPageActions(page: Page) {
  const findByLabel = (label: string | RegExp) => page.getByLabel(label, { exact: true });

  return {
    press: (name: string | RegExp) =>
      filterActive(page, findByLabel(name).or(page.getByText(name, { exact: true })))
        .last()
        .click(),
    fill: (label: string | RegExp, text: string) =>
      filterActive(page, findByLabel(label).and(page.locator('input, textarea')))
        .last()
        .fill(text),
    waitForText: (text: string | RegExp) =>
      filterActive(page, page.getByText(text)).first().waitFor(),
    scroll: async (distance: number) => {
      const [x, y] = await page.evaluate(() => [innerWidth / 2, innerHeight / 2] as const);
      await page.mouse.move(x, y);
      await page.mouse.wheel(0, distance);
    },
  };
}

/** Drags a finger from the center of `locator` to its left edge. Playwright's own touch API only taps. */
export async function swipeLeft(locator: Locator): Promise<void> {
  await locator.tap({ trial: true });
  const bounds = await locator.boundingBox();
  if (!bounds) throw new Error('The element to swipe has no bounding box.');
  const page = locator.page();
  const session = await page.context().newCDPSession(page);
  const startX = bounds.x + bounds.width / 2;
  const y = bounds.y + bounds.height / 2;

  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: startX, y }],
  });
  for (let x = startX; x > bounds.x; x -= SWIPE_STEP_DISTANCE) {
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x, y }] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
