import type { ReplyFormat } from '../ReplyFormat';

/** For the vendors that require a cap, or whose default is low. Includes reasoning tokens. */
export const MAX_OUTPUT_TOKENS = 16_000;

export interface CompletionRequest {
  model: string;
  systemInstruction: string;
  userMessage: string;
}

/** The wire format of an API that streams completions. */
export interface CompletionApi extends ReplyFormat {
  buildHeaders(apiKey: string): Record<string, string>;
  /** Omits sampling parameters such as `temperature`, which current models reject. */
  buildRequest(request: CompletionRequest): { path: string; data: object };
}

export interface ModelPage {
  /** Only the models that can edit text. */
  modelIds: string[];
  /** The query parameters of the next page, if there is one. */
  nextPageQuery?: Record<string, string>;
}

export interface VendorApi extends CompletionApi {
  /** Parses a response of `GET /models`. Throws for a malformed one. */
  readModelPage(body: unknown): ModelPage;
}

/** `token` is empty for a self-hosted server that needs no key. */
export function buildBearerHeaders(token: string): Record<string, string> {
  return token === '' ? {} : { Authorization: `Bearer ${token}` };
}
