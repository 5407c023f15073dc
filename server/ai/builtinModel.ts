import type { BuiltinInfo } from '../../src/ai/builtinContract';
import type { ImproveProvider } from '../../src/ai/ImproveProvider';
import { createVendorProvider } from '../../src/ai/vendorProvider';
import { openAiCompatibleApi } from '../../src/ai/vendors/openAiCompatible';
import { VENDOR_APIS } from '../../src/ai/vendors/vendorApis';
import { nodeTransport } from './nodeTransport';

const COMPLETION_APIS = {
  ...VENDOR_APIS,
  'openai-compatible': openAiCompatibleApi,
};

export interface ModelSettings extends BuiltinInfo {
  provider: keyof typeof COMPLETION_APIS;
  baseUrl: string;
  /** Empty for a self-hosted server that needs no key. */
  apiKey: string;
}

export interface BuiltinModel {
  info: BuiltinInfo;
  provider: ImproveProvider;
}

export function createBuiltinModel({
  provider,
  baseUrl,
  apiKey,
  model,
  vendorName,
}: ModelSettings): BuiltinModel {
  return {
    info: { vendorName, model },
    provider: createVendorProvider({
      api: COMPLETION_APIS[provider],
      baseUrl,
      apiKey,
      model,
      transport: nodeTransport,
    }),
  };
}
