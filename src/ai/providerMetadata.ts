import type { ProviderKind, VendorKind } from '../core/records';

export const PROVIDER_NAMES: Record<ProviderKind, string> = {
  builtin: 'Built-in',
  deepseek: 'DeepSeek',
  openai: 'OpenAI',
  anthropic: 'Anthropic',
  google: 'Google',
};

export const VENDOR_URLS: Record<VendorKind, string> = {
  deepseek: 'https://api.deepseek.com',
  openai: 'https://api.openai.com/v1',
  anthropic: 'https://api.anthropic.com/v1',
  google: 'https://generativelanguage.googleapis.com/v1beta',
};

/** Each vendor's inexpensive current model, used until the user chooses another. */
export const DEFAULT_MODELS: Record<VendorKind, string> = {
  deepseek: 'deepseek-flash',
  openai: 'gpt-6-luna',
  anthropic: 'claude-haiku-5-5',
  google: 'gemini-3.5-flash-lite',
};
