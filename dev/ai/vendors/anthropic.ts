import { z } from 'zod';
import {
  encodeTypedEvent,
  getPageAfter,
  HIDDEN_REASONING,
  readBearerToken,
  type ErrorResponse,
  type VendorSimulator,
} from './VendorSimulator';

const TEXT_MODELS = [
  'claude-haiku-5-5',
  'claude-sonnet-5-6',
  'claude-opus-5-6',
  'claude-fable-5-2',
  'claude-stand-in-model',
];
const ALL_MODELS = [
  ...TEXT_MODELS.map(id => ({ id, lifecycle: 'active' })),
  { id: 'claude-sonnet-4-5', lifecycle: 'retired' },
];

const headersSchema = z
  .object({
    'anthropic-version': z.iso.date(),
    'anthropic-dangerous-direct-browser-access': z.literal('true').optional(),
    origin: z.string().optional(),
  })
  .refine(
    headers =>
      !headers.origin || headers['anthropic-dangerous-direct-browser-access'],
  );
const requestSchema = z.strictObject({
  model: z.string(),
  max_tokens: z.int().positive(),
  system: z.string(),
  messages: z.tuple([
    z.strictObject({ role: z.literal('user'), content: z.string().min(1) }),
  ]),
  stream: z.literal(true),
});

function createError(
  status: number,
  type: string,
  message: string,
): ErrorResponse {
  return [
    status,
    { type: 'error', error: { type, message }, request_id: 'req_1' },
  ];
}

export function encodeAnthropicEnding(stopReason: string): string {
  return [
    encodeTypedEvent('content_block_stop', { index: 1 }),
    encodeTypedEvent('message_delta', { delta: { stop_reason: stopReason } }),
    encodeTypedEvent('message_stop'),
  ].join('');
}

export const anthropicSimulator: VendorSimulator = {
  basePath: '/anthropic/v1',
  completionRoute: '/messages',
  textModels: TEXT_MODELS,
  readApiKey: readBearerToken,
  parseRequest({ headers, body }) {
    headersSchema.parse(headers);
    const { model, system, messages } = requestSchema.parse(body);
    return {
      model,
      systemInstruction: system,
      userMessage: messages[0].content,
    };
  },
  getErrorResponses: () => ({
    'invalid-request': createError(400, 'invalid_request_error', 'Invalid.'),
    'bad-key': createError(401, 'authentication_error', 'Invalid key.'),
    'no-credit': createError(
      400,
      'invalid_request_error',
      'Your credit balance is too low.',
    ),
    'unknown-model': createError(404, 'not_found_error', 'No such model.'),
    forbidden: createError(403, 'permission_error', 'Not permitted.'),
    busy: createError(429, 'rate_limit_error', 'Rate limited.'),
    overloaded: createError(529, 'overloaded_error', 'Overloaded.'),
    'too-long': createError(400, 'invalid_request_error', 'prompt is too long'),
    'server-error': createError(500, 'api_error', 'Failed.'),
  }),
  getModelPage: query => getPageAfter(ALL_MODELS, query.after_id),
  streamStart: [
    encodeTypedEvent('message_start', { message: { role: 'assistant' } }),
    encodeTypedEvent('content_block_start', {
      index: 0,
      content_block: { type: 'thinking', thinking: '' },
    }),
    encodeTypedEvent('content_block_delta', {
      index: 0,
      delta: { type: 'thinking_delta', thinking: HIDDEN_REASONING },
    }),
    encodeTypedEvent('content_block_stop', { index: 0 }),
    encodeTypedEvent('content_block_start', {
      index: 1,
      content_block: { type: 'text', text: '' },
    }),
  ].join(''),
  keepAlive: encodeTypedEvent('ping'),
  encodeText: text =>
    encodeTypedEvent('content_block_delta', {
      index: 1,
      delta: { type: 'text_delta', text },
    }),
  streamEndings: {
    complete: encodeAnthropicEnding('end_turn'),
    'cut-off': encodeAnthropicEnding('max_tokens'),
    refusal: encodeAnthropicEnding('refusal'),
    'stream-error': encodeTypedEvent('error', {
      error: { type: 'overloaded_error', message: 'Overloaded.' },
    }),
  },
};
