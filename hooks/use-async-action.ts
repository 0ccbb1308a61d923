import { useRef, useState } from 'react';

import { getErrorMessage } from '@/domain/errors';

/**
 * Wraps an asynchronous user action. `run` ignores calls while one is in progress, so a double tap
 * acts once, and it stores the user-facing text of an error instead of rejecting.
 */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
) {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function run(...args: Args): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    setErrorMessage(null);
    try {
      await action(...args);
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning, errorMessage };
}
