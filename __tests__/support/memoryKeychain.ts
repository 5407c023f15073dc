import type { Keychain } from '../../src/device/DeviceServices';

export function createMemoryKeychain(): Keychain {
  const secrets = new Map<string, string>();
  return {
    getSecret: async name => secrets.get(name) ?? null,
    async setSecret(name, value) {
      secrets.set(name, value);
    },
    async deleteSecret(name) {
      secrets.delete(name);
    },
    deleteAllSecrets: async () => secrets.clear(),
  };
}
