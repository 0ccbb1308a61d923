import type { Browser } from 'playwright-core';

/** Saves `images`, which are PNG files at twice their size in points, side by side. */
export async function saveContactSheet(browser: Browser, images: Buffer[], outputPath: string) {
  const page = await browser.newPage();
  const imageTags = images.map(
    (image) => `<img style="zoom: 0.5" src="data:image/png;base64,${image.toString('base64')}">`,
  );
  await page.setContent(`
    <main style="display: flex; align-items: start; gap: 16px; padding: 16px; width: max-content; background: gray">
      ${imageTags.join('')}
    </main>`);
  await page.locator('main').screenshot({ path: outputPath });
  await page.close();
}
