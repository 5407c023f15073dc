import { startAiStandIn } from '../../../dev/ai/startAiStandIn';
import { TEST_KEYS } from '../../../dev/ai/testKeys';
import { VENDOR_KINDS } from '../../../src/core/records';
import { loadPreferenceStore } from '../../../src/device/preferenceStore';
import { loadProviderConfigs } from '../../../src/improve/providerConfig';
import {
  listVendorModels,
  saveProviderKey,
} from '../../../src/improve/providerKeys';
import { SIMULATORS } from '../../support/aiAdapters';
import { createMemoryKeychain } from '../../support/memoryKeychain';
import { startScriptedServer } from '../../support/scriptedServer';

let standIn;
let services;
let keychain;
let confirmReplacement;
beforeAll(async () => {
  standIn = await startAiStandIn();
});
afterAll(() => standIn.stop());
beforeEach(() => {
  keychain = createMemoryKeychain();
  confirmReplacement = jest.fn(async () => true);
  services = {
    config: { vendorUrls: { ...standIn.vendorUrls } },
    keychain,
    network: { isOnline: () => true },
  };
});

function saveKey(kind, input) {
  return saveProviderKey(services, kind, input, confirmReplacement);
}

describe.each(VENDOR_KINDS)('%s', kind => {
  test('a verified key is stored trimmed, under key.<kind>', async () => {
    expect(await saveKey(kind, ` ${TEST_KEYS[kind]}\n`)).toBe('verified');
    expect(await keychain.getSecret(`key.${kind}`)).toBe(TEST_KEYS[kind]);
  });

  test('a rejected key does not replace a stored one', async () => {
    await saveKey(kind, TEST_KEYS[kind]);
    await expect(saveKey(kind, 'wrong-key')).rejects.toThrow('Key rejected');
    expect(await keychain.getSecret(`key.${kind}`)).toBe(TEST_KEYS[kind]);
  });

  test('the model list has the current text models of every page', async () => {
    expect(await listVendorModels(services, kind, TEST_KEYS[kind])).toEqual(
      SIMULATORS[kind].textModels.toSorted(),
    );
  });
});

test.each([
  '',
  '  ',
  'Bearer test-openai-1',
  'test-openai-1\nX: y',
  'test-openai-密钥',
])('the input %j is not stored', async input => {
  await expect(saveKey('openai', input)).rejects.toThrow(/a key\./);
  expect(await keychain.getSecret('key.openai')).toBeNull();
});

test('a first key is stored offline without a question', async () => {
  services.network.isOnline = () => false;
  expect(await saveKey('openai', 'any-key')).toBe('unverified');
  expect(confirmReplacement).not.toHaveBeenCalled();
});

test.each([
  [403, '{"error":{"message":"Missing scope"}}'],
  [500, ''],
  [200, '<html>Sign in to Wi-Fi</html>'],
])(
  'the response %d %s neither rejects nor verifies a key',
  async (status, body) => {
    const vendor = await startScriptedServer();
    services.config.vendorUrls.openai = vendor.url;
    vendor.sendResponse(status, [body]);
    expect(await saveKey('openai', 'any-key').finally(vendor.stop)).toBe(
      'unverified',
    );
  },
);

test.each([
  [true, 'test-openai-busy'],
  [false, TEST_KEYS.openai],
])(
  'answering %s to an unverified replacement leaves %s',
  async (answer, expectedKey) => {
    await saveKey('openai', TEST_KEYS.openai);
    confirmReplacement.mockResolvedValue(answer);

    await saveKey('openai', 'test-openai-busy');

    expect(confirmReplacement).toHaveBeenCalledWith('Provider busy, try later');
    expect(await keychain.getSecret('key.openai')).toBe(expectedKey);
  },
);

test('a failed write that deleted the stored key restores it', async () => {
  await saveKey('openai', TEST_KEYS.openai);
  jest.spyOn(keychain, 'setSecret').mockImplementationOnce(async name => {
    await keychain.deleteSecret(name);
    throw new Error('Write failed');
  });

  await expect(saveKey('openai', 'test-openai-new')).rejects.toThrow(
    'couldn’t be saved',
  );
  expect(await keychain.getSecret('key.openai')).toBe(TEST_KEYS.openai);
});

test('the provider configs follow the keychain', async () => {
  keychain.getSecret = async name => {
    if (name === 'key.google') {
      throw new Error('E_INTERNAL_ERROR');
    }
    return name === 'key.deepseek' ? TEST_KEYS.deepseek : null;
  };
  const preferences = await loadPreferenceStore({
    getAllItems: async () => ({ 'ai.model.openai': '"gpt-custom"' }),
  });

  expect(await loadProviderConfigs(keychain, preferences)).toMatchObject([
    { kind: 'builtin', hasKey: true },
    { kind: 'deepseek', hasKey: true, keySuffix: '4f2a' },
    { kind: 'openai', hasKey: false, model: 'gpt-custom' },
    { kind: 'anthropic', hasKey: false, model: 'claude-haiku-5-5' },
    { kind: 'google', hasKey: false, isKeyUnreadable: true },
  ]);
});
