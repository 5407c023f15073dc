import { useSyncExternalStore } from 'react';
import type { Settings } from '../core/settings';
import {
  getSettingPreference,
  type Preference,
  type PreferenceStore,
} from '../device/preferenceStore';
import { createRequiredContext } from './createRequiredContext';

export const [PreferencesContext, usePreferenceStore] =
  createRequiredContext<PreferenceStore>('PreferencesContext');

export function usePreferenceValue<Value>(
  preference: Preference<Value>,
): Value {
  const store = usePreferenceStore();
  return useSyncExternalStore(store.subscribe, () =>
    store.getValue(preference),
  );
}

export function useSettingValue<Name extends keyof Settings>(
  name: Name,
): Settings[Name] {
  return usePreferenceValue(getSettingPreference(name));
}
