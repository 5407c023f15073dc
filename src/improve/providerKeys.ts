// API keys. A key is read from the keychain for each request, and is stored nowhere else.
import { noop } from 'es-toolkit';
import { fetchModelIds } from '../ai/fetchModelIds';
import { ImproveError } from '../ai/ImproveError';
import { PROVIDER_NAMES } from '../ai/providerMetadata';
import { VENDOR_APIS } from '../ai/vendors/vendorApis';
import { throwIfInvalid } from '../core/normalizeText';
import type { VendorKind } from '../core/records';
import { getUserMessage, UserFacingError } from '../core/UserFacingError';
import type { DeviceServices, Keychain } from '../device/DeviceServices';

type KeyServices = Pick<DeviceServices, 'config' | 'keychain' | 'network'>;

type KeySaveOutcome = 'verified' | 'unverified' | 'cancelled';

/** Prefixes are not checked, because vendors change them. A key only has to fit in a header. */
const KEY_PATTERN = /^[!-~]{1,1000}$/;

function getSecretName(kind: VendorKind): string {
  return `key.${kind}`;
}

function getKeyError(apiKey: string): string | null {
  if (apiKey === '') {
    return 'Enter a key.';
  }
  return KEY_PATTERN.test(apiKey)
    ? null
    : 'That doesn’t look like a key. Paste it without spaces or other text.';
}

/** Rejects with `missingKey` or `unreadableKey`. */
export async function readProviderKey(
  keychain: Keychain,
  kind: VendorKind,
): Promise<string> {
  // An unreadable entry is not deleted: the device may only be locked.
  const apiKey = await keychain.getSecret(getSecretName(kind)).catch(() => {
    throw new ImproveError('unreadableKey');
  });
  if (!apiKey) {
    throw new ImproveError('missingKey');
  }
  return apiKey;
}

export function deleteProviderKey(
  keychain: Keychain,
  kind: VendorKind,
): Promise<void> {
  return keychain.deleteSecret(getSecretName(kind));
}

/** Uses the stored key unless `apiKey` is given. Rejects only with an ImproveError. */
export async function listVendorModels(
  { config, keychain, network }: KeyServices,
  kind: VendorKind,
  apiKey?: string,
): Promise<string[]> {
  if (!network.isOnline()) {
    throw new ImproveError('offline');
  }
  return fetchModelIds({
    api: VENDOR_APIS[kind],
    baseUrl: config.vendorUrls[kind],
    apiKey: apiKey ?? (await readProviderKey(keychain, kind)),
  });
}

/**
 * Verifies the key by listing models, then stores it. A rejected key is never stored. A key that
 * could not be verified replaces a stored one only if `confirmReplacement` resolves to true.
 */
export async function saveProviderKey(
  services: KeyServices,
  kind: VendorKind,
  input: string,
  confirmReplacement: (failureMessage: string) => Promise<boolean>,
): Promise<KeySaveOutcome> {
  const { keychain } = services;
  const apiKey = input.trim();
  throwIfInvalid(getKeyError(apiKey));
  const previousKey = await readProviderKey(keychain, kind).catch(() => null);

  let outcome: KeySaveOutcome = 'verified';
  try {
    await listVendorModels(services, kind, apiKey);
  } catch (error) {
    if (error instanceof ImproveError && error.code === 'keyRejected') {
      throw new UserFacingError(
        `Key rejected by ${PROVIDER_NAMES[kind]}. ${previousKey ? 'Your saved key is unchanged.' : 'Check it and try again.'}`,
      );
    }
    if (previousKey && !(await confirmReplacement(getUserMessage(error)))) {
      return 'cancelled';
    }
    outcome = 'unverified';
  }

  try {
    await keychain.setSecret(getSecretName(kind), apiKey);
  } catch {
    // iOS deletes the previous entry before it writes the new one.
    if (previousKey) {
      await keychain.setSecret(getSecretName(kind), previousKey).catch(noop);
    }
    throw new UserFacingError(
      'The key couldn’t be saved to this device’s keychain. Please try again.',
    );
  }
  return outcome;
}
