import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { Keychain } from '../DeviceServices';

/** Each secret is the password of its own service. Android rejects an empty user name. */
const USER_NAME = 'secret';

export const nativeKeychain: Keychain = {
  async getSecret(name) {
    const credentials = await getGenericPassword({ service: name });
    return credentials ? credentials.password : null;
  },
  async setSecret(name, value) {
    await setGenericPassword(USER_NAME, value, {
      service: name,
      // A token refresh can complete after the screen has locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async deleteSecret(name) {
    await resetGenericPassword({ service: name });
  },
  async deleteAllSecrets() {
    for (const service of await getAllGenericPasswordServices()) {
      await resetGenericPassword({ service });
    }
  },
};
