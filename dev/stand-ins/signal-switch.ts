import { createStore } from 'zustand/vanilla';

import type { Unsubscribe } from '@/services/emitter';
import type { KeyValueStorage } from '@/services/storage/key-value-storage';

const STORAGE_KEY = 'dev/is-offline';

/** The state of the "No signal" switch, which is kept across restarts. */
export class SignalSwitch {
  readonly state = createStore(() => ({ isOffline: false }));

  constructor(private readonly storage: KeyValueStorage) {}

  async restore(): Promise<void> {
    this.state.setState({ isOffline: (await this.storage.getItem(STORAGE_KEY)) === 'true' });
  }

  isOffline(): boolean {
    return this.state.getState().isOffline;
  }

  async setOffline(isOffline: boolean): Promise<void> {
    if (isOffline === this.isOffline()) return;
    this.state.setState({ isOffline });
    await this.storage.setItem(STORAGE_KEY, String(isOffline));
  }

  subscribe(listener: () => void): Unsubscribe {
    return this.state.subscribe(listener);
  }
}
