import { useCallback, useMemo } from 'react';
import {
  usePreferenceStore,
  usePreferenceValue,
} from '../context/PreferencesContext';
import { useToast } from '../context/ToastContext';
import type { Settings } from '../core/settings';
import {
  getSettingPreference,
  type Preference,
} from '../device/preferenceStore';

/** Like useState, but persisted. A failed write is reported in a toast. */
export function usePreference<Value>(
  preference: Preference<Value>,
): [Value, (value: Value) => void] {
  const store = usePreferenceStore();
  const { showError } = useToast();
  const setValue = useCallback(
    (value: Value) => {
      store.setValue(preference, value).catch(showError);
    },
    [store, preference, showError],
  );
  return [usePreferenceValue(preference), setValue];
}

export function useSetting<Name extends keyof Settings>(
  name: Name,
): [Settings[Name], (value: Settings[Name]) => void] {
  return usePreference(useMemo(() => getSettingPreference(name), [name]));
}
