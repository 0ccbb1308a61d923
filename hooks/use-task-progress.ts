import { useEffect, useRef, useState } from 'react';

/** Lets the screen render and handle touches between the parts of a long task. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Tracks a long task of a screen. `percent` is null while no task is running. */
export function useTaskProgress() {
  const [percent, setPercent] = useState<number | null>(null);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  function reportProgress(fraction: number): Promise<void> {
    setPercent(Math.floor(100 * fraction));
    return yieldToEventLoop();
  }

  /** Resolves with the result of `task`, or with null if the screen has closed meanwhile. */
  async function runTask<Result>(
    task: (onProgress: typeof reportProgress) => Promise<Result>,
  ): Promise<Result | null> {
    try {
      await reportProgress(0);
      const result = await task(reportProgress);
      return isMountedRef.current ? result : null;
    } finally {
      setPercent(null);
    }
  }

  return { percent, runTask };
}
