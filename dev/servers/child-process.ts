import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { appendFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { ROOT_DIRECTORY } from './paths';
import { ScriptError, type ScriptContext } from './script';

interface ServerProcessOptions {
  name: string;
  command: string;
  args: string[];
  cwd: string;
  env?: Record<string, string>;
  logPath: string;
  /** Matches the output line that reports readiness. */
  readyPattern: RegExp;
  onOutputLine?: (line: string) => void;
}

export interface RunningServer {
  /** Rejects when the server exits, and never resolves. */
  failure: Promise<never>;
}

function waitForExit(child: ChildProcess): Promise<number> {
  return new Promise((resolve, reject) => {
    child.once('error', reject);
    child.once('close', (exitCode) => resolve(exitCode ?? 1));
  });
}

/**
 * Spawns a process in its own process group, so that Ctrl-C reaches it once, through the cleanup.
 * The Firebase CLI skips its data export when it receives a second signal.
 */
export function spawnProcess(
  context: ScriptContext,
  command: string,
  args: string[],
  options: SpawnOptions,
) {
  const child = spawn(command, args, { ...options, detached: true });
  const exit = waitForExit(child);
  context.addCleanup(async () => {
    if (child.pid === undefined || child.exitCode !== null || child.signalCode !== null) return;
    process.kill(-child.pid, 'SIGINT');
    await exit;
  });
  return { child, exit };
}

/** Starts a long-running process, logs its output to `logPath` and resolves once it is ready. */
export async function startServerProcess(
  context: ScriptContext,
  { name, command, args, cwd, env, logPath, readyPattern, onOutputLine }: ServerProcessOptions,
): Promise<RunningServer> {
  writeFileSync(logPath, '');
  let isStopping = false;
  const { child, exit } = spawnProcess(context, command, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  context.addCleanup(() => Promise.resolve((isStopping = true)));

  const failure = new Promise<never>((_resolve, reject) => {
    const message = `${name} exited. See ${path.relative(ROOT_DIRECTORY, logPath)}.`;
    exit.then(() => isStopping || reject(new ScriptError(message)), reject);
  });
  const readiness = new Promise<void>((resolve) => {
    for (const input of [child.stdout, child.stderr].filter((stream) => stream !== null)) {
      createInterface({ input }).on('line', (line) => {
        appendFileSync(logPath, `${line}\n`);
        onOutputLine?.(line);
        if (readyPattern.test(line)) resolve();
      });
    }
  });

  await Promise.race([readiness, failure]);
  return { failure };
}
