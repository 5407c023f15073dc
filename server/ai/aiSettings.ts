// The environment variables that configure the Built-in model.
import { z } from 'zod';
import {
  DEFAULT_MODELS,
  PROVIDER_NAMES,
  VENDOR_URLS,
} from '../../src/ai/providerMetadata';
import { VENDOR_KINDS } from '../../src/core/records';
import type { ModelSettings } from './builtinModel';
import { DEFAULT_AI_QUOTAS, type AiQuotas } from './quotas';

interface AiSettings {
  model: ModelSettings;
  quotas: AiQuotas;
}

const textSchema = z.string().trim().min(1);
const limitSchema = z.coerce.number().int().positive();
const baseUrlSchema = z
  .url({ protocol: /^https?$/ })
  .transform(url => url.replace(/\/+$/, ''));

const commonSchema = z.object({
  AI_RECIPIENT_NAME: textSchema.optional(),
  AI_DAILY_LIMIT_PER_INSTALL: limitSchema.default(DEFAULT_AI_QUOTAS.perInstall),
  AI_DAILY_LIMIT_PER_ADDRESS: limitSchema.default(DEFAULT_AI_QUOTAS.perAddress),
  AI_DAILY_LIMIT_TOTAL: limitSchema.default(DEFAULT_AI_QUOTAS.total),
});

const environmentSchema = z.discriminatedUnion('AI_PROVIDER', [
  commonSchema.extend({
    AI_PROVIDER: z.enum(VENDOR_KINDS),
    AI_API_KEY: textSchema,
    AI_BASE_URL: baseUrlSchema.optional(),
    AI_MODEL: textSchema.optional(),
  }),
  commonSchema.extend({
    AI_PROVIDER: z.literal('openai-compatible'),
    AI_API_KEY: textSchema.default(''),
    AI_BASE_URL: baseUrlSchema,
    AI_MODEL: textSchema,
  }),
]);

function getModelSettings(
  environment: z.infer<typeof environmentSchema>,
): ModelSettings {
  if (environment.AI_PROVIDER === 'openai-compatible') {
    return {
      provider: environment.AI_PROVIDER,
      apiKey: environment.AI_API_KEY,
      baseUrl: environment.AI_BASE_URL,
      model: environment.AI_MODEL,
      vendorName: environment.AI_RECIPIENT_NAME ?? null,
    };
  }
  const provider = environment.AI_PROVIDER;
  return {
    provider,
    apiKey: environment.AI_API_KEY,
    baseUrl: environment.AI_BASE_URL ?? VENDOR_URLS[provider],
    model: environment.AI_MODEL ?? DEFAULT_MODELS[provider],
    vendorName: environment.AI_RECIPIENT_NAME ?? PROVIDER_NAMES[provider],
  };
}

export const aiSettingsSchema = environmentSchema.transform(
  (environment): AiSettings => ({
    model: getModelSettings(environment),
    quotas: {
      perInstall: environment.AI_DAILY_LIMIT_PER_INSTALL,
      perAddress: environment.AI_DAILY_LIMIT_PER_ADDRESS,
      total: environment.AI_DAILY_LIMIT_TOTAL,
    },
  }),
);
