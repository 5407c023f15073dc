import type { VendorKind } from '../../core/records';
import { anthropicApi } from './anthropic';
import { deepseekApi } from './deepseek';
import { googleApi } from './google';
import { openAiApi } from './openai';
import type { VendorApi } from './VendorApi';

export const VENDOR_APIS: Record<VendorKind, VendorApi> = {
  deepseek: deepseekApi,
  openai: openAiApi,
  anthropic: anthropicApi,
  google: googleApi,
};
