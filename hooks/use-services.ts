import { useStore } from 'zustand';

import { ServicesContext } from '@/contexts/services-context';
import type { AccountState } from '@/services/account/account';
import type { AppServices } from '@/services/app-services';
import type { PreferenceValues } from '@/services/storage/preferences';

import { useRequiredContext } from './use-required-context';

export function useServices(): AppServices {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

export function useAccountState(): AccountState {
  return useStore(useServices().account.state);
}

export function usePreference<Name extends keyof PreferenceValues>(name: Name) {
  const { preferences } = useServices();
  const value = useStore(preferences.state, (values) => values[name]);
  const setValue = (newValue: PreferenceValues[Name]) => preferences.update({ [name]: newValue });
  return [value, setValue] as const;
}
