// Sign in with Apple and with Google, configured by app.json.
import {
  appleAuth,
  appleAuthAndroid,
} from '@invertase/react-native-apple-authentication';
import { compact } from 'es-toolkit';
import { Platform } from 'react-native';
import {
  GoogleOneTapSignIn,
  isCancelledResponse,
  isSuccessResponse,
} from 'react-native-nitro-google-signin';
import { apple, google } from '../../../app.json';
import type { IdentityProvider } from '../../core/records';
import type { PlatformCredential, PlatformSignIn } from '../DeviceServices';
import { nativeCrypto } from './crypto';

const IS_IOS = Platform.OS === 'ios';

/** The providers whose client ids app.json contains for this platform. */
export function getConfiguredIdentityProviders(): IdentityProvider[] {
  const hasApple = IS_IOS || (apple.servicesId && apple.redirectUri);
  const hasGoogle = google.webClientId && (!IS_IOS || google.iosClientId);
  return compact([hasApple && 'apple', hasGoogle && 'google'] as const);
}

async function requestIosAppleCredential(
  nonce: string,
): Promise<PlatformCredential> {
  const { identityToken, authorizationCode } = await appleAuth.performRequest({
    requestedOperation: appleAuth.Operation.LOGIN,
    requestedScopes: [appleAuth.Scope.EMAIL],
    nonce,
  });
  if (!identityToken || !authorizationCode) {
    throw new Error('Apple returned no identityToken or authorizationCode.');
  }
  return { identityToken, authorizationCode };
}

async function requestAndroidAppleCredential(
  nonce: string,
): Promise<PlatformCredential> {
  appleAuthAndroid.configure({
    clientId: apple.servicesId,
    redirectUri: apple.redirectUri,
    responseType: appleAuthAndroid.ResponseType.ALL,
    scope: appleAuthAndroid.Scope.EMAIL,
    nonce,
  });
  const response = await appleAuthAndroid.signIn();
  if (!response.id_token) {
    throw new Error('Apple returned no id_token.');
  }
  return { identityToken: response.id_token, authorizationCode: response.code };
}

/** The library hashes `nonce` on both platforms. */
async function requestAppleCredential(
  nonce: string,
): Promise<PlatformCredential | null> {
  try {
    return await (IS_IOS
      ? requestIosAppleCredential(nonce)
      : requestAndroidAppleCredential(nonce));
  } catch (error) {
    const { code, message } = error as Error & { code?: string };
    const isCancelled = IS_IOS
      ? code === appleAuth.Error.CANCELED
      : message === appleAuthAndroid.Error.SIGNIN_CANCELLED;
    if (isCancelled) {
      return null;
    }
    throw error;
  }
}

async function requestGoogleCredential(
  nonce: string,
): Promise<PlatformCredential | null> {
  GoogleOneTapSignIn.configure({
    ...google,
    nonce: nativeCrypto.computeSha256(nonce),
  });
  await GoogleOneTapSignIn.checkPlayServices();
  const response = await GoogleOneTapSignIn.presentExplicitSignIn();
  if (isSuccessResponse(response)) {
    return { identityToken: response.data.idToken };
  }
  if (isCancelledResponse(response)) {
    return null;
  }
  throw new Error(`Google sign-in returned the type "${response.type}".`);
}

export const nativePlatformSignIn: PlatformSignIn = {
  requestCredential: (provider, nonce) =>
    provider === 'apple'
      ? requestAppleCredential(nonce)
      : requestGoogleCredential(nonce),
};
