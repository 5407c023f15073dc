// OpenAI's Responses API.
import { z } from 'zod';
import { HTTP_OK, type EventReader, type ReplyOutcome } from '../ReplyFormat';
import { classifyOpenAiError } from './openAiErrors';
import {
  buildBearerHeaders,
  type ModelPage,
  type VendorApi,
} from './VendorApi';

/** The model list has no capability field. */
const NON_TEXT_MODEL_PATTERN =
  /audio|realtime|live|image|tts|transcribe|search/;

const eventSchema = z.looseObject({ type: z.string().optional() });
const itemAddedSchema = z.object({
  item: z.object({ id: z.string().optional(), phase: z.string().nullish() }),
});
const textDeltaSchema = z.object({
  item_id: z.string().optional(),
  delta: z.string(),
});
const finalEventSchema = z.object({
  response: z.object({
    status: z.string(),
    incomplete_details: z.object({ reason: z.string().nullish() }).nullish(),
    error: z.unknown().optional(),
  }),
});
const modelPageSchema = z.object({
  data: z.array(
    z.object({ id: z.string(), shutdown_date: z.unknown().optional() }),
  ),
  has_more: z.boolean().nullish(),
  last_id: z.string().nullish(),
});

function readOutcome(event: unknown): ReplyOutcome {
  const { response } = finalEventSchema.parse(event);
  switch (response.status) {
    case 'completed':
      return 'complete';
    case 'incomplete':
      return response.incomplete_details?.reason === 'content_filter'
        ? 'refused'
        : 'truncated';
    default:
      return classifyOpenAiError(HTTP_OK, { error: response.error });
  }
}

function createEventReader(): EventReader {
  // Commentary messages describe the model's progress, and use the same delta events as the reply.
  const commentaryItemIds = new Set<string | undefined>();

  return data => {
    const event = eventSchema.parse(JSON.parse(data));
    if (event.type === 'error' || event.error) {
      return { outcome: classifyOpenAiError(HTTP_OK, event) };
    }
    switch (event.type) {
      case 'response.output_item.added': {
        const { item } = itemAddedSchema.parse(event);
        if (item.phase === 'commentary') {
          commentaryItemIds.add(item.id);
        }
        return {};
      }
      case 'response.output_text.delta': {
        const { item_id: itemId, delta } = textDeltaSchema.parse(event);
        return commentaryItemIds.has(itemId) ? {} : { text: delta };
      }
      case 'response.refusal.delta':
      case 'response.refusal.done':
        return { outcome: 'refused' };
      case 'response.completed':
      case 'response.incomplete':
      case 'response.failed':
        return { outcome: readOutcome(event), isFinal: true };
      default:
        return {};
    }
  };
}

function readModelPage(body: unknown): ModelPage {
  const page = modelPageSchema.parse(body);
  return {
    modelIds: page.data
      .filter(model => !model.shutdown_date)
      .map(model => model.id)
      .filter(id => id.startsWith('gpt-') && !NON_TEXT_MODEL_PATTERN.test(id)),
    nextPageQuery:
      page.has_more && page.last_id ? { after: page.last_id } : undefined,
  };
}

export const openAiApi: VendorApi = {
  buildHeaders: buildBearerHeaders,
  buildRequest: ({ model, systemInstruction, userMessage }) => ({
    path: '/responses',
    data: {
      model,
      instructions: systemInstruction,
      input: userMessage,
      store: false,
      stream: true,
    },
  }),
  createEventReader,
  classifyError: classifyOpenAiError,
  readModelPage,
};
