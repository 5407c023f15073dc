// Persists the session. The account is a preference, so the first frame needs no keychain
// access; the tokens are read from the keychain on first use.
import { limitAsync, noop } from 'es-toolkit';
import { z } from 'zod';
import {
  accountSchema,
  sessionSchema,
  type Session,
  type TokenPair,
} from '../core/authContract';
import type { Keychain } from '../device/DeviceServices';
import type { Preference, PreferenceStore } from '../device/preferenceStore';

const SESSION_SECRET_NAME = 'backend.session';

const accountStateSchema = z.object({
  account: accountSchema.nullable(),
  /** True when the last session ended without the user signing out. */
  isExpired: z.boolean(),
});
export type AccountState = z.infer<typeof accountStateSchema>;

export const ACCOUNT_STATE_PREFERENCE: Preference<AccountState> = {
  key: 'account.state',
  schema: accountStateSchema.catch({ account: null, isExpired: false }),
};

export interface SessionStore {
  /** Resolves to null when signed out. Rejects while the keychain is unreadable. */
  getSession(): Promise<Session | null>;
  saveSession(session: Session): Promise<void>;
  clearSession(): Promise<void>;
  /** Does nothing unless `session` is still current, so a late response cannot undo a sign-out. */
  replaceTokens(session: Session, tokenPair: TokenPair): Promise<void>;
  /** Does nothing unless `session` is still current. */
  expireSession(session: Session): Promise<void>;
}

export function createSessionStore(
  keychain: Keychain,
  preferences: PreferenceStore,
): SessionStore {
  let currentSession: Session | null = null;
  const runExclusively = limitAsync((task: () => Promise<void>) => task(), 1);

  async function removeSession(isExpired: boolean): Promise<void> {
    currentSession = null;
    // Either write alone keeps the next launch signed out.
    await Promise.allSettled([
      preferences.setValue(ACCOUNT_STATE_PREFERENCE, {
        account: null,
        isExpired,
      }),
      keychain.deleteSecret(SESSION_SECRET_NAME),
    ]);
  }

  async function loadSession(): Promise<void> {
    const { account } = preferences.getValue(ACCOUNT_STATE_PREFERENCE);
    if (currentSession || !account) {
      return;
    }
    const json = await keychain.getSecret(SESSION_SECRET_NAME);
    const session = json ? sessionSchema.parse(JSON.parse(json)) : null;
    if (session?.account.id === account.id) {
      currentSession = session;
    } else {
      // Preferences move to a new phone; the keychain does not.
      await removeSession(true);
    }
  }

  function writeSecret(session: Session): Promise<void> {
    return keychain.setSecret(SESSION_SECRET_NAME, JSON.stringify(session));
  }

  return {
    async getSession() {
      await runExclusively(loadSession);
      return currentSession;
    },
    saveSession: session =>
      runExclusively(async () => {
        await writeSecret(session);
        currentSession = session;
        await preferences.setValue(ACCOUNT_STATE_PREFERENCE, {
          account: session.account,
          isExpired: false,
        });
      }),
    clearSession: () => runExclusively(() => removeSession(false)),
    replaceTokens: (session, tokenPair) =>
      runExclusively(async () => {
        if (session === currentSession) {
          currentSession = { ...session, ...tokenPair };
          // The tokens still work from memory, and the next refresh writes again.
          await writeSecret(currentSession).catch(noop);
        }
      }),
    expireSession: session =>
      runExclusively(async () => {
        if (session === currentSession) {
          await removeSession(true);
        }
      }),
  };
}
