import { once } from 'node:events';
import { createServer } from 'node:http';

import type { App } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { FakePushGateway, type SentMessage } from '@/dev/stand-ins/fake-push-gateway';
import { createDatabase } from '@/functions/src/database';
import { sendDueReminders } from '@/functions/src/reminders/send-due-reminders';

import { LOOPBACK_HOST, PANEL_PORT } from './environments';
import { createTestLogin } from './test-login';

/** Runs the scheduled job once, which the emulator never does, and returns what it sent. */
async function runReminderJob(adminApp: App): Promise<readonly SentMessage[]> {
  const gateway = new FakePushGateway();
  const database = createDatabase(getFirestore(adminApp));
  await sendDueReminders({ database, gateway, now: Date.now() });
  return gateway.state.getState().sentMessages;
}

async function handleRequest(adminApp: App, { pathname, searchParams }: URL): Promise<unknown> {
  if (pathname === '/login') return createTestLogin(adminApp, searchParams.get('email'));
  if (pathname === '/reminder-job') return runReminderJob(adminApp);
  throw new Error(`Unknown path "${pathname}"`);
}

/** Serves the dev panel's `/login?email=<address>` and `/reminder-job` until the process ends. */
export async function startPanelServer(adminApp: App, host: string): Promise<void> {
  const server = createServer((request, response) => {
    response.setHeader('Access-Control-Allow-Origin', '*');
    handleRequest(adminApp, new URL(request.url ?? '/', `http://${LOOPBACK_HOST}`)).then(
      (result) => response.end(JSON.stringify(result)),
      (error: unknown) => response.writeHead(500).end(String(error)),
    );
  });
  await once(server.listen(PANEL_PORT, host), 'listening');
}
