import type { VendorKind } from '../../src/core/records';

/** The stand-in accepts any key that starts with `test-<vendor>-`. */
export const TEST_KEYS: Record<VendorKind, string> = {
  deepseek: 'test-deepseek-4f2a',
  openai: 'test-openai-7b3d',
  anthropic: 'test-anthropic-9c1e',
  google: 'test-google-5e8c',
};
