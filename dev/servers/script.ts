/** An expected failure, reported as one line without a stack trace. */
export class ScriptError extends Error {}

type Cleanup = () => Promise<unknown>;

export interface ScriptContext {
  /** Registers `cleanup` to run when the script ends. Cleanups run in reverse order. */
  addCleanup: (cleanup: Cleanup) => void;
}

const TERMINATION_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];
const INTERRUPTED_EXIT_CODE = 130;

/** Runs `main`, then its cleanups, whether it returns an exit code, throws or is interrupted. */
export function runScript(main: (context: ScriptContext) => Promise<number>): void {
  const cleanups: Cleanup[] = [];
  const interruption = new Promise<number>((resolve) => {
    for (const signal of TERMINATION_SIGNALS) {
      process.on(signal, () => resolve(INTERRUPTED_EXIT_CODE));
    }
  });

  void Promise.race([main({ addCleanup: (cleanup) => cleanups.push(cleanup) }), interruption])
    .catch((error: unknown) => {
      console.error(error instanceof ScriptError ? error.message : error);
      return 1;
    })
    .then(async (exitCode) => {
      for (let cleanup = cleanups.pop(); cleanup; cleanup = cleanups.pop()) await cleanup();
      process.exit(exitCode);
    });
}
