// The app's connection to its own backend. Creating it makes no request.
import axios, {
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';
import type { Keychain } from '../device/DeviceServices';
import type { PreferenceStore } from '../device/preferenceStore';
import {
  createAccountAuthorizer,
  type AccountAuthorizer,
} from './accountAuthorizer';
import {
  createInstallAuthorizer,
  type InstallAuthorizer,
} from './installAuthorizer';
import { createSessionStore, type SessionStore } from './sessionStore';

const DEFAULT_TIMEOUT_MS = 30_000;

export interface BackendClient {
  baseUrl: string;
  /** Sends no token. */
  http: AxiosInstance;
  sessionStore: SessionStore;
  sendWithAccountToken: AccountAuthorizer;
  sendWithInstallToken: InstallAuthorizer;
  /** An HTTP request through `sendWithAccountToken`. */
  requestAsAccount(
    accountId: string,
    config: AxiosRequestConfig,
  ): Promise<AxiosResponse<unknown>>;
}

export function createBackendClient(
  baseUrl: string,
  keychain: Keychain,
  preferences: PreferenceStore,
): BackendClient {
  const http = axios.create({ baseURL: baseUrl, timeout: DEFAULT_TIMEOUT_MS });
  const sessionStore = createSessionStore(keychain, preferences);
  const sendWithAccountToken = createAccountAuthorizer(http, sessionStore);

  return {
    baseUrl,
    http,
    sessionStore,
    sendWithAccountToken,
    sendWithInstallToken: createInstallAuthorizer(http, keychain),
    requestAsAccount: (accountId, config) =>
      sendWithAccountToken(accountId, token =>
        http.request({
          ...config,
          headers: { ...config.headers, Authorization: `Bearer ${token}` },
        }),
      ),
  };
}
