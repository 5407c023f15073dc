import { readEmailCode } from '../../dev/mailboxStandIn';
import { generateEmail } from '../../dev/testAccounts';
import {
  requestEmailCode,
  requestEmailSession,
} from '../../src/api/accountRequests';
import { createBackendClient } from '../../src/api/backendClient';
import { ACCOUNT_STATE_PREFERENCE } from '../../src/api/sessionStore';
import { loadPreferenceStore } from '../../src/device/preferenceStore';
import { createMemoryKeychain } from './memoryKeychain';

/** A backend client for a test server, with storage that survives `relaunch`. */
export async function launchAccountDevice(
  server,
  keychain = createMemoryKeychain(),
  storedItems = {},
) {
  const preferences = await loadPreferenceStore({
    getAllItems: async () => ({ ...storedItems }),
    async setItem(key, value) {
      storedItems[key] = value;
    },
  });
  const client = createBackendClient(server.url, keychain, preferences);
  const requestedPaths = [];
  client.http.interceptors.request.use(config => {
    requestedPaths.push(config.url);
    return config;
  });

  return {
    client,
    keychain,
    storedItems,
    getAccountState: () => preferences.getValue(ACCOUNT_STATE_PREFERENCE),
    countRequests: path => requestedPaths.filter(url => url === path).length,
    relaunch: () => launchAccountDevice(server, keychain, storedItems),
    async signIn(email = generateEmail()) {
      await requestEmailCode(client, email);
      const code = await readEmailCode(server.mailbox.url, email);
      const session = await requestEmailSession(client, email, code);
      await client.sessionStore.saveSession(session);
      return session;
    },
    /** Runs `handler` after the server has answered the next request to `path`. */
    interceptResponse(path, handler) {
      const { response: interceptors } = client.http.interceptors;
      const id = interceptors.use(async response => {
        if (response.config.url === path) {
          interceptors.eject(id);
          await handler();
        }
        return response;
      });
    },
  };
}
