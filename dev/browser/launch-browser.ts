import { chromium, type Browser } from 'playwright-core';

import { findExecutable } from '@/dev/servers/prerequisites';

export function launchBrowser(): Promise<Browser> {
  return chromium.launch({
    executablePath: findExecutable('chromium'),
    args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'],
    // The calling script closes the browser in its own cleanup.
    handleSIGINT: false,
    handleSIGTERM: false,
    handleSIGHUP: false,
  });
}
