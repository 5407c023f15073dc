import type { ImproveErrorCode } from './ImproveError';

export type ReplyOutcome = 'complete' | ImproveErrorCode;

/** What one server-sent event contributes to the reply. */
export interface ReplyUpdate {
  text?: string;
  outcome?: ReplyOutcome;
  /** True for the event that terminates the stream. */
  isFinal?: boolean;
}

/** Parses an event's `data` field. Throws for malformed data. */
export type EventReader = (data: string) => ReplyUpdate;

/** How one API encodes a streamed reply and its errors. */
export interface ReplyFormat {
  /** Called once per request, so the reader may hold state. */
  createEventReader(): EventReader;
  /** `body` is the parsed JSON body, if any. `status` is 200 for an error inside a stream. */
  classifyError(status: number, body: unknown): ImproveErrorCode;
}

export const HTTP_OK = 200;
