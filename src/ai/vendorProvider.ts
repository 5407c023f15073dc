import { IMPROVE_TIMEOUT_MS } from '../core/limits';
import type { ImproveProvider } from './ImproveProvider';
import { buildUserMessage } from './messages';
import { runWithTimeout } from './runWithTimeout';
import { streamReply } from './streamReply';
import type { StreamTransport } from './StreamTransport';
import type { CompletionApi } from './vendors/VendorApi';

interface VendorProviderOptions {
  api: CompletionApi;
  /** Without a trailing slash. */
  baseUrl: string;
  apiKey: string;
  model: string;
  transport: StreamTransport;
}

export function createVendorProvider({
  api,
  baseUrl,
  apiKey,
  model,
  transport,
}: VendorProviderOptions): ImproveProvider {
  return {
    improve({ instruction, preset, body, signal, onTextDelta }) {
      const { path, data } = api.buildRequest({
        model,
        systemInstruction: instruction,
        userMessage: buildUserMessage(preset, body),
      });
      return runWithTimeout(
        { timeoutMs: IMPROVE_TIMEOUT_MS, signal },
        requestSignal =>
          streamReply({
            transport,
            request: {
              url: baseUrl + path,
              headers: api.buildHeaders(apiKey),
              data,
              signal: requestSignal,
            },
            format: api,
            onTextDelta,
          }),
      );
    },
  };
}
