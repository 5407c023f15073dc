import type { AxiosInstance } from 'axios';
import { limitAsync, noop } from 'es-toolkit';
import { installResponseSchema } from '../core/authContract';
import type { Keychain } from '../device/DeviceServices';
import {
  isUnauthorizedResponse,
  type SendWithToken,
  type UnauthorizedPredicate,
} from './authorization';

const INSTALL_SECRET_NAME = 'backend.install';

/**
 * Calls `send` with the anonymous install token, which is requested on first use.
 * After a 401 it requests a new token and calls `send` once more.
 */
export type InstallAuthorizer = <Result>(
  send: SendWithToken<Result>,
  isUnauthorized?: UnauthorizedPredicate,
) => Promise<Result>;

export function createInstallAuthorizer(
  http: AxiosInstance,
  keychain: Keychain,
): InstallAuthorizer {
  let currentToken: string | null = null;

  // The token is replaceable, so a keychain failure only costs a request.
  const getToken = limitAsync(async (rejectedToken?: string) => {
    currentToken ??= await keychain
      .getSecret(INSTALL_SECRET_NAME)
      .catch(() => null);
    if (!currentToken || currentToken === rejectedToken) {
      const { data } = await http.post('/auth/install', {});
      currentToken = installResponseSchema.parse(data).installToken;
      await keychain.setSecret(INSTALL_SECRET_NAME, currentToken).catch(noop);
    }
    return currentToken;
  }, 1);

  return async (send, isUnauthorized = isUnauthorizedResponse) => {
    const token = await getToken();
    try {
      return await send(token);
    } catch (error) {
      if (!isUnauthorized(error)) {
        throw error;
      }
      return send(await getToken(token));
    }
  };
}
