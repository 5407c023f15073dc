// The Chat Completions API, as llama.cpp, Ollama and vLLM serve it.
import { z } from 'zod';
import { HTTP_OK, type ReplyOutcome, type ReplyUpdate } from '../ReplyFormat';
import { classifyStopReason } from './classification';
import { classifyOpenAiError } from './openAiErrors';
import { buildBearerHeaders, type CompletionApi } from './VendorApi';

const FINISH_REASONS = new Map<string, ReplyOutcome>([
  ['stop', 'complete'],
  ['length', 'truncated'],
  ['content_filter', 'refused'],
  ['insufficient_system_resource', 'busy'],
]);

const chunkSchema = z.object({
  error: z.unknown().optional(),
  choices: z
    .array(
      z.object({
        delta: z
          .object({
            content: z.string().nullish(),
            refusal: z.string().nullish(),
          })
          .nullish(),
        finish_reason: z.string().nullish(),
      }),
    )
    .nullish(),
});

function readEvent(data: string): ReplyUpdate {
  if (data === '[DONE]') {
    return { isFinal: true };
  }
  const chunk = chunkSchema.parse(JSON.parse(data));
  if (chunk.error) {
    return { outcome: classifyOpenAiError(HTTP_OK, { error: chunk.error }) };
  }
  const choice = chunk.choices?.[0];
  if (choice?.delta?.refusal) {
    return { outcome: 'refused' };
  }
  return {
    text: choice?.delta?.content ?? '',
    outcome: classifyStopReason(FINISH_REASONS, choice?.finish_reason),
  };
}

export const openAiCompatibleApi: CompletionApi = {
  buildHeaders: buildBearerHeaders,
  // No max_tokens: vLLM rejects a cap that does not fit in the context beside the input.
  buildRequest: ({ model, systemInstruction, userMessage }) => ({
    path: '/chat/completions',
    data: {
      model,
      messages: [
        { role: 'system', content: systemInstruction },
        { role: 'user', content: userMessage },
      ],
      stream: true,
    },
  }),
  createEventReader: () => readEvent,
  classifyError: classifyOpenAiError,
};
