// Google's Gemini API (generateContent).
import { z } from 'zod';
import { HTTP_OK, type ReplyOutcome, type ReplyUpdate } from '../ReplyFormat';
import { classifyStopReason, createErrorClassifier } from './classification';
import type { ModelPage, VendorApi } from './VendorApi';

const FINISH_REASONS = new Map<string, ReplyOutcome>([
  ['STOP', 'complete'],
  ['MAX_TOKENS', 'truncated'],
  ['CONTINUATION', 'truncated'],
  ['SAFETY', 'refused'],
  ['RECITATION', 'refused'],
  ['LANGUAGE', 'refused'],
  ['BLOCKLIST', 'refused'],
  ['PROHIBITED_CONTENT', 'refused'],
  ['SPII', 'refused'],
  ['ESCALATION', 'refused'],
  ['PUP_LIMITED_DISABLED', 'refused'],
]);

const NON_TEXT_MODEL_PATTERN = /image|banana|tts|transcribe|omni|robotics/;

const classifyError = createErrorClassifier([
  // A bad key has status 400.
  [/API_KEY_INVALID/, 'keyRejected'],
  [/FAILED_PRECONDITION/, 'forbidden'],
  [/input token count/, 'contextExceeded'],
  [/"quotaId":"[^"]*PerDay/, 'dailyLimit'],
]);

const partSchema = z.object({
  text: z.string().default(''),
  thought: z.boolean().optional(),
});
const chunkSchema = z.object({
  error: z.unknown().optional(),
  promptFeedback: z.object({ blockReason: z.string().optional() }).optional(),
  candidates: z
    .array(
      z.object({
        content: z
          .object({ parts: z.array(partSchema).default([]) })
          .optional(),
        finishReason: z.string().optional(),
      }),
    )
    .default([]),
});
const modelPageSchema = z.object({
  models: z.array(
    z.object({
      name: z.string(),
      supportedGenerationMethods: z.array(z.string()).default([]),
    }),
  ),
  nextPageToken: z.string().optional(),
});

function removeModelsPrefix(name: string): string {
  return name.replace(/^models\//, '');
}

function readEvent(data: string): ReplyUpdate {
  const chunk = chunkSchema.parse(JSON.parse(data));
  if (chunk.error) {
    return { outcome: classifyError(HTTP_OK, { error: chunk.error }) };
  }
  if (chunk.promptFeedback?.blockReason) {
    return { outcome: 'refused' };
  }
  const { content, finishReason } = chunk.candidates[0] ?? {};
  return {
    text: content?.parts
      .filter(part => !part.thought)
      .map(part => part.text)
      .join(''),
    outcome: classifyStopReason(FINISH_REASONS, finishReason),
    isFinal: Boolean(finishReason),
  };
}

function readModelPage(body: unknown): ModelPage {
  const { models, nextPageToken } = modelPageSchema.parse(body);
  return {
    modelIds: models
      .filter(model =>
        model.supportedGenerationMethods.includes('generateContent'),
      )
      .map(model => removeModelsPrefix(model.name))
      .filter(
        id => id.startsWith('gemini-') && !NON_TEXT_MODEL_PATTERN.test(id),
      ),
    nextPageQuery: nextPageToken ? { pageToken: nextPageToken } : undefined,
  };
}

export const googleApi: VendorApi = {
  buildHeaders: apiKey => ({ 'x-goog-api-key': apiKey }),
  buildRequest: ({ model, systemInstruction, userMessage }) => ({
    path: `/models/${encodeURIComponent(removeModelsPrefix(model))}:streamGenerateContent?alt=sse`,
    data: {
      systemInstruction: { parts: [{ text: systemInstruction }] },
      contents: [{ role: 'user', parts: [{ text: userMessage }] }],
      store: false,
    },
  }),
  createEventReader: () => readEvent,
  classifyError,
  readModelPage,
};
