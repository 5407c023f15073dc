// DeepSeek's variant of the Chat Completions API.
import { z } from 'zod';
import { openAiCompatibleApi } from './openAiCompatible';
import { MAX_OUTPUT_TOKENS, type VendorApi } from './VendorApi';

const modelListSchema = z.object({
  data: z.array(z.object({ id: z.string() })),
});

export const deepseekApi: VendorApi = {
  ...openAiCompatibleApi,
  buildRequest(request) {
    const { path, data } = openAiCompatibleApi.buildRequest(request);
    return {
      path,
      data: {
        ...data,
        max_tokens: MAX_OUTPUT_TOKENS,
        // Enabled by default, and can consume the whole timeout.
        thinking: { type: 'disabled' },
      },
    };
  },
  readModelPage: body => ({
    modelIds: modelListSchema.parse(body).data.map(model => model.id),
  }),
};
