import {
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { SignedOutError } from '../api/accountAuthorizer';
import { createBackendClient, type BackendClient } from '../api/backendClient';
import {
  ACCOUNT_STATE_PREFERENCE,
  type AccountState,
} from '../api/sessionStore';
import { createRequiredContext } from './createRequiredContext';
import { usePreferenceStore, usePreferenceValue } from './PreferencesContext';
import { useServices } from './ServicesContext';
import { useToast } from './ToastContext';

export const [BackendClientContext, useBackendClient] =
  createRequiredContext<BackendClient>('BackendClientContext');

export function useAccount(): AccountState {
  return usePreferenceValue(ACCOUNT_STATE_PREFERENCE);
}

/** Shows a toast when the session expires, but not again at later launches. */
function useExpiryNotice(): void {
  const { isExpired } = useAccount();
  const { showError } = useToast();
  const wasExpired = useRef(isExpired);

  useEffect(() => {
    if (isExpired && !wasExpired.current) {
      showError(new SignedOutError());
    }
    wasExpired.current = isExpired;
  }, [isExpired, showError]);
}

export function AccountProvider({ children }: PropsWithChildren): ReactElement {
  const { config, keychain } = useServices();
  const preferenceStore = usePreferenceStore();
  const [client] = useState(() =>
    createBackendClient(config.backendUrl, keychain, preferenceStore),
  );
  useExpiryNotice();
  return <BackendClientContext value={client}>{children}</BackendClientContext>;
}
