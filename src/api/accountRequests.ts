// Sign-in, sign-out and account deletion. Failures become messages for the user.
import { isAxiosError } from 'axios';
import { noop } from 'es-toolkit';
import {
  nonceResponseSchema,
  sessionSchema,
  type Session,
} from '../core/authContract';
import type { IdentityProvider } from '../core/records';
import { UserFacingError } from '../core/UserFacingError';
import type { PlatformSignIn } from '../device/DeviceServices';
import type { BackendClient } from './backendClient';

const UNREACHABLE_MESSAGE =
  'Can’t reach the server. Check your connection and try again.';
const SERVER_FAILURE_MESSAGE = 'The server has a problem. Try again later.';

const MESSAGES_BY_ERROR_CODE = new Map<unknown, string>([
  ['incorrect_code', 'That code isn’t right. Check it and try again.'],
  ['expired_code', 'That code no longer works. Send a new one.'],
  ['invalid_identity', 'Your sign-in couldn’t be verified. Please try again.'],
  ['method_disabled', 'This way of signing in isn’t available. Try another.'],
  ['mail_failed', 'The email couldn’t be sent. Check the address and retry.'],
  ['rate_limited', 'Too many attempts. Try again later.'],
]);

function throwUserFacingError(cause: unknown): never {
  if (!isAxiosError(cause)) {
    throw cause;
  }
  const message = cause.response
    ? MESSAGES_BY_ERROR_CODE.get(cause.response.data?.code)
    : UNREACHABLE_MESSAGE;
  throw new UserFacingError(message ?? SERVER_FAILURE_MESSAGE);
}

async function postJson(
  client: BackendClient,
  path: string,
  body: object,
): Promise<unknown> {
  const { data } = await client.http
    .post(path, body)
    .catch(throwUserFacingError);
  return data;
}

export async function requestEmailCode(
  client: BackendClient,
  email: string,
): Promise<void> {
  await postJson(client, '/auth/email-code', { email });
}

/** The session takes effect only when it is passed to `sessionStore.saveSession`. */
export async function requestEmailSession(
  client: BackendClient,
  email: string,
  code: string,
): Promise<Session> {
  return sessionSchema.parse(
    await postJson(client, '/auth/session', { method: 'email', email, code }),
  );
}

/** Like requestEmailSession. Resolves to null when the user cancels the provider's sheet. */
export async function requestPlatformSession(
  client: BackendClient,
  platformSignIn: PlatformSignIn,
  method: IdentityProvider,
): Promise<Session | null> {
  const { nonce } = nonceResponseSchema.parse(
    await postJson(client, '/auth/nonce', {}),
  );
  const credential = await platformSignIn.requestCredential(method, nonce);
  if (!credential) {
    return null;
  }
  return sessionSchema.parse(
    await postJson(client, '/auth/session', { method, nonce, ...credential }),
  );
}

/** Does not wait for the server. If the request is lost, the unused session expires there. */
export function revokeSession(
  client: BackendClient,
  { refreshToken }: Session,
): void {
  postJson(client, '/auth/sign-out', { refreshToken }).catch(noop);
}

/** Also works offline, and with an unreadable keychain. */
export async function signOut(client: BackendClient): Promise<void> {
  const session = await client.sessionStore.getSession().catch(() => null);
  await client.sessionStore.clearSession();
  if (session) {
    revokeSession(client, session);
  }
}

export async function deleteAccount(
  client: BackendClient,
  accountId: string,
): Promise<void> {
  await client
    .requestAsAccount(accountId, { method: 'DELETE', url: '/account' })
    .catch(throwUserFacingError);
  await client.sessionStore.clearSession();
}
