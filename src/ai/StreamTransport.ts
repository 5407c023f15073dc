export interface StreamRequest {
  url: string;
  headers: Record<string, string>;
  /** Sent as JSON. */
  data: unknown;
  signal: AbortSignal;
}

/**
 * POSTs the request and passes the decoded response body to `onChunk` as it arrives, whatever
 * its status. Resolves to the HTTP status when the body ends; rejects when the connection fails.
 */
export type StreamTransport = (
  request: StreamRequest,
  onChunk: (chunk: string) => void,
) => Promise<number>;
