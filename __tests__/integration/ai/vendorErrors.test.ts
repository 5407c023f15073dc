import {
  ADAPTER_KINDS,
  callAdapter,
  getOutcome,
} from '../../support/aiAdapters';
import { startScriptedServer } from '../../support/scriptedServer';

/** Each row is the HTTP status, the body's `error` object and the expected code. */
const ERROR_CASES = {
  openai: [
    [401, { code: 'invalid_api_key' }, 'keyRejected'],
    [429, { type: 'insufficient_quota' }, 'noCredit'],
    [429, { code: 'credit_balance_exhausted' }, 'noCredit'],
    [429, { code: 'project_spend_limit_exceeded' }, 'noCredit'],
    [429, { code: 'organization_usage_limit_exceeded' }, 'noCredit'],
    [400, { code: 'model_not_found' }, 'unknownModel'],
    [404, { code: 'model_not_found' }, 'unknownModel'],
    [403, { code: null }, 'forbidden'],
    [429, { code: 'rate_limit_exceeded' }, 'busy'],
    [429, { code: 'slow_down' }, 'busy'],
    [503, { code: 'server_is_overloaded' }, 'busy'],
    [400, { code: 'context_length_exceeded' }, 'contextExceeded'],
    [400, { code: 'unsupported_parameter' }, 'providerFailure'],
  ],
  anthropic: [
    [401, { type: 'authentication_error' }, 'keyRejected'],
    [402, { type: 'billing_error' }, 'noCredit'],
    [400, { message: 'Your credit balance is too low' }, 'noCredit'],
    [400, { message: 'You have reached your API usage limits' }, 'noCredit'],
    [
      429,
      {
        type: 'rate_limit_error',
        details: { error_code: 'workspace_spend_limit_reached' },
      },
      'noCredit',
    ],
    [404, { type: 'not_found_error' }, 'unknownModel'],
    [403, { type: 'permission_error' }, 'forbidden'],
    [400, { details: { error_code: 'organization_on_hold' } }, 'forbidden'],
    [429, { type: 'rate_limit_error' }, 'busy'],
    [529, { type: 'overloaded_error' }, 'busy'],
    [400, { message: 'prompt is too long: 300000 tokens' }, 'contextExceeded'],
    [413, { type: 'request_too_large' }, 'contextExceeded'],
    [400, { type: 'invalid_request_error' }, 'providerFailure'],
  ],
  google: [
    [400, { details: [{ reason: 'API_KEY_INVALID' }] }, 'keyRejected'],
    [401, { status: 'UNAUTHENTICATED' }, 'keyRejected'],
    [402, { status: 'RESOURCE_EXHAUSTED' }, 'noCredit'],
    [404, { status: 'NOT_FOUND' }, 'unknownModel'],
    [403, { status: 'PERMISSION_DENIED' }, 'forbidden'],
    [400, { status: 'FAILED_PRECONDITION' }, 'forbidden'],
    [429, { message: 'Check your plan and billing details' }, 'busy'],
    [
      429,
      { details: [{ violations: [{ quotaId: 'RequestsPerDayPerModel' }] }] },
      'dailyLimit',
    ],
    [503, { status: 'UNAVAILABLE' }, 'busy'],
    [400, { message: 'The input token count is too high' }, 'contextExceeded'],
    [400, { status: 'INVALID_ARGUMENT' }, 'providerFailure'],
  ],
  deepseek: [
    [401, { message: 'Authentication failed' }, 'keyRejected'],
    [402, { message: 'Insufficient balance' }, 'noCredit'],
    [400, { message: 'The supported API model names are…' }, 'unknownModel'],
    [429, { message: 'Rate limit' }, 'busy'],
    [503, { message: 'Overloaded' }, 'busy'],
    [400, { message: 'The maximum context length is…' }, 'contextExceeded'],
  ],
  'openai-compatible': [
    [400, { code: 400, type: 'exceed_context_size_error' }, 'contextExceeded'],
    [200, { code: 402 }, 'noCredit'],
    [200, { code: 429 }, 'busy'],
  ],
};

let server;
beforeAll(async () => {
  server = await startScriptedServer();
});
afterAll(() => server.stop());

describe.each(ADAPTER_KINDS)('%s errors', kind => {
  test.each(ERROR_CASES[kind])('%d %j is %s', async (status, error, code) => {
    server.sendResponse(status, [JSON.stringify({ error }, null, 2)]);
    expect(await getOutcome(callAdapter(kind, server.url))).toBe(code);
  });

  test.each([
    [401, 'Key rejected — check Settings'],
    [429, 'Provider busy, try later'],
    [502, 'The provider couldn’t complete the request'],
  ])('%d without a JSON body displays "%s"', async (status, message) => {
    server.sendResponse(status, ['<html>Error</html>']);
    await expect(callAdapter(kind, server.url)).rejects.toMatchObject({
      message,
    });
  });
});
