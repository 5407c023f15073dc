// Replaces Apple's and Google's sign-in sheets in the preview and in debug phone builds.
import axios from 'axios';
import type {
  PlatformCredential,
  PlatformSignIn,
} from '../src/device/DeviceServices';

/** Signs in as the identity stand-in's test user for the provider. */
export function createTestSignIn(identityUrl: string): PlatformSignIn {
  return {
    async requestCredential(provider, nonce) {
      const { data } = await axios.get<PlatformCredential>(
        `${identityUrl}/${provider}/credential`,
        { params: { nonce } },
      );
      return data;
    },
  };
}
