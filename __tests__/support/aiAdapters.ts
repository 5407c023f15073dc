import { anthropicSimulator } from '../../dev/ai/vendors/anthropic';
import {
  deepseekSimulator,
  selfHostedSimulator,
} from '../../dev/ai/vendors/chatCompletions';
import { googleSimulator } from '../../dev/ai/vendors/google';
import { openAiSimulator } from '../../dev/ai/vendors/openai';
import { createBuiltinModel } from '../../server/ai/builtinModel';

export const API_KEY = 'contract-key-0123456789';

export const SIMULATORS = {
  deepseek: deepseekSimulator,
  openai: openAiSimulator,
  anthropic: anthropicSimulator,
  google: googleSimulator,
  'openai-compatible': selfHostedSimulator,
};

export const ADAPTER_KINDS = Object.keys(SIMULATORS);

/** Sends one request through the adapter for `kind`, over Node's HTTP transport. */
export function callAdapter(kind, baseUrl, options = {}) {
  const { apiKey = API_KEY, model = 'model-1', ...input } = options;
  return createBuiltinModel({
    provider: kind,
    baseUrl,
    apiKey,
    model,
  }).provider.improve({
    instruction: 'System text',
    preset: '',
    body: 'Draft text',
    signal: new AbortController().signal,
    onTextDelta() {},
    ...input,
  });
}

/** Resolves to 'complete', or to the rejection's error code. */
export function getOutcome(promise) {
  return promise.then(
    () => 'complete',
    error => error.code,
  );
}
