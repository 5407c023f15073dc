// A keychain stand-in: each secret is encrypted with its own non-extractable key, in IndexedDB.
import { clear, createStore, del, get, set } from 'idb-keyval';
import type { Keychain } from '../../src/device/DeviceServices';

interface EncryptedSecret {
  key: CryptoKey;
  iv: Uint8Array<ArrayBuffer>;
  ciphertext: ArrayBuffer;
}

const ALGORITHM = 'AES-GCM';
const secretStore = createStore('keychain', 'secrets');

export const browserKeychain: Keychain = {
  async getSecret(name) {
    const secret = await get<EncryptedSecret>(name, secretStore);
    if (!secret) {
      return null;
    }
    return new TextDecoder().decode(
      await crypto.subtle.decrypt(
        { name: ALGORITHM, iv: secret.iv },
        secret.key,
        secret.ciphertext,
      ),
    );
  },
  async setSecret(name, value) {
    const key = await crypto.subtle.generateKey(
      { name: ALGORITHM, length: 256 },
      false,
      ['encrypt', 'decrypt'],
    );
    const iv = crypto.getRandomValues(new Uint8Array(12));
    const ciphertext = await crypto.subtle.encrypt(
      { name: ALGORITHM, iv },
      key,
      new TextEncoder().encode(value),
    );
    await set(name, { key, iv, ciphertext }, secretStore);
  },
  deleteSecret: name => del(name, secretStore),
  deleteAllSecrets: () => clear(secretStore),
};
