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
  'gpt-6-luna',
  'gpt-6.1-terra',
  'gpt-6.2-sol',
  'gpt-6.3-astra',
  'gpt-stand-in-model',
];
const ALL_MODELS = [
  ...TEXT_MODELS.map(id => ({ id })),
  { id: 'gpt-4o', shutdown_date: '2027-01-14' },
  { id: 'gpt-realtime' },
  { id: 'gpt-image-2' },
  { id: 'text-embedding-3-small' },
];

const requestSchema = z.strictObject({
  model: z.string(),
  instructions: z.string(),
  input: z.string(),
  stream: z.literal(true),
  store: z.boolean().optional(),
  max_output_tokens: z.int().optional(),
});

export function createOpenAiError(
  status: number,
  code: string | null,
  message: string,
  type: string = 'invalid_request_error',
): ErrorResponse {
  return [status, { error: { message, type, param: null, code } }];
}

function encodeMessageStart(id: string, phase: string): string {
  return encodeTypedEvent('response.output_item.added', {
    item: { id, type: 'message', role: 'assistant', phase },
  });
}

function encodeMessageText(id: string, delta: string): string {
  return encodeTypedEvent('response.output_text.delta', { item_id: id, delta });
}

const COMPLETED_EVENT = encodeTypedEvent('response.completed', {
  response: { status: 'completed' },
});

export const openAiSimulator: VendorSimulator = {
  basePath: '/openai/v1',
  completionRoute: '/responses',
  textModels: TEXT_MODELS,
  readApiKey: readBearerToken,
  parseRequest({ body }) {
    const { model, instructions, input } = requestSchema.parse(body);
    return { model, systemInstruction: instructions, userMessage: input };
  },
  getErrorResponses: apiKey => ({
    'invalid-request': createOpenAiError(400, null, 'Invalid request.'),
    'bad-key': createOpenAiError(
      401,
      'invalid_api_key',
      `Incorrect API key: ${apiKey.slice(0, 8)}***${apiKey.slice(-4)}`,
    ),
    'no-credit': createOpenAiError(
      429,
      'credit_balance_exhausted',
      'No credit.',
      'insufficient_quota',
    ),
    'unknown-model': createOpenAiError(400, 'model_not_found', 'No model.'),
    forbidden: createOpenAiError(403, null, 'Unsupported region.'),
    busy: createOpenAiError(429, 'rate_limit_exceeded', 'Rate limited.'),
    overloaded: createOpenAiError(503, 'server_is_overloaded', 'Overloaded.'),
    'too-long': createOpenAiError(400, 'context_length_exceeded', 'Too long.'),
    'server-error': createOpenAiError(500, null, 'Failed.', 'server_error'),
  }),
  getModelPage: query => getPageAfter(ALL_MODELS, query.after),
  streamStart: [
    encodeTypedEvent('response.created', {
      response: { status: 'in_progress' },
    }),
    encodeTypedEvent('response.reasoning_summary_text.delta', {
      delta: HIDDEN_REASONING,
    }),
    encodeMessageStart('msg_1', 'commentary'),
    encodeMessageText('msg_1', HIDDEN_REASONING),
    encodeMessageStart('msg_2', 'final_answer'),
  ].join(''),
  keepAlive: encodeTypedEvent('keepalive'),
  encodeText: text => encodeMessageText('msg_2', text),
  streamEndings: {
    complete: COMPLETED_EVENT,
    'cut-off': encodeTypedEvent('response.incomplete', {
      response: {
        status: 'incomplete',
        incomplete_details: { reason: 'max_output_tokens' },
      },
    }),
    refusal:
      encodeTypedEvent('response.refusal.delta', { delta: 'I can’t help.' }) +
      COMPLETED_EVENT,
    'stream-error': encodeTypedEvent('error', {
      code: 'server_is_overloaded',
      message: 'Overloaded.',
    }),
  },
};
