import axios from 'axios';
import { attempt, uniq } from 'es-toolkit';
import { ImproveError } from './ImproveError';
import { HTTP_OK } from './ReplyFormat';
import { runWithTimeout } from './runWithTimeout';
import type { ModelPage, VendorApi } from './vendors/VendorApi';

const MODEL_LIST_TIMEOUT_MS = 15_000;

interface VendorConnection {
  api: VendorApi;
  baseUrl: string;
  apiKey: string;
}

async function fetchModelPage(
  { api, baseUrl, apiKey }: VendorConnection,
  query: Record<string, string>,
  signal: AbortSignal,
): Promise<ModelPage> {
  const response = await axios
    .get<unknown>(`${baseUrl}/models`, {
      headers: api.buildHeaders(apiKey),
      params: query,
      signal,
      validateStatus: null,
      withCredentials: false,
    })
    .catch(() => {
      throw new ImproveError('unreachable');
    });
  if (response.status !== HTTP_OK) {
    throw new ImproveError(api.classifyError(response.status, response.data));
  }
  const [, page] = attempt(() => api.readModelPage(response.data));
  if (!page) {
    throw new ImproveError('providerFailure');
  }
  return page;
}

/** Resolves to the sorted ids of the vendor's text models. Rejects only with an ImproveError. */
export function fetchModelIds(connection: VendorConnection): Promise<string[]> {
  return runWithTimeout(
    { timeoutMs: MODEL_LIST_TIMEOUT_MS, timeoutCode: 'unreachable' },
    async signal => {
      const modelIds: string[] = [];
      let query: ModelPage['nextPageQuery'] = {};
      while (query) {
        const page: ModelPage = await fetchModelPage(connection, query, signal);
        modelIds.push(...page.modelIds);
        query = page.nextPageQuery;
      }
      return uniq(modelIds).sort();
    },
  );
}
