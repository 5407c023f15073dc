// Reads a reply from a server-sent event stream. Every provider uses this.
import { attempt } from 'es-toolkit';
import { createParser } from 'eventsource-parser';
import { ImproveError, type ImproveErrorCode } from './ImproveError';
import { HTTP_OK, type ReplyFormat } from './ReplyFormat';
import type { StreamRequest, StreamTransport } from './StreamTransport';

/** Four times the longest body. A longer reply comes from a model that repeats itself. */
export const MAX_REPLY_LENGTH = 128_000;

interface ReplyState {
  text: string;
  /** The lines outside any event, which form a JSON error body. */
  errorBody: string;
  hasEvents: boolean;
  isComplete: boolean;
  hasFinalEvent: boolean;
  errorCode?: ImproveErrorCode;
}

interface StreamReplyOptions {
  transport: StreamTransport;
  request: StreamRequest;
  format: ReplyFormat;
  onTextDelta(delta: string): void;
}

/** Resolves only for a non-empty reply that has both a successful stop reason and a final event. */
export async function streamReply({
  transport,
  request,
  format,
  onTextDelta,
}: StreamReplyOptions): Promise<string> {
  const state: ReplyState = {
    text: '',
    errorBody: '',
    hasEvents: false,
    isComplete: false,
    hasFinalEvent: false,
  };
  const controller = new AbortController();
  const readEvent = format.createEventReader();

  function abortRequest(errorCode: ImproveErrorCode): void {
    state.errorCode ??= errorCode;
    controller.abort();
  }

  function handleEvent(data: string): void {
    if (state.errorCode || data === '') {
      return;
    }
    state.hasEvents = true;
    const [, update] = attempt(() => readEvent(data));
    if (!update) {
      // Skipping a malformed event could drop text from the middle of the reply.
      abortRequest('providerFailure');
      return;
    }
    state.text += update.text ?? '';
    state.hasFinalEvent ||= update.isFinal === true;
    if (state.text.length > MAX_REPLY_LENGTH) {
      abortRequest('truncated');
    } else if (update.outcome === 'complete') {
      state.isComplete = true;
    } else if (update.outcome) {
      abortRequest(update.outcome);
    }
  }

  const parser = createParser({
    onEvent: event => handleEvent(event.data),
    onError(error) {
      state.errorBody += error.line ?? '';
    },
  });

  /** A chunk can hold hundreds of events; their text is emitted as one delta. */
  function handleChunk(chunk: string): void {
    const previousLength = state.text.length;
    parser.feed(chunk);
    if (state.text.length > previousLength) {
      onTextDelta(state.text.slice(previousLength));
    }
  }

  request.signal.addEventListener('abort', () => abortRequest('cancelled'));
  if (request.signal.aborted) {
    abortRequest('cancelled');
  }
  const status = await transport(
    { ...request, signal: controller.signal },
    handleChunk,
  ).catch(() => null);
  if (status !== null) {
    // Terminates the last line: a JSON body has no line end, and a final CR is still buffered.
    handleChunk('\n');
  }

  const errorCode = findErrorCode(state, status, format);
  if (errorCode) {
    throw new ImproveError(errorCode);
  }
  return state.text;
}

/** `status` is null when the connection failed. */
function findErrorCode(
  state: ReplyState,
  status: number | null,
  format: ReplyFormat,
): ImproveErrorCode | undefined {
  if (state.errorCode) {
    return state.errorCode;
  }
  if (status === null) {
    return state.hasEvents ? 'interrupted' : 'unreachable';
  }
  const [, errorBody] = attempt((): unknown => JSON.parse(state.errorBody));
  if (status !== HTTP_OK || errorBody || !state.hasEvents) {
    return format.classifyError(status, errorBody);
  }
  if (!state.isComplete || !state.hasFinalEvent) {
    return 'interrupted';
  }
  return state.text.trim() === '' ? 'emptyReply' : undefined;
}
