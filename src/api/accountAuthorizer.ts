import type { AxiosInstance } from 'axios';
import {
  ACCESS_TOKEN_LIFETIME_MS,
  tokenPairSchema,
  type Session,
} from '../core/authContract';
import { UserFacingError } from '../core/UserFacingError';
import {
  isUnauthorizedResponse,
  type SendWithToken,
  type UnauthorizedPredicate,
} from './authorization';
import type { SessionStore } from './sessionStore';

export const SIGNED_OUT_MESSAGE =
  'You were signed out. Your prompts are still on this device.';

/** The account that a request was made for is no longer signed in. */
export class SignedOutError extends UserFacingError {
  override name = 'SignedOutError';

  constructor() {
    super(SIGNED_OUT_MESSAGE);
  }
}

/**
 * Calls `send` with the account's access token. After a 401 it refreshes the token and calls
 * `send` once more; a second 401 ends the session. No other failure does.
 * Callers name the account, so that a retry never carries one account's data to another.
 */
export type AccountAuthorizer = <Result>(
  accountId: string,
  send: SendWithToken<Result>,
  isUnauthorized?: UnauthorizedPredicate,
) => Promise<Result>;

interface Refresh {
  startedAt: number;
  completion: Promise<void>;
}

export function createAccountAuthorizer(
  http: AxiosInstance,
  sessionStore: SessionStore,
): AccountAuthorizer {
  /** All requests that failed with the same tokens share one refresh. */
  const refreshBySession = new WeakMap<Session, Refresh>();

  async function requireSession(accountId: string): Promise<Session> {
    const session = await sessionStore.getSession();
    if (session?.account.id !== accountId) {
      throw new SignedOutError();
    }
    return session;
  }

  async function refreshTokens(session: Session): Promise<void> {
    try {
      const { data } = await http.post('/auth/refresh', {
        refreshToken: session.refreshToken,
      });
      await sessionStore.replaceTokens(session, tokenPairSchema.parse(data));
    } catch (error) {
      if (!isUnauthorizedResponse(error)) {
        refreshBySession.delete(session);
        throw error;
      }
      await sessionStore.expireSession(session);
    }
  }

  return async (accountId, send, isUnauthorized = isUnauthorizedResponse) => {
    const session = await requireSession(accountId);
    try {
      return await send(session.accessToken);
    } catch (error) {
      if (!isUnauthorized(error)) {
        throw error;
      }
    }

    const refresh = refreshBySession.get(session) ?? {
      startedAt: Date.now(),
      completion: refreshTokens(session),
    };
    refreshBySession.set(session, refresh);
    await refresh.completion;

    const refreshedSession = await requireSession(accountId);
    try {
      return await send(refreshedSession.accessToken);
    } catch (error) {
      // The system can suspend the app between the refresh and the retry, for any duration.
      const isTokenFresh =
        Date.now() - refresh.startedAt < ACCESS_TOKEN_LIFETIME_MS;
      if (isUnauthorized(error) && isTokenFresh) {
        await sessionStore.expireSession(refreshedSession);
        // Throws SignedOutError, unless the user has signed in again since.
        await requireSession(accountId);
      }
      throw error;
    }
  };
}
