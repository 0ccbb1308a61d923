import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { Account } from '@/services/account/account';

const TASK_NAME = 'background-sync';
const MIN_INTERVAL_MINUTES = 60;
/** A launch in the background restores the sign-in and connects from a cold start. */
const CONNECT_TIMEOUT_MS = 10_000;

async function syncInBackground(account: Account): Promise<BackgroundTaskResult> {
  await account.restore();
  const state = account.state.getState();
  if (state.status !== 'signed_in') return BackgroundTaskResult.Success;

  const result = await state.session.sync.syncNow(CONNECT_TIMEOUT_MS);
  await state.session.reminders.refresh();
  return result === 'synced' ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed;
}

/**
 * Sends pending records and refreshes the reminders while the app is closed. Call it from the entry
 * point's module scope: the system runs the task without mounting any component.
 */
export function registerBackgroundSync(account: Account): void {
  defineTask(TASK_NAME, () => syncInBackground(account).catch(() => BackgroundTaskResult.Failed));
  // The app also syncs whenever it is open, and the next launch registers again.
  registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES }).catch(() => {});
}
