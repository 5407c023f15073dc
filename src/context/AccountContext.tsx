import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { createBackendClient, type BackendClient } from '../api/backendClient';
import {
  ACCOUNT_STATE_PREFERENCE,
  type AccountState,
} from '../api/sessionStore';
import { createRequiredContext } from './createRequiredContext';
import { usePreferenceStore, usePreferenceValue } from './PreferencesContext';
import { useServices } from './ServicesContext';

export const [BackendClientContext, useBackendClient] =
  createRequiredContext<BackendClient>('BackendClientContext');

export function useAccount(): AccountState {
  return usePreferenceValue(ACCOUNT_STATE_PREFERENCE);
}

export function AccountProvider({ children }: PropsWithChildren): ReactElement {
  const { config, keychain } = useServices();
  const preferenceStore = usePreferenceStore();
  const [client] = useState(() =>
    createBackendClient(config.backendUrl, keychain, preferenceStore),
  );
  return <BackendClientContext value={client}>{children}</BackendClientContext>;
}
