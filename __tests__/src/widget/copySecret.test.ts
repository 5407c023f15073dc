import { nodeCrypto } from '../../../dev/nodeLibrary';
import {
  getOrCreateCopySecret,
  isValidCopySecret,
} from '../../../src/widget/copySecret';
import { createMemoryKeychain } from '../../support/memoryKeychain';

let keychain;

beforeEach(() => {
  keychain = createMemoryKeychain();
});

it('returns the same secret on each launch', async () => {
  const secret = await getOrCreateCopySecret(keychain, nodeCrypto);

  expect(await getOrCreateCopySecret(keychain, nodeCrypto)).toBe(secret);
});

it("accepts this installation's secret", async () => {
  const secret = await getOrCreateCopySecret(keychain, nodeCrypto);

  expect(await isValidCopySecret(keychain, secret)).toBe(true);
});

it("rejects another installation's secret", async () => {
  await getOrCreateCopySecret(keychain, nodeCrypto);
  const otherSecret = await getOrCreateCopySecret(
    createMemoryKeychain(),
    nodeCrypto,
  );

  expect(await isValidCopySecret(keychain, otherSecret)).toBe(false);
});

it.each([undefined, '', 'null'])(
  'rejects %p while no secret is stored',
  async candidate => {
    expect(await isValidCopySecret(keychain, candidate)).toBe(false);
  },
);

it('replaces an unreadable secret', async () => {
  jest
    .spyOn(keychain, 'getSecret')
    .mockRejectedValueOnce(new Error('E_INTERNAL_ERROR'));

  const secret = await getOrCreateCopySecret(keychain, nodeCrypto);

  expect(await isValidCopySecret(keychain, secret)).toBe(true);
});
