import type { IncomingHttpHeaders } from 'node:http';

export const HTTP_ERROR_NAMES = [
  'bad-key',
  'no-credit',
  'unknown-model',
  'forbidden',
  'busy',
  'overloaded',
  'too-long',
  'server-error',
] as const;
export type HttpErrorName = (typeof HTTP_ERROR_NAMES)[number];

export type ErrorResponse = readonly [status: number, body: object];

export type StreamEnding = 'complete' | 'cut-off' | 'refusal' | 'stream-error';

export interface CompletionInput {
  model: string;
  systemInstruction: string;
  userMessage: string;
}

/** One vendor's side of the wire format. It shares no code with the adapters that it tests. */
export interface VendorSimulator {
  basePath: string;
  /** A Fastify route, relative to `basePath`. */
  completionRoute: string;
  textModels: readonly string[];
  readApiKey(headers: IncomingHttpHeaders): string | undefined;
  /** Throws for a request that the vendor rejects as invalid. */
  parseRequest(request: {
    headers: IncomingHttpHeaders;
    params: unknown;
    query: unknown;
    body: unknown;
  }): CompletionInput;
  getErrorResponses(
    apiKey: string,
  ): Record<HttpErrorName | 'invalid-request', ErrorResponse>;
  getModelPage(query: Record<string, string | undefined>): object;
  /** Includes reasoning in the vendor's own fields, which a client must leave out. */
  streamStart: string;
  keepAlive: string;
  encodeText(text: string): string;
  streamEndings: Record<StreamEnding, string>;
}

export const HIDDEN_REASONING = 'Considering how to edit this draft.';

export function readBearerToken(
  headers: IncomingHttpHeaders,
): string | undefined {
  return headers.authorization?.match(/^Bearer (.+)$/)?.[1];
}

export function encodeEvent(data: object): string {
  return `data: ${JSON.stringify(data)}\n\n`;
}

/** An event whose name is repeated in its data's `type` field. */
export function encodeTypedEvent(type: string, data: object = {}): string {
  return `event: ${type}\n${encodeEvent({ type, ...data })}`;
}

const MODEL_PAGE_SIZE = 3;

/** Cursor paging, as OpenAI and Anthropic implement it. */
export function getPageAfter(
  models: readonly { id: string }[],
  afterId: string | undefined,
): object {
  const startIndex = models.findIndex(model => model.id === afterId) + 1;
  const endIndex = startIndex + MODEL_PAGE_SIZE;
  const data = models.slice(startIndex, endIndex);
  return { data, has_more: endIndex < models.length, last_id: data.at(-1)?.id };
}
