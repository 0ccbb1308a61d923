import type { Browser, Page } from 'playwright-core';

import { THEMES } from '@/constants/theme';
import type { PreviewOptions } from '@/dev/automation';
import { PREVIEW_URL, type Environment } from '@/dev/servers/environments';

const PHONE_MODELS = {
  390: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  320: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
};
export type PhoneWidth = keyof typeof PHONE_MODELS;

const ACTION_TIMEOUT_MS = 30_000;
/** The first request waits for Metro to build the bundle. */
const NAVIGATION_TIMEOUT_MS = 300_000;

const MAX_ERROR_LENGTH = 600;

const INTER_STYLE_BY_WEIGHT = {
  400: 'Regular',
  500: 'Medium',
  600: 'SemiBold',
  700: 'Bold',
  800: 'ExtraBold',
};

/** Maps a family in react-native-web's system font stack to Inter, where Inter is installed. */
const SYSTEM_FONT_CSS = Object.entries(INTER_STYLE_BY_WEIGHT)
  .map(
    ([weight, style]) =>
      `@font-face { font-family: "Segoe UI"; font-weight: ${weight}; src: local("Inter-${style}"); }`,
  )
  .join('\n');

/** react-native-web ignores `thumbColor` while a switch is on, and draws the thumb teal. */
const SWITCH_THUMB_CSS = `:has(+ [role="switch"]) { background-color: ${THEMES.light.colors.switchThumb} !important; }`;

async function loadPreview(page: Page): Promise<void> {
  const [bundleResponse] = await Promise.all([
    page.waitForResponse(/\.bundle\?/, { timeout: NAVIGATION_TIMEOUT_MS }),
    page.goto(PREVIEW_URL),
  ]);
  if (bundleResponse.ok()) return;
  // The browser discards the body of a failed script, which holds Metro's error message.
  const metroError = await (await fetch(bundleResponse.url())).text();
  throw new Error(`Metro could not bundle the app: ${metroError.slice(0, MAX_ERROR_LENGTH)}`);
}

/** Opens the preview against the servers of `environment`, in a phone-sized page with its own storage. */
export async function openPhonePage(
  browser: Browser,
  environment: Environment,
  width: PhoneWidth,
  onError: (message: string) => void,
): Promise<Page> {
  const { viewport, insets } = PHONE_MODELS[width];
  const page = await browser.newPage({
    viewport,
    deviceScaleFactor: 2,
    isMobile: true,
    hasTouch: true,
    locale: 'en-US',
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.setDefaultNavigationTimeout(NAVIGATION_TIMEOUT_MS);
  page.on('pageerror', (error) => onError(error.message));
  page.on('console', (message) => message.type() === 'error' && onError(message.text()));

  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  // Leaves Metro's sockets unconnected, so that editing a file does not reload the page.
  await page.routeWebSocket(/\/(hot|message)\b/, () => undefined);
  const previewOptions: PreviewOptions = { environment, isPanelVisible: false };
  await page.addInitScript((options) => {
    globalThis.trailmarkPreviewOptions = options;
  }, previewOptions);
  await page.addInitScript((css) => {
    const styleSheet = new CSSStyleSheet();
    styleSheet.replaceSync(css);
    document.adoptedStyleSheets = [styleSheet];
  }, SYSTEM_FONT_CSS + SWITCH_THUMB_CSS);

  await loadPreview(page);
  return page;
}
