import { useQuery, useQueryClient } from '@tanstack/react-query';
import { usePreferenceStore } from '../context/PreferencesContext';
import { useServices } from '../context/ServicesContext';
import {
  loadProviderConfigs,
  type ProviderConfig,
} from '../improve/providerConfig';
import { useAppStateChange } from './useAppStateChange';

const QUERY_KEY = ['providerConfigs'];

/** Returns the function to call after a key or a model has changed. */
export function useReloadProviderConfigs(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: QUERY_KEY });
}

/** Built-in and every vendor; undefined until the keychain has been read. */
export function useProviderConfigs(): ProviderConfig[] | undefined {
  const { keychain } = useServices();
  const preferences = usePreferenceStore();
  // The keychain can change outside the app, so it is read on every mount and return to the foreground.
  const { data, refetch } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => loadProviderConfigs(keychain, preferences),
    staleTime: 0,
  });
  useAppStateChange(isForeground => {
    if (isForeground) {
      refetch();
    }
  });
  return data;
}
