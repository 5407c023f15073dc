import { clearKeychainOnFirstLaunch } from '../../../src/device/clearKeychainOnFirstLaunch';
import { createMemoryKeychain } from '../../support/memoryKeychain';

let keychain;
let preferences;
beforeEach(() => {
  const items = {};
  keychain = createMemoryKeychain();
  preferences = {
    getAllItems: async () => items,
    setItem: async (key, value) => (items[key] = value),
  };
});

async function readKeyAfterLaunch() {
  await keychain.setSecret('key.openai', 'secret');
  await clearKeychainOnFirstLaunch({ keychain, preferences });
  return keychain.getSecret('key.openai');
}

test('the first launch clears what an earlier install left', async () => {
  expect(await readKeyAfterLaunch()).toBeNull();
});

test('a later launch keeps the keys', async () => {
  await clearKeychainOnFirstLaunch({ keychain, preferences });
  expect(await readKeyAfterLaunch()).toBe('secret');
});

test.each(['getAllItems', 'setItem'])(
  'a failure of %s keeps the keys',
  async method => {
    preferences[method] = () => Promise.reject(new Error('I/O error'));
    expect(await readKeyAfterLaunch()).toBe('secret');
  },
);
