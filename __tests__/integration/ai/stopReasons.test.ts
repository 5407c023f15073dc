import { encodeAnthropicEnding } from '../../../dev/ai/vendors/anthropic';
import { encodeChatEnding } from '../../../dev/ai/vendors/chatCompletions';
import { encodeGoogleEnding } from '../../../dev/ai/vendors/google';
import { encodeEvent } from '../../../dev/ai/vendors/VendorSimulator';
import { callAdapter, getOutcome, SIMULATORS } from '../../support/aiAdapters';
import { startScriptedServer } from '../../support/scriptedServer';

let server;
beforeAll(async () => {
  server = await startScriptedServer();
});
afterAll(() => server.stop());

function getOutcomeOfEnding(kind, ending) {
  server.sendResponse(200, [SIMULATORS[kind].encodeText('Text'), ending]);
  return getOutcome(callAdapter(kind, server.url));
}

function encodeIncompleteResponse(reason) {
  return encodeEvent({
    type: 'response.incomplete',
    response: { status: 'incomplete', incomplete_details: { reason } },
  });
}

const CHAT_REASONS = {
  complete: ['stop'],
  truncated: ['length'],
  refused: ['content_filter'],
  busy: ['insufficient_system_resource'],
  providerFailure: ['tool_calls', 'function_call', 'constructor'],
};

describe.each([
  ['deepseek', encodeChatEnding, CHAT_REASONS],
  ['openai-compatible', encodeChatEnding, CHAT_REASONS],
  [
    'openai',
    encodeIncompleteResponse,
    {
      truncated: [
        'max_output_tokens',
        'max_messages',
        'reasoning_deadline_exceeded',
        'steered',
        null,
      ],
      refused: ['content_filter'],
    },
  ],
  [
    'anthropic',
    encodeAnthropicEnding,
    {
      complete: ['end_turn', 'stop_sequence'],
      truncated: ['max_tokens', 'model_context_window_exceeded'],
      refused: ['refusal'],
      providerFailure: ['tool_use', 'pause_turn', 'schema_enforcement_failed'],
    },
  ],
  [
    'google',
    encodeGoogleEnding,
    {
      complete: ['STOP'],
      truncated: ['MAX_TOKENS', 'CONTINUATION'],
      refused: [
        'SAFETY',
        'RECITATION',
        'LANGUAGE',
        'BLOCKLIST',
        'PROHIBITED_CONTENT',
        'SPII',
        'ESCALATION',
        'PUP_LIMITED_DISABLED',
      ],
      providerFailure: [
        'OTHER',
        'FINISH_REASON_UNSPECIFIED',
        'MALFORMED_RESPONSE',
        'UNEXPECTED_TOOL_CALL',
        'TOO_MANY_TOOL_CALLS',
        'MISSING_THOUGHT_SIGNATURE',
        'NO_IMAGE',
        'IMAGE_OTHER',
      ],
    },
  ],
])('%s stop reasons', (kind, encodeEnding, reasonsByOutcome) => {
  const cases = Object.entries(reasonsByOutcome).flatMap(([outcome, reasons]) =>
    reasons.map(reason => [reason, outcome]),
  );
  test.each(cases)('%s is %s', async (reason, expectedOutcome) => {
    expect(await getOutcomeOfEnding(kind, encodeEnding(reason))).toBe(
      expectedOutcome,
    );
  });
});

test.each([
  ['openai', { type: 'response.refusal.delta', delta: 'No' }, 'refused'],
  [
    'openai',
    {
      type: 'response.failed',
      response: { status: 'failed', error: { code: 'server_error' } },
    },
    'providerFailure',
  ],
  [
    'openai',
    {
      type: 'response.failed',
      response: { status: 'failed', error: { code: 'rate_limit_exceeded' } },
    },
    'busy',
  ],
  [
    'openai',
    { type: 'response.failed', response: { status: 'cancelled' } },
    'providerFailure',
  ],
  [
    'openai',
    { type: 'error', error: { type: 'insufficient_quota' } },
    'noCredit',
  ],
  ['deepseek', { choices: [{ delta: { refusal: 'No' } }] }, 'refused'],
  ['openai-compatible', { error: { code: 402 } }, 'noCredit'],
  [
    'anthropic',
    { type: 'error', error: { type: 'api_error' } },
    'providerFailure',
  ],
  ['google', { promptFeedback: { blockReason: 'OTHER' } }, 'refused'],
  ['google', { error: { code: 429 } }, 'busy'],
])(
  '%s: the event %j is %s, even before a normal ending',
  async (kind, event, expectedOutcome) => {
    const ending = encodeEvent(event) + SIMULATORS[kind].streamEndings.complete;
    expect(await getOutcomeOfEnding(kind, ending)).toBe(expectedOutcome);
  },
);

test.each([
  ['deepseek', '[DONE]'],
  ['deepseek', '{"choices":[{"finish_reason":"stop"}]}'],
  ['anthropic', '{"type":"message_stop"}'],
  ['anthropic', '{"type":"message_delta","delta":{"stop_reason":"end_turn"}}'],
])('%s: %s alone does not complete a reply', async (kind, data) => {
  expect(await getOutcomeOfEnding(kind, `data: ${data}\n\n`)).toBe(
    'interrupted',
  );
});
