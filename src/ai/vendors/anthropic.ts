// Anthropic's Messages API.
import { z } from 'zod';
import { HTTP_OK, type ReplyOutcome, type ReplyUpdate } from '../ReplyFormat';
import { classifyStopReason, createErrorClassifier } from './classification';
import {
  buildBearerHeaders,
  MAX_OUTPUT_TOKENS,
  type ModelPage,
  type VendorApi,
} from './VendorApi';

const API_VERSION = '2026-10-21';

const STOP_REASONS = new Map<string, ReplyOutcome>([
  ['end_turn', 'complete'],
  ['stop_sequence', 'complete'],
  ['max_tokens', 'truncated'],
  ['model_context_window_exceeded', 'truncated'],
  ['refusal', 'refused'],
]);

const classifyError = createErrorClassifier([
  [/authentication_error/, 'keyRejected'],
  // Exhausted credit has status 400, 402 or 429, depending on the kind of limit.
  [
    /billing_error|credit balance is too low|spend[_ ]limit|API usage limits/,
    'noCredit',
  ],
  [/permission_error|organization_on_hold/, 'forbidden'],
  [/prompt is too long/, 'contextExceeded'],
  [/rate_limit_error|overloaded_error/, 'busy'],
]);

const eventSchema = z.looseObject({ type: z.string() });
const contentDeltaSchema = z.object({
  type: z.string(),
  text: z.string().optional(),
});
const messageDeltaSchema = z.object({ stop_reason: z.string().nullish() });
const modelPageSchema = z.object({
  data: z.array(
    z.object({ id: z.string(), lifecycle: z.string().default('active') }),
  ),
  has_more: z.boolean().nullish(),
  last_id: z.string().nullish(),
});

function readEvent(data: string): ReplyUpdate {
  const event = eventSchema.parse(JSON.parse(data));
  switch (event.type) {
    case 'content_block_delta': {
      const delta = contentDeltaSchema.parse(event.delta);
      return delta.type === 'text_delta' ? { text: delta.text } : {};
    }
    case 'message_delta': {
      const delta = messageDeltaSchema.parse(event.delta);
      return { outcome: classifyStopReason(STOP_REASONS, delta.stop_reason) };
    }
    case 'message_stop':
      return { isFinal: true };
    case 'error':
      return { outcome: classifyError(HTTP_OK, event) };
    default:
      return {};
  }
}

function readModelPage(body: unknown): ModelPage {
  const page = modelPageSchema.parse(body);
  return {
    modelIds: page.data
      .filter(model => model.lifecycle === 'active')
      .map(model => model.id),
    nextPageQuery:
      page.has_more && page.last_id ? { after_id: page.last_id } : undefined,
  };
}

export const anthropicApi: VendorApi = {
  buildHeaders: apiKey => ({
    ...buildBearerHeaders(apiKey),
    'anthropic-version': API_VERSION,
    // Required of any client that sends an Origin header; ignored otherwise.
    'anthropic-dangerous-direct-browser-access': 'true',
  }),
  buildRequest: ({ model, systemInstruction, userMessage }) => ({
    path: '/messages',
    data: {
      model,
      max_tokens: MAX_OUTPUT_TOKENS,
      system: systemInstruction,
      messages: [{ role: 'user', content: userMessage }],
      stream: true,
    },
  }),
  createEventReader: () => readEvent,
  classifyError,
  readModelPage,
};
