import { useEffect, useState } from 'react';

import { MINUTE_MS } from '@/domain/dates';
import type { EpochMs } from '@/domain/documents';

import { useServices } from './use-services';

/** Returns the device's time, updated every `intervalMs`. */
export function useNow(intervalMs = MINUTE_MS): EpochMs {
  const { getNow } = useServices();
  const [now, setNow] = useState(getNow);

  useEffect(() => {
    const interval = setInterval(() => setNow(getNow()), intervalMs);
    return () => clearInterval(interval);
  }, [getNow, intervalMs]);

  return now;
}
