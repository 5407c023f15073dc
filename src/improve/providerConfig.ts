import { z } from 'zod';
import type { ImproveError } from '../ai/ImproveError';
import { DEFAULT_MODELS, PROVIDER_NAMES } from '../ai/providerMetadata';
import {
  VENDOR_KINDS,
  type ProviderKind,
  type VendorKind,
} from '../core/records';
import type { Keychain } from '../device/DeviceServices';
import type { Preference, PreferenceStore } from '../device/preferenceStore';
import { readProviderKey } from './providerKeys';

export interface ProviderConfig {
  kind: ProviderKind;
  name: string;
  /** Empty for Built-in, whose model the server chooses. */
  model: string;
  /** Derived from the keychain, which the system can empty. Always true for Built-in. */
  hasKey: boolean;
  /** The stored key's last characters. */
  keySuffix?: string;
  isKeyUnreadable?: boolean;
}

const KEY_SUFFIX_LENGTH = 4;
const MODEL_ID_PATTERN = /^\w[\w.:/@-]{0,199}$/;

const BUILTIN_CONFIG: ProviderConfig = {
  kind: 'builtin',
  name: PROVIDER_NAMES.builtin,
  model: '',
  hasKey: true,
};

export function isValidModelId(modelId: string): boolean {
  return MODEL_ID_PATTERN.test(modelId);
}

/** Unset until the user chooses a model, so an app update can move the default. */
export function getModelPreference(kind: VendorKind): Preference<string> {
  return {
    key: `ai.model.${kind}`,
    schema: z.string().refine(isValidModelId).catch(DEFAULT_MODELS[kind]),
  };
}

async function loadVendorConfig(
  keychain: Keychain,
  preferences: PreferenceStore,
  kind: VendorKind,
): Promise<ProviderConfig> {
  const keyState = await readProviderKey(keychain, kind).then(
    apiKey => ({ hasKey: true, keySuffix: apiKey.slice(-KEY_SUFFIX_LENGTH) }),
    (error: ImproveError) => ({
      hasKey: false,
      isKeyUnreadable: error.code === 'unreadableKey',
    }),
  );
  return {
    kind,
    name: PROVIDER_NAMES[kind],
    model: preferences.getValue(getModelPreference(kind)),
    ...keyState,
  };
}

/** Resolves to Built-in, followed by every vendor. Never rejects. */
export async function loadProviderConfigs(
  keychain: Keychain,
  preferences: PreferenceStore,
): Promise<ProviderConfig[]> {
  const vendorConfigs = await Promise.all(
    VENDOR_KINDS.map(kind => loadVendorConfig(keychain, preferences, kind)),
  );
  return [BUILTIN_CONFIG, ...vendorConfigs];
}
