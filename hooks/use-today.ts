import { useCallback, useSyncExternalStore } from 'react';

import { MINUTE_MS, toIsoDate } from '@/domain/dates';
import type { IsoDate } from '@/domain/documents';

import { useServices } from './use-services';

/** Returns the device's date. It changes within a minute of midnight or of a time zone change. */
export function useToday(): IsoDate {
  const { getNow, onForeground } = useServices();
  const subscribe = useCallback(
    (notify: () => void) => {
      const interval = setInterval(notify, MINUTE_MS);
      const unsubscribe = onForeground(notify);
      return () => {
        clearInterval(interval);
        unsubscribe();
      };
    },
    [onForeground],
  );
  return useSyncExternalStore(subscribe, () => toIsoDate(getNow()));
}
