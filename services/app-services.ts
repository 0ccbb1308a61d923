import { Account } from './account/account';
import type { Dependencies } from './dependencies';
import { Preferences } from './storage/preferences';

/** What `App` receives from its entry point. */
export interface AppServices extends Dependencies {
  preferences: Preferences;
  account: Account;
}

export function createAppServices(dependencies: Dependencies): AppServices {
  const preferences = new Preferences(dependencies.storage);
  return { ...dependencies, preferences, account: new Account(dependencies, preferences) };
}
