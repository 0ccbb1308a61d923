import type { Locator, Page } from 'playwright-core';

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
