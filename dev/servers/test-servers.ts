import type { RunningServer } from './child-process';
import { startEmulators } from './emulators';
import { TEST_ENVIRONMENT, type Environment } from './environments';
import { startMailServer } from './mail-server';
import { isPortListening } from './prerequisites';
import type { ScriptContext } from './script';

export async function startTestServers(
  context: ScriptContext,
  environment: Environment = TEST_ENVIRONMENT,
): Promise<RunningServer> {
  const emulators = await startEmulators(context, environment);
  await startMailServer(environment);
  return emulators;
}

/** Starts the test servers unless they are running. The inbox is the last of them to listen. */
export async function ensureTestServers(context: ScriptContext): Promise<void> {
  if (!(await isPortListening(TEST_ENVIRONMENT.ports.inbox))) await startTestServers(context);
}
