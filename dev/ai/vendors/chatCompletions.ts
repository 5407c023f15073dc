// DeepSeek and a self-hosted server, which both speak Chat Completions.
import { z } from 'zod';
import { createOpenAiError } from './openai';
import {
  encodeEvent,
  HIDDEN_REASONING,
  readBearerToken,
  type VendorSimulator,
} from './VendorSimulator';

export const STAND_IN_MODEL_NAME = 'Stand-in model';

const DEEPSEEK_MODELS = [
  'deepseek-flash',
  'deepseek-v4-pro',
  'deepseek-stand-in-model',
];

const requestSchema = z.strictObject({
  model: z.string(),
  messages: z.tuple([
    z.strictObject({ role: z.literal('system'), content: z.string() }),
    z.strictObject({ role: z.literal('user'), content: z.string() }),
  ]),
  stream: z.literal(true),
  max_tokens: z.int().optional(),
  thinking: z.object({ type: z.enum(['enabled', 'disabled']) }).optional(),
});

function encodeDelta(delta: object): string {
  return encodeEvent({ choices: [{ index: 0, delta, finish_reason: null }] });
}

export function encodeChatEnding(finishReason: string): string {
  return [
    encodeEvent({ choices: [{ delta: {}, finish_reason: finishReason }] }),
    encodeEvent({ choices: [], usage: { total_tokens: 1 } }),
    'data: [DONE]\n\n',
  ].join('');
}

export const deepseekSimulator: VendorSimulator = {
  basePath: '/deepseek',
  completionRoute: '/chat/completions',
  textModels: DEEPSEEK_MODELS,
  readApiKey: readBearerToken,
  parseRequest({ body }) {
    const { model, messages } = requestSchema.parse(body);
    return {
      model,
      systemInstruction: messages[0].content,
      userMessage: messages[1].content,
    };
  },
  getErrorResponses: apiKey => ({
    'invalid-request': createOpenAiError(400, null, 'Invalid request.'),
    'bad-key': createOpenAiError(401, null, `Bad key: ***${apiKey.slice(-4)}`),
    'no-credit': createOpenAiError(402, null, 'No balance.'),
    'unknown-model': createOpenAiError(
      400,
      null,
      `The supported API model names are ${DEEPSEEK_MODELS.join(', ')}.`,
    ),
    forbidden: createOpenAiError(403, null, 'Forbidden.'),
    busy: createOpenAiError(429, null, 'Rate limited.'),
    overloaded: createOpenAiError(503, null, 'Overloaded.'),
    'too-long': createOpenAiError(400, null, 'Over maximum context length.'),
    'server-error': createOpenAiError(500, null, 'Failed.'),
  }),
  getModelPage: () => ({ data: DEEPSEEK_MODELS.map(id => ({ id })) }),
  streamStart: encodeDelta({
    role: 'assistant',
    content: null,
    reasoning_content: HIDDEN_REASONING,
  }),
  keepAlive: ': keep-alive\n\n',
  encodeText: content => encodeDelta({ content }),
  streamEndings: {
    complete: encodeChatEnding('stop'),
    'cut-off': encodeChatEnding('length'),
    refusal: encodeChatEnding('content_filter'),
    'stream-error': encodeEvent({ error: { code: 503, message: 'Busy.' } }),
  },
};

export const selfHostedSimulator: VendorSimulator = {
  ...deepseekSimulator,
  basePath: '/self-hosted/v1',
  textModels: [STAND_IN_MODEL_NAME],
  getModelPage: () => ({ data: [{ id: STAND_IN_MODEL_NAME }] }),
};
