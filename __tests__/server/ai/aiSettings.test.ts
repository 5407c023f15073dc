import { aiSettingsSchema } from '../../../server/ai/aiSettings';

const VENDOR = { AI_PROVIDER: 'deepseek', AI_API_KEY: 'secret' };
const SELF_HOSTED = {
  AI_PROVIDER: 'openai-compatible',
  AI_BASE_URL: 'http://localhost:8080/v1/',
  AI_MODEL: 'local',
};

test('a vendor needs only its key, and quotas are on', () => {
  expect(aiSettingsSchema.parse(VENDOR)).toEqual({
    model: {
      provider: 'deepseek',
      apiKey: 'secret',
      baseUrl: 'https://api.deepseek.com',
      model: 'deepseek-flash',
      vendorName: 'DeepSeek',
    },
    quotas: { perInstall: 100, perAddress: 500, total: 10_000 },
  });
});

test('a self-hosted server needs no key and names no vendor', () => {
  expect(aiSettingsSchema.parse(SELF_HOSTED).model).toMatchObject({
    apiKey: '',
    baseUrl: 'http://localhost:8080/v1',
    vendorName: null,
  });
});

test('AI_RECIPIENT_NAME names the party behind a compatible server', () => {
  const settings = aiSettingsSchema.parse({
    ...SELF_HOSTED,
    AI_RECIPIENT_NAME: 'Acme',
  });
  expect(settings.model.vendorName).toBe('Acme');
});

test.each([
  ['AI_PROVIDER', undefined, VENDOR],
  ['AI_PROVIDER', 'other', VENDOR],
  ['AI_API_KEY', undefined, VENDOR],
  ['AI_DAILY_LIMIT_TOTAL', '0', VENDOR],
  ['AI_DAILY_LIMIT_PER_INSTALL', 'many', VENDOR],
  ['AI_BASE_URL', undefined, SELF_HOSTED],
  ['AI_BASE_URL', 'localhost:8080', SELF_HOSTED],
  ['AI_MODEL', undefined, SELF_HOSTED],
])('the error names %s when it is %s', (name, value, environment) => {
  const { error } = aiSettingsSchema.safeParse({
    ...environment,
    [name]: value,
  });
  expect(error.issues.map(issue => issue.path)).toEqual([[name]]);
});
