import axios from 'axios';
import { omit } from 'es-toolkit';
import { rewriteDraft } from '../../dev/ai/rewriteDraft';
import { startAiStandIn } from '../../dev/ai/startAiStandIn';
import { TEST_KEYS } from '../../dev/ai/testKeys';
import { DEFAULT_MODELS } from '../../src/ai/providerMetadata';
import { VENDOR_APIS } from '../../src/ai/vendors/vendorApis';
import { VENDOR_KINDS } from '../../src/core/records';
import { STARTER_PRESETS } from '../../src/core/starterPresets';

let standIn;
beforeAll(async () => {
  standIn = await startAiStandIn();
});
afterAll(() => standIn.stop());

/** Sends the adapter's request with `extraFields`, and without the named fields and headers. */
async function getStatus(
  kind,
  { extraFields, omittedNames = [], apiKey = TEST_KEYS[kind] },
) {
  const api = VENDOR_APIS[kind];
  const { path, data } = api.buildRequest({
    model: DEFAULT_MODELS[kind],
    systemInstruction: 'Edit it.',
    userMessage: 'Hi',
  });
  const response = await axios.post(
    standIn.vendorUrls[kind] + path,
    { ...omit(data, omittedNames), ...extraFields },
    {
      headers: omit(api.buildHeaders(apiKey), omittedNames),
      validateStatus: null,
    },
  );
  return response.status;
}

test.each(VENDOR_KINDS)('%s rejects an undocumented field', async kind => {
  expect(await getStatus(kind, { extraFields: { prompt: 'Hi' } })).toBe(400);
});

test.each(['anthropic-version', 'max_tokens'])(
  'anthropic requires %s',
  async name => {
    expect(await getStatus('anthropic', { omittedNames: [name] })).toBe(400);
  },
);

test('a vendor rejects another vendor’s key', async () => {
  expect(await getStatus('openai', { apiKey: TEST_KEYS.deepseek })).toBe(401);
});

test.each(STARTER_PRESETS)(
  '$name changes the prose, and keeps variables and code',
  ({ text }) => {
    const result = rewriteDraft({
      draft: 'Write about {{ short }} and `a good value`',
      requestedChanges: text,
      requiredNames: ['short'],
    });
    expect(result).toContain('Draft about {{ short }} and `a good value`');
  },
);
