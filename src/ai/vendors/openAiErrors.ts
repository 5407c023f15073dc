import { createErrorClassifier } from './classification';

/** For OpenAI's error body, which DeepSeek and self-hosted servers also use. */
export const classifyOpenAiError = createErrorClassifier([
  [/invalid_api_key/, 'keyRejected'],
  // OpenAI reports exhausted credit with status 429.
  [
    /insufficient_quota|credit_balance_exhausted|_(spend|usage)_limit_exceeded/,
    'noCredit',
  ],
  [/model_not_found|supported API model names/, 'unknownModel'],
  [
    /context_length_exceeded|exceed_context_size_error|maximum context length/,
    'contextExceeded',
  ],
  [/rate_limit_exceeded|slow_down|server_is_overloaded/, 'busy'],
]);
