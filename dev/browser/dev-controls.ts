import type { App } from 'firebase-admin/app';
import type { Page } from 'playwright-core';

import { createTestLogin } from '@/dev/servers/test-login';

function waitForControls(page: Page) {
  return page.waitForFunction(() => globalThis.trailmarkDevControls);
}

/** Signs `page` in as `email` without a code. An unknown address gets a new account. */
export async function signInWithoutCode(page: Page, adminApp: App, email: string): Promise<void> {
  const login = await createTestLogin(adminApp, email);
  const handle = await waitForControls(page);
  await handle.evaluate((controls, value) => controls?.signIn(value), login);
}

/** Sets the "No signal" switch, which keeps its value across a reload. */
export async function setOffline(page: Page, isOffline: boolean): Promise<void> {
  const handle = await waitForControls(page);
  await handle.evaluate((controls, value) => controls?.setOffline(value), isOffline);
}

/** Sets the "Deny permission" switch. */
export async function setPermissionDenied(page: Page, isDenied: boolean): Promise<void> {
  const handle = await waitForControls(page);
  await handle.evaluate((controls, value) => controls?.setPermissionDenied(value), isDenied);
}
