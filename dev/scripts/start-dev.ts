import path from 'node:path';
import { parseArgs } from 'node:util';

import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';

import { DEV_COPY_ID } from '@/dev/seed/accounts';
import { seedSampleData } from '@/dev/seed/seed-sample-data';
import { createAdminApp } from '@/dev/servers/admin-app';
import { startEmulators } from '@/dev/servers/emulators';
import {
  DEV_ENVIRONMENT,
  LOOPBACK_HOST,
  PANEL_PORT,
  PREVIEW_PORT,
  PREVIEW_URL,
} from '@/dev/servers/environments';
import { extractSignInCode, type MailMessage } from '@/dev/servers/inbox-client';
import { startMailServer } from '@/dev/servers/mail-server';
import { startPanelServer } from '@/dev/servers/panel-server';
import { getDataDirectory } from '@/dev/servers/paths';
import { assertPortsFree } from '@/dev/servers/prerequisites';
import { startPreview } from '@/dev/servers/preview';
import { runScript } from '@/dev/servers/script';

const ALL_INTERFACES_HOST = '0.0.0.0';

function printSignInCode(message: MailMessage): void {
  console.log(`Sign-in code for ${message.to}: ${extractSignInCode(message)}`);
}

async function seedIfEmpty(adminApp: App): Promise<void> {
  const { users } = await getAuth(adminApp).listUsers(1);
  if (users.length > 0) return;
  await seedSampleData(adminApp, DEV_COPY_ID);
  console.log('Seeded a sample troop, pack and crew.');
}

function printInstructions(isLan: boolean): void {
  const phoneInstruction = isLan
    ? 'Phone: scan the QR code with Expo Go. Anyone on this network can reach the dev data.'
    : 'Phone: restart with "npm run dev -- --lan".';
  console.log(`
Trailmark is running at ${PREVIEW_URL}
  The tab on the right edge opens the test logins, the "No signal" switch and the reminder tools.
  Sign-in codes are printed here.
  ${phoneInstruction}
  Ctrl-C stops everything and keeps the data.
`);
}

runScript(async (context) => {
  const { lan } = parseArgs({ options: { lan: { type: 'boolean', default: false } } }).values;
  const host = lan ? ALL_INTERFACES_HOST : LOOPBACK_HOST;
  await assertPortsFree({ expo: PREVIEW_PORT, panel: PANEL_PORT });

  console.log('Starting the Firebase emulators...');
  const exportDirectory = path.join(getDataDirectory(DEV_ENVIRONMENT), 'export');
  const emulators = await startEmulators(context, DEV_ENVIRONMENT, { host, exportDirectory });
  await startMailServer(DEV_ENVIRONMENT, printSignInCode);

  const adminApp = createAdminApp(DEV_ENVIRONMENT);
  await seedIfEmpty(adminApp);
  await startPanelServer(adminApp, host);

  const hostType = lan ? 'lan' : 'localhost';
  const preview = await startPreview(context, { hostType, stdio: 'inherit' });
  printInstructions(lan);
  return Promise.race([preview.exit, emulators.failure]);
});
