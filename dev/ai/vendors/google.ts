import { z } from 'zod';
import {
  encodeEvent,
  HIDDEN_REASONING,
  type ErrorResponse,
  type VendorSimulator,
} from './VendorSimulator';

const TEXT_MODELS = [
  'gemini-3.5-flash-lite',
  'gemini-3.8-flash',
  'gemini-4-hydrogen',
  'gemini-flash-lite-latest',
  'gemini-stand-in-model',
];
const ALL_MODELS = [
  ...[...TEXT_MODELS, 'gemini-3-flash-image', 'gemma-4'].map(id => ({
    name: `models/${id}`,
    supportedGenerationMethods: ['generateContent'],
  })),
  {
    name: 'models/gemini-embedding-2',
    supportedGenerationMethods: ['embedContent'],
  },
];
const FIRST_PAGE_SIZE = 3;

const partsSchema = z.tuple([z.strictObject({ text: z.string() })]);
const requestSchema = z.object({
  params: z.object({
    modelAndMethod: z.string().endsWith(':streamGenerateContent'),
  }),
  query: z.strictObject({ alt: z.literal('sse') }),
  body: z.strictObject({
    systemInstruction: z.strictObject({ parts: partsSchema }),
    contents: z.tuple([
      z.strictObject({ role: z.literal('user'), parts: partsSchema }),
    ]),
    store: z.boolean().optional(),
  }),
});

function createError(
  code: number,
  status: string,
  message: string,
  reason?: string,
): ErrorResponse {
  const details = reason && [
    { '@type': 'type.googleapis.com/google.rpc.ErrorInfo', reason },
  ];
  return [code, { error: { code, message, status, details } }];
}

/** Gemini ends its lines with CRLF. */
function encodeCandidate(candidate: object): string {
  return encodeEvent({ candidates: [candidate] }).replaceAll('\n', '\r\n');
}

export function encodeGoogleEnding(finishReason: string): string {
  return encodeCandidate({ finishReason });
}

const OVERLOADED_ERROR = createError(503, 'UNAVAILABLE', 'Overloaded.');

export const googleSimulator: VendorSimulator = {
  basePath: '/google/v1beta',
  completionRoute: '/models/:modelAndMethod',
  textModels: TEXT_MODELS,
  readApiKey: headers => headers['x-goog-api-key']?.toString(),
  parseRequest(request) {
    const { params, body } = requestSchema.parse(request);
    return {
      model: params.modelAndMethod.replace(/:\w+$/, ''),
      systemInstruction: body.systemInstruction.parts[0].text,
      userMessage: body.contents[0].parts[0].text,
    };
  },
  getErrorResponses: apiKey => ({
    'invalid-request': createError(400, 'INVALID_ARGUMENT', 'Invalid request.'),
    'bad-key': createError(
      400,
      'INVALID_ARGUMENT',
      'API key not valid.',
      'API_KEY_INVALID',
    ),
    'no-credit': createError(402, 'RESOURCE_EXHAUSTED', 'No credit.'),
    'unknown-model': createError(404, 'NOT_FOUND', 'No such model.'),
    // Like the real response, this one contains the whole key.
    forbidden: createError(
      403,
      'PERMISSION_DENIED',
      `Consumer 'api_key:${apiKey}' has been suspended.`,
      'CONSUMER_SUSPENDED',
    ),
    busy: createError(429, 'RESOURCE_EXHAUSTED', 'Check your billing details.'),
    overloaded: OVERLOADED_ERROR,
    'too-long': createError(
      400,
      'INVALID_ARGUMENT',
      'The input token count is too high.',
    ),
    'server-error': createError(500, 'INTERNAL', 'Failed.'),
  }),
  getModelPage: ({ pageToken }) =>
    pageToken
      ? { models: ALL_MODELS.slice(FIRST_PAGE_SIZE) }
      : { models: ALL_MODELS.slice(0, FIRST_PAGE_SIZE), nextPageToken: 'next' },
  streamStart: encodeCandidate({
    content: { parts: [{ text: HIDDEN_REASONING, thought: true }] },
  }),
  keepAlive: '\r\n',
  encodeText: text =>
    encodeCandidate({ content: { role: 'model', parts: [{ text }] } }),
  streamEndings: {
    complete: encodeGoogleEnding('STOP'),
    'cut-off': encodeGoogleEnding('MAX_TOKENS'),
    refusal: encodeGoogleEnding('SAFETY'),
    // Plain JSON, without a `data:` prefix.
    'stream-error': JSON.stringify(OVERLOADED_ERROR[1], null, 2),
  },
};
